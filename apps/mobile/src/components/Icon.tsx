import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useColors, type ColorName } from '../theme';
import { icons, type IconName } from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** The limit on growth with the font scale. Pass 1 inside a container of fixed size. */
  maxScale?: number;
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export const Icon = memo(function Icon({
  name,
  size = 16,
  color = 'text',
  maxScale = 1.6,
}: IconProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const scaledSize = Math.round(size * Math.min(Math.max(fontScale, 1), maxScale));
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icons[name]} size={scaledSize} color={colors[color]} />
    </View>
  );
});

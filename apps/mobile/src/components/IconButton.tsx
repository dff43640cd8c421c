import { StyleSheet } from 'react-native';

import { radii, useColors, type ColorName } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { PressableArea } from './PressableArea';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  isRound?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  fill,
  isRound = false,
  isDisabled = false,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <PressableArea
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isRound && styles.round, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={color} size={18} maxScale={1.4} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.field },
  round: { borderRadius: radii.pill },
});

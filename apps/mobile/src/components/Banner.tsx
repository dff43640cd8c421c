import { StyleSheet, View } from 'react-native';

import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  tones,
  useColors,
  useIsLargeText,
  type Tone,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { PressableArea } from './PressableArea';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** A one-sentence status, announced to screen readers. With `onPress` it is a button. */
export function Banner({ message, icon, tone = 'primary', onPress }: BannerProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { fill, text } = tones[tone];
  const style = [styles.banner, { backgroundColor: colors[fill] }];
  useAnnouncement(message);

  const content = (
    <>
      {!isLargeText && <Icon name={icon} size={15} color={text} />}
      <AppText preset="captionStrong" color={text} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevronRight" size={12} color={text} />}
    </>
  );
  return onPress ? (
    <PressableArea label={message} onPress={onPress} style={style}>
      {content}
    </PressableArea>
  ) : (
    <View role="status" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  message: { flex: 1 },
});

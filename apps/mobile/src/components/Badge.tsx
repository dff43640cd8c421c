import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small tinted label that cannot be pressed. */
export function Badge({ label, tone = 'muted', icon }: BadgeProps) {
  const colors = useColors();
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={12} color={text} maxScale={2} />}
      <AppText preset="captionStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, spacing, useIsLargeText, type TextPreset } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

interface ResultRowProps {
  /** The parts of the accessibility label, in reading order. */
  labelParts: (string | null | false)[];
  title: ReactNode;
  titlePreset?: TextPreset;
  caption: ReactNode;
  /** A tile before the text. It is omitted when the text is large. */
  leading?: ReactNode;
  /** Badges that replace the chevron. They move below the text when the text is large. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A divided row that opens one record. It has no side margin. */
export function ResultRow({
  labelParts,
  title,
  titlePreset = 'bodyStrong',
  caption,
  leading,
  trailing,
  onPress,
}: ResultRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const badges = Boolean(trailing) && <View style={styles.badges}>{trailing}</View>;
  return (
    <PressableArea
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText preset={titlePreset}>{title}</AppText>
        <AppText preset="caption" color="textSecondary">
          {caption}
        </AppText>
        {isLargeText && badges}
      </View>
      {!isLargeText && (badges || <Icon name="chevronRight" size={13} color="iconMuted" />)}
    </PressableArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));

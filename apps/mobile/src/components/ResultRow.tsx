import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, spacing, useIsLargeText, type TextPreset } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { joinLabelParts } from './labels';
import { PressableArea } from './PressableArea';

const TILE_SIZE = 36;

interface ResultRowProps {
  /** The parts of the accessibility label, in the order of the visible text. */
  labelParts: (string | null | false)[];
  title: ReactNode;
  titlePreset?: TextPreset;
  caption: ReactNode;
  /** A small `MonogramTile` before the text. It is omitted when the text is large. */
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
  const showsTile = Boolean(leading) && !isLargeText;
  return (
    <View>
      <PressableArea
        label={joinLabelParts(labelParts)}
        onPress={onPress}
        style={[styles.row, showsTile && styles.indentedRow]}
      >
        <View style={styles.text}>
          <AppText preset={titlePreset}>{title}</AppText>
          <AppText preset="caption" color="textSecondary">
            {caption}
          </AppText>
          {isLargeText && badges}
        </View>
        {!isLargeText && (badges || <Icon name="chevronRight" size={13} color="iconMuted" />)}
      </PressableArea>
      {/* Drawn over the button, so that its letter is not part of the button's text. */}
      {showsTile && <View style={styles.tile}>{leading}</View>}
    </View>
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
  indentedRow: { paddingLeft: TILE_SIZE + spacing.md },
  tile: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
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

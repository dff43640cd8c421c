import { StyleSheet, View } from 'react-native';

import type { DishEntry } from '../domain/types';
import { spacing, useIsLargeText } from '../theme';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { StarRow } from './StarRow';
import { VerdictBadge } from './VerdictBadge';

/** One dish on one visit: its verdict, rating and note. */
export function DishEntryRow({ title, entry }: { title: string; entry: DishEntry }) {
  const isLargeText = useIsLargeText();
  return (
    <>
      <View style={[styles.row, !isLargeText && styles.inlineRow]}>
        <View style={[styles.text, !isLargeText && styles.inlineText]}>
          <AppText preset="bodyStrong">{title}</AppText>
          {entry.rating !== null && <StarRow rating={entry.rating} size={12} />}
          {entry.note !== null && (
            <AppText preset="caption" color="textSecondary">
              “{entry.note}”
            </AppText>
          )}
        </View>
        <View>
          <VerdictBadge verdict={entry.verdict} />
        </View>
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg, rowGap: spacing.sm, paddingVertical: spacing.md },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: spacing.xs },
  inlineText: { flex: 1 },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import {
  formatRating,
  joinDetails,
  joinLabelParts,
  verdictLabels,
} from '../../../components/labels';
import { PressableArea } from '../../../components/PressableArea';
import { VERDICTS, type DishSummary } from '../../../domain/types';
import { spacing, useIsLargeText } from '../../../theme';
import { VerdictBar } from './VerdictBar';

/** "Liked 2 · Neutral 1 · 4.3 stars". */
export function describeDish({ verdictCounts, meanRating }: DishSummary): string {
  return joinDetails([
    ...VERDICTS.filter((verdict) => verdictCounts[verdict] > 0).map(
      (verdict) => `${verdictLabels[verdict]} ${verdictCounts[verdict]}`,
    ),
    meanRating !== null && `${formatRating(meanRating)} stars`,
  ]);
}

interface DishRowProps {
  dish: DishSummary;
  onOpen: (nameKey: string) => void;
}

export const DishRow = memo(function DishRow({ dish, onOpen }: DishRowProps) {
  const isLargeText = useIsLargeText();
  const details = describeDish(dish);
  return (
    <>
      <PressableArea
        label={joinLabelParts([dish.name, details, dish.lastNote])}
        onPress={() => onOpen(dish.nameKey)}
        style={[styles.row, !isLargeText && styles.inlineRow]}
      >
        <View style={!isLargeText && styles.inlineText}>
          <AppText preset="bodyStrong">{dish.name}</AppText>
          <AppText preset="caption" color="textSecondary">
            {details}
          </AppText>
          {dish.lastNote !== null && (
            <AppText preset="caption" numberOfLines={2} style={styles.note}>
              “{dish.lastNote}”
            </AppText>
          )}
        </View>
        <View style={!isLargeText && styles.inlineBar}>
          <VerdictBar counts={dish.verdictCounts} />
        </View>
      </PressableArea>
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg, rowGap: spacing.sm, paddingVertical: 10 },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  inlineText: { flex: 1 },
  inlineBar: { width: 84 },
  note: { marginTop: 2 },
});

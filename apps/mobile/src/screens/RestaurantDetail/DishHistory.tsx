import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DishEntryRow } from '../../components/DishEntryRow';
import { joinDetails, joinLabelParts, verdictLabels } from '../../components/labels';
import { PressableArea } from '../../components/PressableArea';
import { QueryFallback } from '../../components/QueryFallback';
import type { DishSummary, Review } from '../../domain/types';
import type { useReviewList } from '../../hooks/reviews';
import { useRelativeDates } from '../../hooks/TodayProvider';
import { spacing } from '../../theme';
import { describeDish } from './tabs/DishRow';
import { VerdictBar } from './tabs/VerdictBar';

const MAX_ENTRY_COUNT = 5;

interface DishHistoryProps {
  /** The reviews that have this dish. */
  reviewsQuery: ReturnType<typeof useReviewList>;
  dish: DishSummary;
  onRename: () => void;
  /** Runs before another screen opens. */
  onLeave: () => void;
}

/** The latest times that one dish was ordered. Each opens its review. */
export function DishHistory({ reviewsQuery, dish, onRename, onLeave }: DishHistoryProps) {
  const { formatVisitDate } = useRelativeDates();
  const navigation = useNavigation();

  function renderEntry(review: Review) {
    const entry = review.dishes.find(({ nameKey }) => nameKey === dish.nameKey);
    const title = joinDetails([formatVisitDate(review.visitDate), review.forWhom]);
    return (
      entry && (
        <PressableArea
          key={review.id}
          label={joinLabelParts([title, entry.note, verdictLabels[entry.verdict]])}
          onPress={() => {
            onLeave();
            navigation.navigate('ReviewDetail', { reviewId: review.id });
          }}
        >
          <DishEntryRow title={title} entry={entry} />
        </PressableArea>
      )
    );
  }

  return (
    <View style={styles.history}>
      <VerdictBar counts={dish.verdictCounts} />
      <AppText preset="caption" color="textSecondary">
        {joinDetails([
          describeDish(dish),
          dish.entryCount > MAX_ENTRY_COUNT && `Latest ${MAX_ENTRY_COUNT} shown`,
        ])}
      </AppText>
      <View style={styles.entries}>
        {reviewsQuery.data?.slice(0, MAX_ENTRY_COUNT).map(renderEntry)}
        {reviewsQuery.isError && <QueryFallback query={reviewsQuery} />}
      </View>
      <Button label="Rename dish" icon="edit" variant="tinted" onPress={onRename} />
    </View>
  );
}

const styles = StyleSheet.create({
  history: { gap: spacing.sm },
  entries: { marginBottom: spacing.sm },
});

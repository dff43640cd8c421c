import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { formatCount } from '../../../components/labels';
import { StateView } from '../../../components/StateView';
import type { RestaurantStatistics } from '../../../hooks/restaurants';
import { spacing } from '../../../theme';
import type { ReviewSelection } from '../useTabItems';

interface ReviewFilterChipsProps {
  statistics: RestaurantStatistics;
  selection: ReviewSelection;
  onChange: (selection: ReviewSelection) => void;
}

/** One rating and one person can be chosen together. Pressing a chosen chip clears it. */
export function ReviewFilterChips({ statistics, selection, onChange }: ReviewFilterChipsProps) {
  return (
    <View style={styles.chips}>
      <ChipRow isScrollable>
        <ChoiceChip
          label="All"
          isSelected={selection.rating === undefined && selection.personKey === undefined}
          onPress={() => onChange({})}
        />
        {statistics.ratingCounts.map(({ rating }) => (
          <ChoiceChip
            key={rating}
            label={String(rating)}
            accessibilityLabel={formatCount(rating, 'star')}
            icon="star"
            iconColor="star"
            isSelected={rating === selection.rating}
            onPress={() =>
              onChange({ ...selection, rating: rating === selection.rating ? undefined : rating })
            }
          />
        ))}
        {statistics.people.map(({ personKey, name }) => (
          <ChoiceChip
            key={`person ${personKey}`}
            label={name}
            icon="person"
            iconColor="iconMuted"
            isSelected={personKey === selection.personKey}
            onPress={() =>
              onChange({
                ...selection,
                personKey: personKey === selection.personKey ? undefined : personKey,
              })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function NoMatchingReviewsNote({ onShowAll }: { onShowAll: () => void }) {
  return (
    <StateView icon="search" title="No reviews match">
      <Button label="Show all reviews" variant="tinted" onPress={onShowAll} />
    </StateView>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: spacing.sm },
});

import { StyleSheet, View } from 'react-native';

import type { TopDish } from '../domain/types';
import { Badge } from './Badge';
import { verdictLabels } from './labels';
import { VerdictBadge } from './VerdictBadge';

const MAX_BADGE_COUNT = 4;

function formatOverflow(dishes: readonly TopDish[]): string | null {
  return dishes.length > MAX_BADGE_COUNT ? `+${dishes.length - MAX_BADGE_COUNT} more` : null;
}

/**
 * The badges as parts of an accessibility label. The visible text comes first and unbroken, as
 * WCAG 2.5.3 requires, and the verdicts follow.
 */
export function describeDishBadges(dishes: readonly TopDish[]): (string | null)[] {
  const shownDishes = dishes.slice(0, MAX_BADGE_COUNT);
  return [
    ...shownDishes.map(({ name }) => name),
    formatOverflow(dishes),
    ...shownDishes.map(({ name, verdict }) => `${verdictLabels[verdict]} ${name}`),
  ];
}

/** Dish names in their verdict colours. Dishes past the first few are only counted. */
export function DishBadges({ dishes }: { dishes: readonly TopDish[] }) {
  if (dishes.length === 0) {
    return null;
  }
  const overflowLabel = formatOverflow(dishes);
  return (
    <View style={styles.badges}>
      {dishes.slice(0, MAX_BADGE_COUNT).map((dish, index) => (
        // An index key lets a recycled list row reuse its badges.
        <VerdictBadge key={index} verdict={dish.verdict} label={dish.name} />
      ))}
      {overflowLabel !== null && <Badge label={overflowLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

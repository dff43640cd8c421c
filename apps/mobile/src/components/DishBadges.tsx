import { StyleSheet, View } from 'react-native';

import type { TopDish } from '../domain/types';
import { Badge } from './Badge';
import { VerdictBadge } from './VerdictBadge';

const MAX_BADGE_COUNT = 4;

/** Dish names in their verdict colours. Dishes past the first few are only counted. */
export function DishBadges({ dishes }: { dishes: readonly TopDish[] }) {
  if (dishes.length === 0) {
    return null;
  }
  const overflowCount = dishes.length - MAX_BADGE_COUNT;
  return (
    <View style={styles.badges}>
      {dishes.slice(0, MAX_BADGE_COUNT).map((dish, index) => (
        // An index key lets a recycled list row reuse its badges.
        <VerdictBadge key={index} verdict={dish.verdict} label={dish.name} />
      ))}
      {overflowCount > 0 && <Badge label={`+${overflowCount} more`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

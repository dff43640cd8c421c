import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatCount } from '../../../components/labels';
import { STAR_VALUES, StarRow } from '../../../components/StarRow';
import type { RestaurantStatistics } from '../../../hooks/restaurants';
import { createThemedStyles, radii, spacing } from '../../../theme';

const DESCENDING_RATINGS = [...STAR_VALUES].reverse();

/** How many reviews gave each rating, as bars relative to the most common one. */
export function RatingBars({ ratingCounts }: Pick<RestaurantStatistics, 'ratingCounts'>) {
  const styles = useStyles();
  const maxCount = Math.max(1, ...ratingCounts.map(({ reviewCount }) => reviewCount));
  return (
    <View style={styles.rows}>
      {DESCENDING_RATINGS.map((rating) => {
        const reviewCount = ratingCounts.find((count) => count.rating === rating)?.reviewCount ?? 0;
        return (
          <View
            key={rating}
            accessible
            role="img"
            aria-label={`${formatCount(rating, 'star')}: ${formatCount(reviewCount, 'review')}`}
            style={styles.row}
          >
            <StarRow rating={rating} size={11} isDecorative />
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${(100 * reviewCount) / maxCount}%` }]} />
            </View>
            <AppText preset="caption" color="textSecondary" style={styles.count}>
              {reviewCount}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rows: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.surface },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.star },
  count: { minWidth: '7%', textAlign: 'right', fontVariant: ['tabular-nums'] },
}));

import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { getNamePreset } from '../../components/getNamePreset';
import { KindCaption } from '../../components/KindCaption';
import { formatCount, formatRating, joinDetails, kindLabels } from '../../components/labels';
import { StarRow } from '../../components/StarRow';
import type { RestaurantListing } from '../../domain/types';
import { spacing, useIsLargeText } from '../../theme';

export function RestaurantHeader({ restaurant }: { restaurant: RestaurantListing }) {
  const isLargeText = useIsLargeText();
  const { name, kind, area, closed, averageRating, reviewCount } = restaurant;
  return (
    <View style={[styles.header, !isLargeText && styles.row]}>
      <View style={[styles.identity, !isLargeText && styles.flexible]}>
        <AppText role="heading" preset={getNamePreset(name)}>
          {name}
        </AppText>
        <KindCaption
          kind={kind}
          text={joinDetails([
            kindLabels[kind],
            area,
            reviewCount > 0 && formatCount(reviewCount, 'review'),
          ])}
        />
        {closed && (
          <View style={styles.closedBadge}>
            <Badge label="Closed" icon="closed" />
          </View>
        )}
      </View>
      {averageRating !== null && (
        <View
          accessible
          role="img"
          aria-label={`Average rating ${formatRating(averageRating)} out of 5`}
          style={isLargeText ? styles.inlineRating : styles.rating}
        >
          <AppText preset="pageTitle">{formatRating(averageRating)}</AppText>
          <StarRow rating={averageRating} size={13} isDecorative />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: spacing.lg, rowGap: spacing.xs, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  identity: { gap: spacing.xs },
  flexible: { flex: 1 },
  closedBadge: { marginTop: spacing.xs },
  rating: { alignItems: 'flex-end', gap: 6 },
  inlineRating: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

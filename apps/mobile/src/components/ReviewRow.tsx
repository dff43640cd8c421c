import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Review } from '../domain/types';
import { useRelativeDates } from '../hooks/TodayProvider';
import { createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { describeDishBadges, DishBadges } from './DishBadges';
import { Icon } from './Icon';
import { formatCount, joinDetails, joinLabelParts, kindLabels } from './labels';
import { PressableArea } from './PressableArea';
import { StarRow } from './StarRow';

interface ReviewRowProps {
  review: Review;
  /** For a list that spans several restaurants. */
  showsRestaurant?: boolean;
}

/** A review in a list. It has no side margin, and opens Review Detail. */
export const ReviewRow = memo(function ReviewRow({
  review,
  showsRestaurant = false,
}: ReviewRowProps) {
  const { formatVisitDate } = useRelativeDates();
  const navigation = useNavigation();
  const styles = useStyles();
  const visitDate = formatVisitDate(review.visitDate);
  const title = showsRestaurant ? review.restaurantName : visitDate;
  const details = joinDetails([
    showsRestaurant && visitDate,
    kindLabels[review.mode],
    review.forWhom,
  ]);
  const excerpt = review.notes ?? review.worked ?? (review.skip && `Skip: ${review.skip}`);
  const labelParts = [
    title,
    details,
    excerpt,
    ...describeDishBadges(review.dishes),
    formatCount(review.rating, 'star'),
  ];

  return (
    <PressableArea
      label={joinLabelParts(labelParts)}
      onPress={() => navigation.navigate('ReviewDetail', { reviewId: review.id })}
      style={styles.row}
    >
      <View>
        <View style={styles.titleLine}>
          <AppText preset="bodyStrong" style={styles.text}>
            {title}
          </AppText>
          <StarRow rating={review.rating} isDecorative />
        </View>
        <View style={styles.detailLine}>
          <AppText preset="caption" color="textSecondary" style={styles.text}>
            {details}
          </AppText>
          {review.source === 'voice' && <Icon name="microphone" size={11} color="iconMuted" />}
        </View>
      </View>
      {excerpt !== null && <AppText numberOfLines={2}>{excerpt}</AppText>}
      <DishBadges dishes={review.dishes} />
    </PressableArea>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
}));

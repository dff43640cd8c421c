import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { joinDetails } from '../../components/labels';
import { MonogramTile } from '../../components/MonogramTile';
import { PressableArea } from '../../components/PressableArea';
import { formatInlineDate } from '../../domain/dates';
import type { RestaurantListing } from '../../domain/types';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../theme';

interface CitationCardProps {
  restaurant: RestaurantListing;
  onPress: () => void;
}

/** A cited restaurant as it is now, which may differ from when the answer was given. */
export function CitationCard({ restaurant, onPress }: CitationCardProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { name, closed, averageRating, lastVisitDate } = restaurant;
  const rating = averageRating?.toFixed(1);
  // No-break spaces keep the date on one line.
  const visit = lastVisitDate
    ? `last visit ${formatInlineDate(lastVisitDate).replaceAll(' ', '\u00A0')}`
    : 'no reviews';
  const status = closed ? 'Closed' : visit;
  return (
    <PressableArea
      label={[name, rating && `${rating} stars`, status].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      {!isLargeText && <MonogramTile name={name} isSmall isMuted={closed} />}
      <View style={styles.text}>
        <AppText preset="bodyStrong">{name}</AppText>
        <AppText preset="caption" color="textSecondary">
          {joinDetails([rating && `★\u00A0${rating}`, status])}
        </AppText>
      </View>
      <Icon name="chevronRight" size={12} color="iconMuted" />
    </PressableArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
}));

import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { formatRating, joinDetails } from '../../components/labels';
import { MonogramTile } from '../../components/MonogramTile';
import { PressableArea } from '../../components/PressableArea';
import type { RestaurantListing } from '../../domain/types';
import { useRelativeDates } from '../../hooks/TodayProvider';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../theme';

interface CitationCardProps {
  restaurant: RestaurantListing;
  onPress: () => void;
}

/** A cited restaurant as it is now, which may differ from when the answer was given. */
export function CitationCard({ restaurant, onPress }: CitationCardProps) {
  const { formatInlineDate } = useRelativeDates();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { name, closed, averageRating, lastVisitDate } = restaurant;
  // No-break spaces keep the date on one line.
  const visit = lastVisitDate
    ? `last visit ${formatInlineDate(lastVisitDate).replaceAll(' ', '\u00A0')}`
    : 'No reviews';
  const details = joinDetails([
    averageRating !== null && formatRating(averageRating),
    closed ? 'Closed' : visit,
  ]);
  return (
    <View>
      <PressableArea
        label={`${name}, ${details}`}
        onPress={onPress}
        style={[styles.card, !isLargeText && styles.indentedCard]}
      >
        <View style={styles.text}>
          <AppText preset="bodyStrong">{name}</AppText>
          <AppText preset="caption" color="textSecondary">
            {averageRating !== null && (
              <AppText preset="caption" color="star">
                {'★\u00A0'}
              </AppText>
            )}
            {details}
          </AppText>
        </View>
        <Icon name="chevronRight" size={12} color="iconMuted" />
      </PressableArea>
      {!isLargeText && (
        <View style={styles.monogram}>
          <MonogramTile name={name} isSmall isMuted={closed} />
        </View>
      )}
    </View>
  );
}

const CARD_PADDING = 10;
const MONOGRAM_SIZE = 36;

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  indentedCard: { paddingLeft: MONOGRAM_SIZE + 2 * CARD_PADDING },
  // Laid over the card, because its letter is decoration and no part of the button's label.
  monogram: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: CARD_PADDING,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  text: { flex: 1 },
}));

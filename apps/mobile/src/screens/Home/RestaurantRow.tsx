import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AverageRatingLabel } from '../../components/AverageRatingLabel';
import { Badge } from '../../components/Badge';
import { describeDishBadges, DishBadges } from '../../components/DishBadges';
import { Divider } from '../../components/Divider';
import { KindCaption } from '../../components/KindCaption';
import { formatRating, joinDetails, joinLabelParts, kindLabels } from '../../components/labels';
import { MonogramTile } from '../../components/MonogramTile';
import { PressableArea } from '../../components/PressableArea';
import { SwipeableRow } from '../../components/SwipeableRow';
import type { RestaurantListing } from '../../domain/types';
import { useRelativeDates } from '../../hooks/TodayProvider';
import { spacing, useIsLargeText } from '../../theme';
import { buildRestaurantMenu, buildSwipeActions } from '../RestaurantDetail/restaurantMenus';
import type { RestaurantActions } from '../RestaurantDetail/useRestaurantActions';

const ROW_PADDING = 14;
const MONOGRAM_SIZE = 48;

interface RestaurantRowProps {
  restaurant: RestaurantListing;
  actions: RestaurantActions;
  onOpenMenu: (restaurant: RestaurantListing) => void;
}

export const RestaurantRow = memo(function RestaurantRow({
  restaurant,
  actions,
  onOpenMenu,
}: RestaurantRowProps) {
  const { formatVisitDate } = useRelativeDates();
  const isLargeText = useIsLargeText();
  const { name, kind, area, closed, averageRating, lastVisitDate } = restaurant;
  const topDishes = closed ? [] : restaurant.topDishes;
  const menu = buildRestaurantMenu(restaurant, actions);
  const details = joinDetails([
    kindLabels[kind],
    area,
    lastVisitDate ? formatVisitDate(lastVisitDate) : 'No reviews yet',
  ]);
  const labelParts = [
    name,
    closed && 'Closed',
    averageRating !== null && formatRating(averageRating),
    details,
    ...describeDishBadges(topDishes),
  ];

  const content = (
    <View style={styles.text}>
      <View style={[styles.titleLine, isLargeText && styles.wrappingLine]}>
        <View style={styles.name}>
          <AppText preset="rowTitle" color={closed ? 'textSecondary' : 'text'}>
            {name}
          </AppText>
          {closed && <Badge label="Closed" />}
        </View>
        {averageRating !== null && <AverageRatingLabel averageRating={averageRating} />}
      </View>
      <KindCaption kind={kind} text={details} />
      {topDishes.length > 0 && (
        <View style={styles.dishes}>
          <DishBadges dishes={topDishes} />
        </View>
      )}
    </View>
  );

  return (
    <>
      <SwipeableRow actions={buildSwipeActions(restaurant, actions)} resetKey={restaurant.id}>
        {(isOpen) => (
          <>
            <PressableArea
              label={joinLabelParts(labelParts)}
              aria-hidden={isOpen}
              tabIndex={isOpen ? -1 : 0}
              onPress={isOpen ? undefined : () => actions.openRestaurant(restaurant)}
              onLongPress={isOpen ? undefined : () => onOpenMenu(restaurant)}
              accessibilityActions={menu.map(({ title }) => ({ name: title, label: title }))}
              onAccessibilityAction={({ nativeEvent }) =>
                menu.find(({ title }) => title === nativeEvent.actionName)?.onPress()
              }
              style={[styles.row, !isLargeText && styles.indentedRow]}
            >
              {content}
            </PressableArea>
            {!isLargeText && (
              <View style={styles.monogram}>
                <MonogramTile name={name} isMuted={closed} />
              </View>
            )}
          </>
        )}
      </SwipeableRow>
      <Divider style={styles.divider} />
    </>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: ROW_PADDING },
  indentedRow: {
    minHeight: MONOGRAM_SIZE + 2 * ROW_PADDING,
    paddingLeft: spacing.gutter + MONOGRAM_SIZE + spacing.md,
  },
  // Laid over the row, because its letter is decoration and no part of the button's label.
  monogram: { position: 'absolute', top: ROW_PADDING, left: spacing.gutter, pointerEvents: 'none' },
  text: { gap: 3 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingLine: { flexWrap: 'wrap' },
  name: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  dishes: { marginTop: spacing.xs },
  divider: { marginHorizontal: spacing.gutter },
});

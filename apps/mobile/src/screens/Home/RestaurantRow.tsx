import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AverageRatingLabel } from '../../components/AverageRatingLabel';
import { Badge } from '../../components/Badge';
import { DishBadges } from '../../components/DishBadges';
import { Divider } from '../../components/Divider';
import { KindCaption } from '../../components/KindCaption';
import { joinDetails, kindLabels, verdictLabels } from '../../components/labels';
import { MonogramTile } from '../../components/MonogramTile';
import { PressableArea } from '../../components/PressableArea';
import { SwipeableRow } from '../../components/SwipeableRow';
import { formatVisitDate } from '../../domain/dates';
import type { RestaurantListing } from '../../domain/types';
import { spacing, useIsLargeText } from '../../theme';
import { buildRestaurantMenu, buildSwipeActions } from '../RestaurantDetail/restaurantMenus';
import type { RestaurantActions } from '../RestaurantDetail/useRestaurantActions';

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
    averageRating !== null && `${averageRating.toFixed(1)} stars`,
    details,
    ...topDishes.map((dish) => `${verdictLabels[dish.verdict]} ${dish.name}`),
  ];

  const content = (
    <>
      {!isLargeText && <MonogramTile name={name} isMuted={closed} />}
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
    </>
  );

  return (
    <>
      <SwipeableRow actions={buildSwipeActions(restaurant, actions)} resetKey={restaurant.id}>
        {(isOpen) => (
          <PressableArea
            label={labelParts.filter(Boolean).join(', ')}
            onPress={isOpen ? undefined : () => actions.openRestaurant(restaurant)}
            onLongPress={isOpen ? undefined : () => onOpenMenu(restaurant)}
            accessibilityActions={menu.map(({ title }) => ({ name: title, label: title }))}
            onAccessibilityAction={({ nativeEvent }) =>
              menu.find(({ title }) => title === nativeEvent.actionName)?.onPress()
            }
            style={styles.row}
          >
            {content}
          </PressableArea>
        )}
      </SwipeableRow>
      <Divider style={styles.divider} />
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 3 },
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

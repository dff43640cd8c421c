import type { SheetAction } from '../../components/ActionSheet';
import type { SwipeAction } from '../../components/SwipeableRow';
import type { RestaurantListing } from '../../domain/types';
import type { RestaurantActions } from './useRestaurantActions';

export function buildReviewMenu(
  restaurant: RestaurantListing,
  actions: RestaurantActions,
): SheetAction[] {
  return [
    {
      title: 'Record a review',
      icon: 'microphone',
      onPress: () => actions.recordReview(restaurant),
    },
    { title: 'Type a review', icon: 'keyboard', onPress: () => actions.typeReview(restaurant) },
  ];
}

export function buildManagementMenu(
  restaurant: RestaurantListing,
  actions: RestaurantActions,
): SheetAction[] {
  return [
    { title: 'Edit restaurant', icon: 'edit', onPress: () => actions.editRestaurant(restaurant) },
    {
      title: restaurant.closed ? 'Reopen' : 'Mark closed',
      icon: restaurant.closed ? 'both' : 'closed',
      onPress: () => void actions.toggleClosed(restaurant),
    },
    {
      title: 'Delete restaurant',
      icon: 'delete',
      tone: 'error',
      onPress: () => void actions.deleteRestaurant(restaurant),
    },
  ];
}

export function buildRestaurantMenu(
  restaurant: RestaurantListing,
  actions: RestaurantActions,
): SheetAction[] {
  return [...buildReviewMenu(restaurant, actions), ...buildManagementMenu(restaurant, actions)];
}

export function buildSwipeActions(
  restaurant: RestaurantListing,
  actions: RestaurantActions,
): SwipeAction[] {
  return [
    {
      label: restaurant.closed ? 'Reopen' : 'Mark closed',
      icon: restaurant.closed ? 'both' : 'closed',
      onPress: () => void actions.toggleClosed(restaurant),
    },
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onPress: () => void actions.deleteRestaurant(restaurant),
    },
  ];
}

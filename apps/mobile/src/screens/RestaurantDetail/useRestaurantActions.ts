import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatCount } from '../../components/labels';
import type { RestaurantListing } from '../../domain/types';
import { useDeleteRestaurant, useSetRestaurantClosed } from '../../hooks/restaurants';
import { useServices } from '../../services/ServicesContext';

export type RestaurantActions = ReturnType<typeof useRestaurantActions>;

function describeDeletion({ reviewCount }: RestaurantListing): string {
  return reviewCount === 0
    ? 'It has no reviews. This can’t be undone.'
    : `This also deletes its ${formatCount(reviewCount, 'review')}. It can’t be undone.`;
}

/**
 * The actions on a restaurant, on Home and on Restaurant Detail. The result is stable.
 * `onDeletionConfirmed` runs before the deletion, so that a screen can close while it has data.
 */
export function useRestaurantActions(onDeletionConfirmed?: () => void) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { mutateAsync: setClosed } = useSetRestaurantClosed();
  const { mutateAsync: deleteById } = useDeleteRestaurant();

  return useMemo(
    () => ({
      openRestaurant({ id }: RestaurantListing) {
        navigation.navigate('RestaurantDetail', { restaurantId: id });
      },

      recordReview({ id }: RestaurantListing) {
        navigation.navigate('Record', { restaurantId: id });
      },

      typeReview({ id }: RestaurantListing) {
        navigation.navigate('ReviewEditor', { kind: 'new', restaurantId: id });
      },

      editRestaurant({ id }: RestaurantListing) {
        navigation.navigate('RestaurantEditor', { restaurantId: id });
      },

      async toggleClosed({ id, name, closed }: RestaurantListing): Promise<void> {
        try {
          await setClosed({ restaurantId: id, closed: !closed });
          AccessibilityInfo.announceForAccessibility(
            closed ? `${name} is open again` : `${name} is marked as closed`,
          );
        } catch {
          await dialogs.showMessage('That didn’t save', `${name} is unchanged. Try again.`);
        }
      },

      async deleteRestaurant(restaurant: RestaurantListing): Promise<void> {
        const isConfirmed = await dialogs.requestConfirmation({
          title: `Delete ${restaurant.name}?`,
          message: describeDeletion(restaurant),
          confirmLabel: 'Delete',
          cancelLabel: 'Cancel',
          isDestructive: true,
        });
        if (!isConfirmed) {
          return;
        }
        onDeletionConfirmed?.();
        try {
          await deleteById(restaurant.id);
          AccessibilityInfo.announceForAccessibility(`${restaurant.name} is deleted`);
        } catch {
          await dialogs.showMessage(`Couldn’t delete ${restaurant.name}`, 'Try again.');
        }
      },
    }),
    [navigation, dialogs, setClosed, deleteById, onDeletionConfirmed],
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { formatCount } from '../../components/labels';
import type { RestaurantListing } from '../../domain/types';
import { restaurantSchema, type RestaurantValues } from '../../domain/validation';
import { useSaveRestaurant } from '../../hooks/restaurants';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import type { ConfirmationRequest } from '../../services/types';

const DISCARD_REQUEST: ConfirmationRequest = {
  title: 'Discard your changes?',
  message: 'What you typed here won’t be saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

function buildClashRequest(
  restaurant: RestaurantListing | null,
  otherName: string,
): ConfirmationRequest {
  if (!restaurant) {
    return {
      title: `You already have ${otherName}`,
      message: 'Open it, or give this one a different name.',
      confirmLabel: 'Open it',
      cancelLabel: 'Keep editing',
      isDestructive: false,
    };
  }
  const reviews =
    restaurant.reviewCount > 0 ? ` and its ${formatCount(restaurant.reviewCount, 'review')}` : '';
  return {
    title: `Merge with ${otherName}?`,
    message: `You already have ${otherName}. ${restaurant.name}${reviews} will become part of it. This can’t be undone.`,
    confirmLabel: 'Merge',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  };
}

/** Adds a restaurant if `restaurant` is null, and edits it otherwise. */
export function useRestaurantForm(restaurant: RestaurantListing | null) {
  const navigation = useNavigation<StackScreenProps<'RestaurantEditor'>['navigation']>();
  const { dialogs, haptics } = useServices();
  const saveRestaurant = useSaveRestaurant();
  const isFinishedRef = useRef(false);
  const { control, formState, handleSubmit, setFocus } = useForm<RestaurantValues>({
    resolver: zodResolver(restaurantSchema),
    defaultValues: {
      name: restaurant?.name ?? '',
      kind: restaurant?.kind ?? 'dineIn',
      area: restaurant?.area ?? '',
    },
  });

  usePreventRemove(formState.isDirty, ({ data }) => {
    void (async () => {
      if (isFinishedRef.current || (await dialogs.requestConfirmation(DISCARD_REQUEST))) {
        navigation.dispatch(data.action);
      }
    })();
  });

  function navigateToRestaurant(restaurantId: string) {
    isFinishedRef.current = true;
    if (restaurantId === restaurant?.id) {
      navigation.goBack();
    } else {
      navigation.popTo('RestaurantDetail', { restaurantId });
    }
  }

  async function saveValues(values: RestaurantValues, allowsMerge = false): Promise<void> {
    const request = { restaurantId: restaurant?.id, values, allowsMerge };
    const result = await saveRestaurant.mutateAsync(request);
    if (result.status === 'saved') {
      haptics.triggerFeedback('success');
      navigateToRestaurant(result.restaurantId);
    } else if (await dialogs.requestConfirmation(buildClashRequest(restaurant, result.name))) {
      return restaurant ? saveValues(values, true) : navigateToRestaurant(result.restaurantId);
    }
  }

  function submitForm(): void {
    handleSubmit((values) => saveValues(values))().catch(() =>
      dialogs.showMessage('That didn’t save', 'What you typed is still here. Try again.'),
    );
  }

  return { control, setFocus, submitForm, isSaving: saveRestaurant.isPending };
}

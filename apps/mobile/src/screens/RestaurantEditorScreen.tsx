import { useState } from 'react';

import { MissingRecordScreen } from '../components/MissingRecordScreen';
import { useRestaurant } from '../hooks/restaurants';
import type { StackScreenProps } from '../navigation/routes';
import { MISSING_RESTAURANT_TEXT } from './RestaurantDetail/missingRestaurantText';
import { RestaurantForm } from './RestaurantEditor/RestaurantForm';

export function RestaurantEditorScreen({ route }: StackScreenProps<'RestaurantEditor'>) {
  const { restaurantId } = route.params;
  const restaurantQuery = useRestaurant(restaurantId);
  // The form keeps the first value, so that a merge or a sync cannot remove it during an edit.
  const [restaurant, setRestaurant] = useState(restaurantQuery.data);
  if (!restaurant && restaurantQuery.data) {
    setRestaurant(restaurantQuery.data);
  }

  if (restaurantId !== undefined && !restaurant) {
    return <MissingRecordScreen query={restaurantQuery} {...MISSING_RESTAURANT_TEXT} />;
  }
  return <RestaurantForm restaurant={restaurant ?? null} />;
}

import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { TextButton } from '../../../components/TextButton';
import type { RestaurantListing } from '../../../domain/types';
import { spacing, useIsLargeText } from '../../../theme';
import { describeSavedRestaurant, RestaurantIdentity } from './RestaurantIdentity';

interface ChosenRestaurantCardProps {
  name: string;
  /** Null for a new restaurant, and undefined while the name is being looked up. */
  restaurant: RestaurantListing | null | undefined;
  onChangePress: () => void;
}

function describeRestaurant(restaurant: ChosenRestaurantCardProps['restaurant']): string {
  if (restaurant === undefined) {
    // A no-break space keeps the line's height.
    return '\u00A0';
  }
  return restaurant === null ? 'New restaurant' : describeSavedRestaurant(restaurant);
}

export function ChosenRestaurantCard({
  name,
  restaurant,
  onChangePress,
}: ChosenRestaurantCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <RestaurantIdentity
        name={restaurant?.name ?? name}
        caption={describeRestaurant(restaurant)}
      />
      <TextButton label="Change" accessibilityLabel="Change restaurant" onPress={onChangePress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, columnGap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
});

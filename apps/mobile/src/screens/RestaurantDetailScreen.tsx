import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../components/ActionSheet';
import { Button } from '../components/Button';
import { DetailBar } from '../components/DetailBar';
import { IconButton } from '../components/IconButton';
import { MissingRecordScreen } from '../components/MissingRecordScreen';
import { ScreenLayout } from '../components/ScreenLayout';
import { StateView } from '../components/StateView';
import { useRestaurant } from '../hooks/restaurants';
import type { StackScreenProps } from '../navigation/routes';
import { MISSING_RESTAURANT_TEXT } from './RestaurantDetail/missingRestaurantText';
import { RestaurantHeader } from './RestaurantDetail/RestaurantHeader';
import { buildManagementMenu, buildReviewMenu } from './RestaurantDetail/restaurantMenus';
import { RestaurantTabList } from './RestaurantDetail/RestaurantTabList';
import { useRestaurantActions } from './RestaurantDetail/useRestaurantActions';

export function RestaurantDetailScreen({
  navigation,
  route,
}: StackScreenProps<'RestaurantDetail'>) {
  const restaurantQuery = useRestaurant(route.params.restaurantId);
  const restaurant = restaurantQuery.data;
  const actions = useRestaurantActions(navigation.goBack);
  const [openMenu, setOpenMenu] = useState<'review' | 'management' | null>(null);
  const [isNameHidden, setIsNameHidden] = useState(false);

  if (!restaurant) {
    return <MissingRecordScreen query={restaurantQuery} {...MISSING_RESTAURANT_TEXT} />;
  }

  const hasReviews = restaurant.reviewCount > 0;
  return (
    <ScreenLayout
      isScrollable={!hasReviews}
      contentStyle={styles.emptyContent}
      header={
        <DetailBar
          title={isNameHidden ? restaurant.name : undefined}
          trailing={
            <View style={styles.menuButton}>
              <IconButton
                icon="more"
                label="More actions"
                onPress={() => setOpenMenu('management')}
              />
            </View>
          }
        />
      }
      footer={<Button label="Add review" icon="add" onPress={() => setOpenMenu('review')} />}
    >
      {hasReviews ? (
        <RestaurantTabList
          key={`${restaurant.id} ${route.params.savedAt}`}
          restaurant={restaurant}
          onNameHiddenChange={setIsNameHidden}
        />
      ) : (
        <>
          <RestaurantHeader restaurant={restaurant} />
          <StateView
            icon="star"
            title="No reviews yet"
            message="Add one after your meal, and you’ll see what to order again and what to skip."
          />
        </>
      )}
      {openMenu === 'review' && (
        <ActionSheet
          title="Add review"
          actions={buildReviewMenu(restaurant, actions)}
          onClose={() => setOpenMenu(null)}
        />
      )}
      {openMenu === 'management' && (
        <ActionSheet
          title={restaurant.name}
          actions={buildManagementMenu(restaurant, actions)}
          onClose={() => setOpenMenu(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  emptyContent: { paddingTop: 0 },
  // Aligns the icon, not its touch target, with the gutter.
  menuButton: { marginRight: -12 },
});

import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { QueryFallback } from '../../components/QueryFallback';
import type { HomeView, RestaurantListing } from '../../domain/types';
import { useRestaurantList, type RestaurantCounts } from '../../hooks/restaurants';
import { spacing } from '../../theme';
import { buildRestaurantMenu } from '../RestaurantDetail/restaurantMenus';
import { useRestaurantActions } from '../RestaurantDetail/useRestaurantActions';
import { AnimatedList } from './AnimatedList';
import { FilterChips } from './FilterChips';
import { HomeBanners } from './HomeBanners';
import { NoMatchesState } from './NoMatchesState';
import { RestaurantRow } from './RestaurantRow';

interface RestaurantListProps {
  view: HomeView;
  counts: RestaurantCounts;
  /** Scrolls with the rows, above the filters. */
  header: ReactNode;
}

export function RestaurantList({ view, counts, header }: RestaurantListProps) {
  const listQuery = useRestaurantList(view);
  const actions = useRestaurantActions();
  const [menuRestaurant, setMenuRestaurant] = useState<RestaurantListing | null>(null);

  const renderRow = useCallback(
    ({ item }: { item: RestaurantListing }) => (
      <RestaurantRow restaurant={item} actions={actions} onOpenMenu={setMenuRestaurant} />
    ),
    [actions],
  );

  return (
    <>
      <AnimatedList
        data={listQuery.data}
        scrollResetKey={`${view.homeFilter} ${view.homeSort} ${view.hideClosed}`}
        keyExtractor={(restaurant) => restaurant.id}
        renderItem={renderRow}
        onEndReached={() => void listQuery.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <>
            {header}
            <FilterChips view={view} counts={counts} />
            <View style={styles.banners}>
              <HomeBanners />
            </View>
          </>
        }
        ListEmptyComponent={
          <View style={styles.state}>
            {listQuery.data ? <NoMatchesState view={view} /> : <QueryFallback query={listQuery} />}
          </View>
        }
        contentContainerStyle={styles.content}
      />
      {menuRestaurant && (
        <ActionSheet
          title={menuRestaurant.name}
          actions={buildRestaurantMenu(menuRestaurant, actions)}
          onClose={() => setMenuRestaurant(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  banners: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  state: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { QueryFallback } from '../../components/QueryFallback';
import { ReviewRow } from '../../components/ReviewRow';
import { ScreenList } from '../../components/ScreenList';
import type { RestaurantListing } from '../../domain/types';
import { spacing } from '../../theme';
import { DetailTabBar, type DetailTab } from './DetailTabBar';
import { DishSheet } from './DishSheet';
import { RestaurantHeader } from './RestaurantHeader';
import { SummaryPanel } from './SummaryPanel';
import { DishRow } from './tabs/DishRow';
import { LatestReviewsHeading, NoDishesNote, VerdictHeading } from './tabs/DishTabSections';
import { NoMatchingReviewsNote, ReviewFilterChips } from './tabs/ReviewFilterChips';
import { StatisticsTab } from './tabs/StatisticsTab';
import { useTabItems, type DetailItem, type ReviewSelection } from './useTabItems';

const LEADING_ITEMS: DetailItem[] = [{ type: 'header' }, { type: 'tabBar' }];
const TAB_BAR_INDEX = 1;
const STICKY_INDICES = [TAB_BAR_INDEX];
const FULL_WIDTH_TYPES: DetailItem['type'][] = ['tabBar', 'reviewFilters'];
const NAME_HEIGHT = 40;

interface RestaurantTabListProps {
  restaurant: RestaurantListing;
  /** Reports whether the restaurant's name has scrolled out of view. */
  onNameHiddenChange: (isNameHidden: boolean) => void;
}

/** The header, the sticky tab bar and the selected tab, as one virtualized list. */
export function RestaurantTabList({ restaurant, onNameHiddenChange }: RestaurantTabListProps) {
  const listRef = useRef<FlashListRef<DetailItem>>(null);
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();
  const [tab, setTab] = useState<DetailTab>('dishes');
  const [selection, setSelection] = useState<ReviewSelection>({});
  const [openDishKey, setOpenDishKey] = useState<string | null>(null);
  const { items, dishes, loadMoreItems } = useTabItems(restaurant.id, tab, selection);
  const openDish = dishes?.find((dish) => dish.nameKey === openDishKey);

  useEffect(() => () => onNameHiddenChange(false), [onNameHiddenChange]);

  function selectTab(nextTab: DetailTab) {
    setTab(nextTab);
    // Shows the tab from its first row. One point short, the sticky copy of the bar stays unmounted.
    const offset = (listRef.current?.getLayout(TAB_BAR_INDEX)?.y ?? 1) - 1;
    const isScrolledPast = (listRef.current?.getAbsoluteLastScrollOffset() ?? 0) > offset;
    listRef.current?.scrollToOffset({ offset, animated: !isScrolledPast && !isMotionReduced });
  }

  function showAllReviews() {
    setSelection({});
    selectTab('reviews');
  }

  function renderContent(item: DetailItem) {
    switch (item.type) {
      case 'header':
        return (
          <View style={styles.header}>
            <RestaurantHeader restaurant={restaurant} />
            <SummaryPanel restaurantId={restaurant.id} />
          </View>
        );
      case 'tabBar':
        return (
          <DetailTabBar
            selectedTab={tab}
            dishCount={dishes?.length}
            reviewCount={restaurant.reviewCount}
            onSelect={selectTab}
          />
        );
      case 'fallback':
        // A short placeholder would clamp the scroll that `selectTab` starts.
        return (
          <View style={!item.query.isError && { minHeight: windowHeight }}>
            <QueryFallback query={item.query} />
          </View>
        );
      case 'verdictHeading':
        return (
          <VerdictHeading
            verdict={item.verdict}
            dishCount={item.dishCount}
            isClosed={restaurant.closed}
          />
        );
      case 'dish':
        return <DishRow dish={item.dish} onOpen={setOpenDishKey} />;
      case 'noDishes':
        return <NoDishesNote />;
      case 'latestReviewsHeading':
        return <LatestReviewsHeading onShowAll={showAllReviews} />;
      case 'reviewFilters':
        return (
          <ReviewFilterChips
            statistics={item.statistics}
            selection={selection}
            onChange={setSelection}
          />
        );
      case 'review':
        return <ReviewRow review={item.review} />;
      case 'noMatchingReviews':
        return <NoMatchingReviewsNote onShowAll={showAllReviews} />;
      case 'statistics':
        return <StatisticsTab restaurant={restaurant} statistics={item.statistics} />;
    }
  }

  return (
    <>
      <ScreenList
        ref={listRef}
        data={[...LEADING_ITEMS, ...items]}
        keyExtractor={(item) => `${item.type} ${item.key ?? ''}`}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <View style={!FULL_WIDTH_TYPES.includes(item.type) && styles.gutter}>
            {renderContent(item)}
          </View>
        )}
        stickyHeaderIndices={STICKY_INDICES}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMoreItems}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) =>
          onNameHiddenChange(nativeEvent.contentOffset.y > NAME_HEIGHT)
        }
        contentContainerStyle={styles.content}
      />
      {dishes && openDish && (
        <DishSheet
          restaurantId={restaurant.id}
          dish={openDish}
          dishes={dishes}
          onClose={() => setOpenDishKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  gutter: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
});

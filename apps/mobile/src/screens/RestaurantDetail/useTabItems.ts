import { groupBy } from '../../domain/groupBy';
import type { DishSummary, Review, Verdict } from '../../domain/types';
import {
  useDishSummaries,
  useRestaurantStatistics,
  type RestaurantStatistics,
} from '../../hooks/restaurants';
import { useReviewList, type ReviewFilter } from '../../hooks/reviews';
import type { DetailTab } from './DetailTabBar';

const LATEST_REVIEW_COUNT = 3;

export type ReviewSelection = Pick<ReviewFilter, 'rating' | 'personKey'>;

type UnloadedQuery = { isError: boolean; refetch: () => Promise<unknown> };

/** One row of Restaurant Detail's list. Rows without a `key` occur at most once. */
export type DetailItem = { key?: string } & (
  | { type: 'header' | 'tabBar' | 'noDishes' | 'latestReviewsHeading' | 'noMatchingReviews' }
  | { type: 'fallback'; query: UnloadedQuery }
  | { type: 'verdictHeading'; verdict: Verdict; dishCount: number }
  | { type: 'dish'; dish: DishSummary }
  | { type: 'review'; review: Review }
  | { type: 'reviewFilters' | 'statistics'; statistics: RestaurantStatistics }
);

function buildDishItems(dishes: DishSummary[]): DetailItem[] {
  if (dishes.length === 0) {
    return [{ type: 'noDishes' }];
  }
  return [...groupBy(dishes, (dish) => dish.latestVerdict)].flatMap(
    ([verdict, group]): DetailItem[] => [
      { type: 'verdictHeading', key: verdict, verdict, dishCount: group.length },
      ...group.map((dish) => ({ type: 'dish' as const, key: dish.nameKey, dish })),
    ],
  );
}

function buildReviewItems(reviews: Review[]): DetailItem[] {
  return reviews.map((review) => ({ type: 'review', key: review.id, review }));
}

/** The rows under the tab bar. Every tab's data loads at once, so that a switch is immediate. */
export function useTabItems(restaurantId: string, tab: DetailTab, selection: ReviewSelection) {
  const dishesQuery = useDishSummaries(restaurantId);
  const statisticsQuery = useRestaurantStatistics(restaurantId);
  const latestReviewsQuery = useReviewList({ restaurantId });
  const selectedReviewsQuery = useReviewList({ restaurantId, ...selection });

  function buildItems(): DetailItem[] {
    if (tab === 'dishes') {
      if (!dishesQuery.data || !latestReviewsQuery.data) {
        return [{ type: 'fallback', query: dishesQuery.data ? latestReviewsQuery : dishesQuery }];
      }
      return [
        ...buildDishItems(dishesQuery.data),
        { type: 'latestReviewsHeading' },
        ...buildReviewItems(latestReviewsQuery.data.slice(0, LATEST_REVIEW_COUNT)),
      ];
    }
    const statistics = statisticsQuery.data;
    if (!statistics) {
      return [{ type: 'fallback', query: statisticsQuery }];
    }
    if (tab === 'statistics') {
      return [{ type: 'statistics', statistics }];
    }
    const reviews = selectedReviewsQuery.data;
    if (!reviews) {
      return [{ type: 'fallback', query: selectedReviewsQuery }];
    }
    return [
      { type: 'reviewFilters', statistics },
      ...(reviews.length > 0
        ? buildReviewItems(reviews)
        : [{ type: 'noMatchingReviews' } as const]),
    ];
  }

  function loadMoreItems(): void {
    if (tab === 'reviews' && selectedReviewsQuery.hasNextPage) {
      void selectedReviewsQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  return { items: buildItems(), dishes: dishesQuery.data, loadMoreItems };
}

import { groupBy } from '../../domain/groupBy';
import type { RestaurantDish, Review, Verdict } from '../../domain/types';

/** One row of the Person screen's list. */
export type PersonItem = { key: string } & (
  | { type: 'heading'; verdict: Verdict; dishCount: number }
  | { type: 'dish'; dish: RestaurantDish }
  | { type: 'review'; review: Review }
);

export function buildDishItems(dishes: RestaurantDish[]): PersonItem[] {
  return [...groupBy(dishes, (dish) => dish.latestVerdict)].flatMap(
    ([verdict, group]): PersonItem[] => [
      { type: 'heading', key: verdict, verdict, dishCount: group.length },
      ...group.map((dish): PersonItem => ({
        type: 'dish',
        key: `${dish.restaurantId} ${dish.nameKey}`,
        dish,
      })),
    ],
  );
}

export function buildReviewItems(reviews: Review[]): PersonItem[] {
  return reviews.map((review) => ({ type: 'review', key: review.id, review }));
}

import type { DishSummary, TopDish } from './types';

type RankedDish = Pick<DishSummary, 'nameKey' | 'latestVerdict' | 'verdictCounts' | 'meanRating'>;

const VERDICT_ORDER = { liked: 0, neutral: 1, disliked: 2 };
const TOP_DISH_COUNT = 2;

/** Orders by latest verdict (liked first), then by how often and how strongly it was given. */
export function compareDishes(first: RankedDish, second: RankedDish): number {
  const verdict = first.latestVerdict;
  const ratingDirection = verdict === 'disliked' ? -1 : 1;
  return (
    VERDICT_ORDER[verdict] - VERDICT_ORDER[second.latestVerdict] ||
    second.verdictCounts[verdict] - first.verdictCounts[verdict] ||
    ratingDirection * ((second.meanRating ?? 3) - (first.meanRating ?? 3)) ||
    Number(first.nameKey > second.nameKey) - Number(first.nameKey < second.nameKey)
  );
}

/** Returns the top dish to order and the top dish to skip; the next best fills a free slot. */
export function selectTopDishes(dishes: readonly DishSummary[]): TopDish[] {
  const rankedDishes = [...dishes].sort(compareDishes);
  const topDishes = rankedDishes.slice(0, TOP_DISH_COUNT);
  const dishToSkip = rankedDishes.find((dish) => dish.latestVerdict === 'disliked');
  if (dishToSkip && !topDishes.includes(dishToSkip)) {
    topDishes[TOP_DISH_COUNT - 1] = dishToSkip;
  }
  return topDishes.map((dish) => ({ name: dish.name, verdict: dish.latestVerdict }));
}

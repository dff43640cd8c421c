import { buildNameKey } from './nameKey';
import type { DishEntry, DishSummary, TopDish } from './types';

export type NewDishEntry = Omit<DishEntry, 'id'>;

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

/** Merges rows of one name into the first: the later verdict and rating win; notes are joined. */
export function mergeDuplicateDishes(
  dishes: readonly Omit<NewDishEntry, 'nameKey'>[],
): NewDishEntry[] {
  const dishesByKey = new Map<string, NewDishEntry>();
  for (const { name, verdict, rating, note } of dishes) {
    const nameKey = buildNameKey(name);
    const earlier = dishesByKey.get(nameKey);
    const notes = new Set([earlier?.note, note].filter(Boolean));
    dishesByKey.set(nameKey, {
      name: earlier?.name ?? name,
      nameKey,
      verdict,
      rating: rating ?? earlier?.rating ?? null,
      note: [...notes].join('; ') || null,
    });
  }
  return [...dishesByKey.values()];
}

import { getDateDaysAgo } from './dates';
import { groupBy } from './groupBy';
import { splitPeople } from './people';
import type { ReviewWithRestaurant } from './reviewContext';
import type { Review, Verdict } from './types';

const MIN_GOOD_RATING = 4;
const LONG_ABSENCE_DAY_COUNT = 90;
/** The `forWhom` keys that mean the user, or nobody in particular. */
const SELF_KEYS = ['me', 'myself', 'i', 'just me', 'us', 'we', 'solo', 'alone', 'everyone'];

/** Keeps the first item of each key, which is the latest when `items` are newest first. */
function selectFirstPerKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return [...groupBy(items, getKey).values()].flatMap((group) => group.slice(0, 1));
}

/** The name of the most recently visited restaurant with a dish whose latest verdict matches. */
function findRestaurantName(reviews: readonly Review[], verdict: Verdict): string | undefined {
  const entries = reviews.flatMap((review) => review.dishes.map((dish) => ({ review, dish })));
  return selectFirstPerKey(
    entries,
    ({ review, dish }) => `${review.restaurantId} ${dish.nameKey}`,
  ).find(({ dish }) => dish.verdict === verdict)?.review.restaurantName;
}

/** The most recent companion who liked a dish, as named inside a sentence: "Maya", "the kids". */
function findCompanionName(reviews: readonly Review[]): string | undefined {
  return reviews
    .filter(({ dishes }) => dishes.some(({ verdict }) => verdict === 'liked'))
    .flatMap(({ forWhom }) => splitPeople(forWhom))
    .find(({ personKey }) => !SELF_KEYS.includes(personKey))
    ?.name.replace(/^(The|My|Our) /, (determiner) => determiner.toLowerCase());
}

/** Returns only questions that `reviews`, newest first, hold an answer to. */
export function buildSuggestedQuestions(reviews: readonly ReviewWithRestaurant[]): string[] {
  const openReviews = reviews.filter(({ closed }) => !closed);
  const goodLatestVisits = selectFirstPerKey(
    openReviews,
    ({ restaurantId }) => restaurantId,
  ).filter(({ rating }) => rating >= MIN_GOOD_RATING);
  const reorderName = findRestaurantName(openReviews, 'liked');
  const skipName = findRestaurantName(openReviews, 'disliked');
  const companionName = findCompanionName(openReviews);
  const longAbsenceDate = getDateDaysAgo(LONG_ABSENCE_DAY_COUNT);

  return [
    goodLatestVisits.length > 0 && 'Where should I eat tonight?',
    reorderName && `What should I reorder at ${reorderName}?`,
    companionName && `What did ${companionName} like?`,
    skipName && `What should I avoid at ${skipName}?`,
    goodLatestVisits.some(({ mode }) => mode === 'takeaway') && 'What’s my best takeaway?',
    goodLatestVisits.some(({ visitDate }) => visitDate < longAbsenceDate) &&
      'Where haven’t I been in a while?',
  ].filter((question) => typeof question === 'string');
}

import { MAX_DISH_NOTE_LENGTH } from './limits';
import type { AdvisorCitation, Restaurant, Review } from './types';

/** Keeps the request under the server's body limit even if every character needs escaping. */
const MAX_CONTEXT_LENGTH = 1_000_000;

export type ReviewWithRestaurant = Review & Pick<Restaurant, 'area' | 'closed'>;

export interface ReviewContext {
  /** The `context` field of the request: a JSON array of reviews, newest first. */
  text: string;
  reviewCount: number;
  /** Whether older reviews were left out. */
  isTrimmed: boolean;
  /** The context names restaurants by alias, because a stable id would link requests. */
  restaurantsByAlias: Record<string, AdvisorCitation>;
}

function serializeReview(
  review: ReviewWithRestaurant,
  alias: string,
  includesNotes: boolean,
): string {
  const item = {
    restaurantId: alias,
    restaurant: review.restaurantName,
    closed: review.closed,
    date: review.visitDate,
    mode: review.mode,
    rating: review.rating,
    dishes: review.dishes.map(({ name, verdict, note }) => ({
      name,
      verdict,
      // Renaming a dish can join two notes into one that is over the server's limit.
      note: includesNotes && note ? [...note].slice(0, MAX_DISH_NOTE_LENGTH).join('') : undefined,
    })),
    skip: review.skip ?? undefined,
    area: review.area ?? undefined,
    forWhom: review.forWhom ?? undefined,
    ...(includesNotes && { worked: review.worked ?? undefined, notes: review.notes ?? undefined }),
  };
  return JSON.stringify(item);
}

/** `reviews` are newest first; `totalReviewCount` includes those that were not loaded. */
export function buildReviewContext(
  reviews: readonly ReviewWithRestaurant[],
  totalReviewCount: number,
  route: 'advisor' | 'summary',
): ReviewContext {
  const aliasesById = new Map<string, string>();
  const restaurantsByAlias: ReviewContext['restaurantsByAlias'] = {};
  const items: string[] = [];
  let textLength = 1;
  for (const review of reviews) {
    const { restaurantId, restaurantName } = review;
    const alias = aliasesById.get(restaurantId) ?? `r${aliasesById.size + 1}`;
    const item = serializeReview(review, alias, route === 'summary');
    textLength += item.length + 1;
    if (textLength > MAX_CONTEXT_LENGTH) {
      break;
    }
    items.push(item);
    aliasesById.set(restaurantId, alias);
    restaurantsByAlias[alias] ??= { restaurantId, restaurantName, dishNames: [] };
    restaurantsByAlias[alias].dishNames.push(...review.dishes.map((dish) => dish.name));
  }
  return {
    text: `[${items.join()}]`,
    reviewCount: items.length,
    isTrimmed: items.length < totalReviewCount,
    restaurantsByAlias,
  };
}

/** Maps cited aliases back to restaurants, each with its dishes that `answer` mentions. */
export function resolveCitations(
  context: ReviewContext,
  answer: string,
  citedAliases: readonly string[],
): AdvisorCitation[] {
  const restaurantsByAlias = new Map(Object.entries(context.restaurantsByAlias));
  const lowercaseAnswer = answer.toLowerCase();
  return [...new Set(citedAliases)]
    .flatMap((alias) => restaurantsByAlias.get(alias) ?? [])
    .map((citation) => ({
      ...citation,
      dishNames: [...new Set(citation.dishNames)].filter((name) =>
        lowercaseAnswer.includes(name.toLowerCase()),
      ),
    }));
}

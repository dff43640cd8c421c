import { sql, type RawBuilder } from 'kysely';

import type { DishSummaryRow } from '../rowMappers';
import type { Database } from '../schema';

/** The mean of `column` to one decimal. Scaling first rounds a mean such as 4.35 up. */
export function selectRoundedMean(column: string) {
  return sql<number | null>`round(10.0 * sum(${sql.ref(column)}) / count(${sql.ref(column)})) / 10`;
}

/** Aggregates, per restaurant and dish, the entries of the reviews that meet `reviewCondition`. */
export async function summarizeDishes(
  database: Database,
  reviewCondition: RawBuilder<unknown>,
): Promise<DishSummaryRow[]> {
  // The 34 characters of `visitDate || createdAt` order entries. max() over that prefix followed
  // by a value yields the value of the latest entry.
  const { rows } = await sql<DishSummaryRow>`
    SELECT restaurantId, nameKey,
      substr(max(visitDate || createdAt || name), 35) AS name,
      substr(max(visitDate || createdAt || verdict), 35) AS latestVerdict,
      substr(max(visitDate || createdAt || note), 35) AS lastNote,
      sum(verdict = 'liked') AS likedCount,
      sum(verdict = 'neutral') AS neutralCount,
      sum(verdict = 'disliked') AS dislikedCount,
      count(*) AS entryCount,
      ${selectRoundedMean('dishEntry.rating')} AS meanRating,
      max(visitDate) AS lastVisitDate
    FROM review CROSS JOIN dishEntry ON dishEntry.reviewId = review.id
    WHERE review.deleted = 0 AND ${reviewCondition}
    GROUP BY restaurantId, nameKey`.execute(database);
  return rows;
}

import { MAX_CONTEXT_REVIEW_COUNT } from '../domain/limits';
import { buildReviewContext, type ReviewContext } from '../domain/reviewContext';
import { listReviews } from './reviewQueries';
import type { Database } from './schema';

/** A restaurant's reviews at one revision. */
export interface SummarySnapshot {
  restaurantId: string;
  /** Changes with every review that is created, edited, moved, deleted or imported. */
  reviewRevision: number;
  context: ReviewContext;
}

/** Returns null if the restaurant is deleted or has no reviews. */
export function getSummarySnapshot(
  database: Database,
  restaurantId: string,
): Promise<SummarySnapshot | null> {
  return database.transaction().execute(async (transaction) => {
    const restaurant = await transaction
      .selectFrom('restaurant')
      .innerJoin('restaurantListing', 'restaurantListing.id', 'restaurant.id')
      .select(['reviewRevision', 'reviewCount'])
      .where('restaurant.id', '=', restaurantId)
      .executeTakeFirst();
    if (!restaurant || restaurant.reviewCount === 0) {
      return null;
    }
    const page = { offset: 0, limit: MAX_CONTEXT_REVIEW_COUNT };
    const reviews = await listReviews(transaction, { restaurantId }, page);
    const context = buildReviewContext(reviews, restaurant.reviewCount, 'summary');
    return { restaurantId, reviewRevision: restaurant.reviewRevision, context };
  });
}

/** Saves `summary` only if no review changed since `snapshot`, and returns whether it did. */
export async function saveSummary(
  database: Database,
  snapshot: SummarySnapshot,
  summary: string,
): Promise<boolean> {
  const updatedRow = await database
    .updateTable('restaurant')
    .set({ summary, summaryAt: new Date().toISOString(), summaryStale: 0 })
    .where('id', '=', snapshot.restaurantId)
    .where('deleted', '=', 0)
    .where('reviewRevision', '=', snapshot.reviewRevision)
    .returning('id')
    .executeTakeFirst();
  return updatedRow !== undefined;
}

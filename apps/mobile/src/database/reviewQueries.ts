import { sql } from 'kysely';

import type { ReviewWithRestaurant } from '../domain/reviewContext';
import type { DishEntry } from '../domain/types';
import type { Database, Page } from './schema';

export interface ReviewFilter {
  reviewId?: string;
  restaurantId?: string;
  rating?: number;
  personKey?: string;
  /** The name key of a dish that the review has. */
  dishKey?: string;
}

const DISHES_JSON = sql<string>`(
  SELECT json_group_array(json_object(
    'id', dish.id, 'name', dish.name, 'nameKey', dish.nameKey,
    'verdict', dish.verdict, 'rating', dish.rating, 'note', dish.note
  ) ORDER BY dish.position)
  FROM dishEntry AS dish WHERE dish.reviewId = review.id
)`;

/** Live reviews with their restaurants, newest first. `crossJoin` fixes SQLite's join order. */
export function selectReviews(database: Database) {
  return (
    database
      .selectFrom('review')
      .crossJoin('restaurant')
      .whereRef('restaurant.id', '=', 'review.restaurantId')
      // A literal, because SQLite matches a partial index at prepare time.
      .where('review.deleted', '=', sql.lit(0))
      .where('restaurant.deleted', '!=', 1)
      .orderBy('review.visitDate', 'desc')
      .orderBy('review.createdAt', 'desc')
      .orderBy('review.id', 'desc')
  );
}

function selectFilteredReviews(database: Database, filter: ReviewFilter) {
  let query = selectReviews(database);
  if (filter.reviewId !== undefined) {
    query = query.where('review.id', '=', filter.reviewId);
  }
  if (filter.restaurantId !== undefined) {
    query = query.where('review.restaurantId', '=', filter.restaurantId);
  }
  if (filter.rating !== undefined) {
    query = query.where('review.rating', '=', filter.rating);
  }
  if (filter.personKey !== undefined) {
    query = query.where(sql<boolean>`EXISTS (
      SELECT 1 FROM reviewPerson WHERE reviewId = review.id AND personKey = ${filter.personKey}
    )`);
  }
  if (filter.dishKey !== undefined) {
    query = query.where(sql<boolean>`EXISTS (
      SELECT 1 FROM dishEntry WHERE reviewId = review.id AND nameKey = ${filter.dishKey}
    )`);
  }
  return query;
}

/** Returns every matching review if `page` is omitted. */
export async function listReviews(
  database: Database,
  filter: ReviewFilter,
  page: Page = { offset: 0, limit: -1 },
): Promise<ReviewWithRestaurant[]> {
  const rows = await selectFilteredReviews(database, filter)
    .selectAll('review')
    .select(['restaurant.name as restaurantName', 'area', 'closed', DISHES_JSON.as('dishes')])
    .limit(page.limit)
    .offset(page.offset)
    .execute();
  return rows.map(({ deleted, repairCount, writerId, closed, dishes, ...columns }) => ({
    ...columns,
    closed: closed === 1,
    dishes: JSON.parse(dishes) as DishEntry[],
  }));
}

export async function getReview(
  database: Database,
  reviewId: string,
): Promise<ReviewWithRestaurant | null> {
  const [review] = await listReviews(database, { reviewId });
  return review ?? null;
}

export async function countReviews(database: Database): Promise<number> {
  const { reviewCount } = await database
    .selectFrom('restaurantListing')
    .select(sql<number>`coalesce(sum(reviewCount), 0)`.as('reviewCount'))
    .executeTakeFirstOrThrow();
  return reviewCount;
}

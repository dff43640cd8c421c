import { sql } from 'kysely';

import { selectTopDishes } from '../../domain/dishes';
import { groupBy } from '../../domain/groupBy';
import { buildSearchText } from '../../domain/searchTokens';
import { insertRows } from '../jsonRows';
import { mapDishSummaryRow, type DishSummaryRow } from '../rowMappers';
import type { Database } from '../schema';
import { selectRoundedMean, summarizeDishes } from './summarizeDishes';

const STALE_IDS = sql<string>`(SELECT id FROM staleRestaurant)`;

/** Indexes the name key too if it splits differently, so that "pf" finds "P.F. Grill". */
function buildNameSearchText({ name, nameKey }: { name: string; nameKey: string }): string {
  return [...new Set([buildSearchText([name]), buildSearchText([nameKey])])].join(' ');
}

async function replaceDishSummaries(transaction: Database, rows: DishSummaryRow[]): Promise<void> {
  const keys = JSON.stringify(rows.map((row) => `${row.restaurantId} ${row.nameKey}`));
  await sql`
    DELETE FROM dishSummary WHERE restaurantId IN ${STALE_IDS}
      AND restaurantId || ' ' || nameKey NOT IN (SELECT value FROM json_each(${keys}))
  `.execute(transaction);
  await insertRows(
    transaction,
    'dishSummary',
    rows.map((row) => ({ ...row, searchText: buildNameSearchText(row) })),
    ['restaurantId', 'nameKey'],
  );
}

function listStaleRestaurants(transaction: Database) {
  return transaction
    .selectFrom('staleRestaurant')
    .crossJoin('restaurant')
    .leftJoin('review', (join) =>
      join.onRef('review.restaurantId', '=', 'restaurant.id').on('review.deleted', '=', 0),
    )
    .whereRef('restaurant.id', '=', 'staleRestaurant.id')
    .where('restaurant.deleted', '=', 0)
    .select(['restaurant.id', 'name', 'nameKey', 'kind', 'area', 'closed'])
    .select([
      sql<number>`count(review.id)`.as('reviewCount'),
      selectRoundedMean('review.rating').as('averageRating'),
      sql<string | null>`max(visitDate)`.as('lastVisitDate'),
      // A restaurant without reviews sorts as if it was visited when it was added.
      sql<string>`coalesce(
        max(visitDate || review.createdAt),
        date(restaurant.createdAt) || restaurant.createdAt
      )`.as('recencyKey'),
    ])
    .groupBy('staleRestaurant.id')
    .execute();
}

/** Recomputes the listing and the dish summaries of each restaurant in `staleRestaurant`. */
export async function refreshRestaurants(transaction: Database): Promise<void> {
  const restaurants = await listStaleRestaurants(transaction);
  const liveIds = new Set(restaurants.map((restaurant) => restaurant.id));
  const dishRows = (await summarizeDishes(transaction, sql`restaurantId IN ${STALE_IDS}`)).filter(
    (row) => liveIds.has(row.restaurantId),
  );
  await replaceDishSummaries(transaction, dishRows);

  await sql`
    DELETE FROM restaurantListing WHERE id IN ${STALE_IDS}
      AND NOT EXISTS (SELECT 1 FROM restaurant WHERE id = restaurantListing.id AND deleted = 0)
  `.execute(transaction);
  const dishRowsByRestaurant = groupBy(dishRows, (row) => row.restaurantId);
  const listings = restaurants.map((restaurant) => {
    const dishes = (dishRowsByRestaurant.get(restaurant.id) ?? []).map(mapDishSummaryRow);
    return {
      ...restaurant,
      topDishes: JSON.stringify(selectTopDishes(dishes)),
      searchText: `${buildNameSearchText(restaurant)} ${buildSearchText([restaurant.area])}`,
    };
  });
  await insertRows(transaction, 'restaurantListing', listings, ['id']);
  // No new summary can replace one whose last review is gone.
  await sql`
    UPDATE restaurant SET summary = NULL, summaryAt = NULL
    WHERE id IN (SELECT id FROM restaurantListing WHERE id IN ${STALE_IDS} AND reviewCount = 0)
  `.execute(transaction);
  await transaction.deleteFrom('staleRestaurant').execute();
}

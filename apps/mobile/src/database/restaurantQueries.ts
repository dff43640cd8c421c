import type { SelectQueryBuilder } from 'kysely';

import { buildNameKey } from '../domain/nameKey';
import { createNameMatcher, type NameMatch } from '../domain/restaurants';
import type {
  HomeFilter,
  HomeSort,
  HomeView,
  Restaurant,
  RestaurantListing,
} from '../domain/types';
import { selectValues } from './jsonRows';
import { mapListingRow } from './rowMappers';
import type { Database, Page, Tables } from './schema';

const MAX_PICKER_MATCH_COUNT = 8;
const MAX_NEAR_MATCH_COUNT = 3;

export type RestaurantDetail = Restaurant & RestaurantListing;

export interface RestaurantCounts extends Record<HomeFilter, number> {
  closed: number;
  /** Includes closed restaurants even while they are hidden. */
  total: number;
}

export interface RestaurantMatches {
  /** The restaurant to which a review with this name is saved. */
  exactMatch: RestaurantListing | null;
  /** Other restaurants whose name contains every typed word, best first. */
  partialMatches: RestaurantListing[];
  /** Restaurants whose name differs by a few typos. */
  nearMatches: RestaurantListing[];
}

/** Each order has an index that starts with `closed`. */
function orderListings<Row>(
  query: SelectQueryBuilder<Tables, 'restaurantListing', Row>,
  sort: HomeSort,
) {
  const openFirst = query.orderBy('closed');
  switch (sort) {
    case 'recent':
      return openFirst.orderBy('recencyKey', 'desc');
    case 'rating':
      return openFirst
        .orderBy('averageRating', 'desc')
        .orderBy('reviewCount', 'desc')
        .orderBy('nameKey');
    case 'mostVisited':
      return openFirst.orderBy('reviewCount', 'desc').orderBy('nameKey');
    case 'name':
      return openFirst.orderBy('nameKey');
  }
}

export async function listRestaurants(
  database: Database,
  { homeFilter, homeSort, hideClosed }: HomeView,
  { offset, limit }: Page,
): Promise<RestaurantListing[]> {
  let query = database.selectFrom('restaurantListing').selectAll();
  if (homeFilter !== 'all') {
    query = query.where('kind', '!=', homeFilter === 'dineIn' ? 'takeaway' : 'dineIn');
  }
  if (hideClosed) {
    query = query.where('closed', '=', 0);
  }
  const rows = await orderListings(query, homeSort).limit(limit).offset(offset).execute();
  return rows.map(mapListingRow);
}

/** A restaurant of kind `both` counts under `dineIn` and under `takeaway`. */
export async function countRestaurants(
  database: Database,
  hideClosed: boolean,
): Promise<RestaurantCounts> {
  const groups = await database
    .selectFrom('restaurantListing')
    .select(({ fn }) => ['closed', 'kind', fn.countAll<number>().as('count')])
    .groupBy(['closed', 'kind'])
    .execute();
  const counts = { all: 0, dineIn: 0, takeaway: 0, closed: 0, total: 0 };
  for (const { closed, kind, count } of groups) {
    const visibleCount = closed && hideClosed ? 0 : count;
    counts.total += count;
    counts.closed += closed ? count : 0;
    counts.all += visibleCount;
    counts.dineIn += kind === 'takeaway' ? 0 : visibleCount;
    counts.takeaway += kind === 'dineIn' ? 0 : visibleCount;
  }
  return counts;
}

export async function getRestaurant(
  database: Database,
  restaurantId: string,
): Promise<RestaurantDetail | null> {
  const row = await database
    .selectFrom('restaurantListing')
    .innerJoin('restaurant', 'restaurant.id', 'restaurantListing.id')
    .selectAll('restaurantListing')
    .select(['closedAt', 'summary', 'summaryAt', 'summaryStale', 'createdAt', 'updatedAt'])
    .where('restaurantListing.id', '=', restaurantId)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const { closedAt, summary, summaryAt, createdAt, updatedAt } = row;
  const summaryStale = row.summaryStale === 1;
  return {
    ...mapListingRow(row),
    closedAt,
    summary,
    summaryAt,
    summaryStale,
    createdAt,
    updatedAt,
  };
}

/** Deleted restaurants are absent from the result. */
export async function getListingsById(
  database: Database,
  restaurantIds: readonly string[],
): Promise<Map<string, RestaurantListing>> {
  const rows = await database
    .selectFrom('restaurantListing')
    .selectAll()
    .where('id', 'in', selectValues(restaurantIds))
    .execute();
  return new Map(rows.map((row) => [row.id, mapListingRow(row)]));
}

export async function findRestaurantMatches(
  database: Database,
  name: string,
): Promise<RestaurantMatches> {
  const queryKey = buildNameKey(name);
  if (queryKey === '') {
    return { exactMatch: null, partialMatches: [], nearMatches: [] };
  }
  const candidates = await orderListings(
    database.selectFrom('restaurantListing').select(['id', 'nameKey']),
    'recent',
  ).execute();
  const ids: Record<NameMatch, string[]> = { equal: [], prefix: [], partial: [], near: [] };
  const matchName = createNameMatcher(queryKey);
  for (const { id, nameKey } of candidates) {
    const match = matchName(nameKey);
    if (match) {
      ids[match].push(id);
    }
  }
  const partialIds = [...ids.prefix, ...ids.partial].slice(0, MAX_PICKER_MATCH_COUNT);
  const nearIds = ids.equal.length > 0 ? [] : ids.near.slice(0, MAX_NEAR_MATCH_COUNT);
  const listings = await getListingsById(database, [...ids.equal, ...partialIds, ...nearIds]);
  const getListings = (matchIds: string[]) => matchIds.flatMap((id) => listings.get(id) ?? []);
  return {
    exactMatch: getListings(ids.equal)[0] ?? null,
    partialMatches: getListings(partialIds),
    nearMatches: getListings(nearIds),
  };
}

import type { Selectable } from 'kysely';

import type { DishSummary, RestaurantListing, TopDish } from '../domain/types';
import type { DishSummaryTable, RestaurantListingTable } from './schema';

export type DishSummaryRow = Omit<DishSummaryTable, 'searchId' | 'searchText'>;

export function mapListingRow(row: Selectable<RestaurantListingTable>): RestaurantListing {
  const { searchId, searchText, recencyKey, closed, topDishes, ...columns } = row;
  return { ...columns, closed: closed === 1, topDishes: JSON.parse(topDishes) as TopDish[] };
}

export function mapDishSummaryRow(row: DishSummaryRow): DishSummary {
  return {
    name: row.name,
    nameKey: row.nameKey,
    latestVerdict: row.latestVerdict,
    verdictCounts: {
      liked: row.likedCount,
      neutral: row.neutralCount,
      disliked: row.dislikedCount,
    },
    entryCount: row.entryCount,
    meanRating: row.meanRating,
    lastNote: row.lastNote,
    lastVisitDate: row.lastVisitDate,
  };
}

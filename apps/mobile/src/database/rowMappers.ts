import type { Selectable } from 'kysely';

import type { DishSummary, RestaurantListing, TopDish } from '../domain/types';
import type { DishSummaryTable, RestaurantListingTable } from './schema';

export type DishSummaryRow = Omit<DishSummaryTable, 'searchId' | 'searchText'>;

export function mapListingRow(row: Selectable<RestaurantListingTable>): RestaurantListing {
  return {
    id: row.id,
    name: row.name,
    nameKey: row.nameKey,
    kind: row.kind,
    area: row.area,
    closed: row.closed === 1,
    reviewCount: row.reviewCount,
    averageRating: row.averageRating,
    lastVisitDate: row.lastVisitDate,
    topDishes: JSON.parse(row.topDishes) as TopDish[],
  };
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

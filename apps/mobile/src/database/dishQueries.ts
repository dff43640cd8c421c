import { compareDishes } from '../domain/dishes';
import type { DishSummary } from '../domain/types';
import { mapDishSummaryRow } from './rowMappers';
import type { Database } from './schema';

/** Returns the restaurant's dishes: liked, neutral, then disliked, each strongest first. */
export async function listDishSummaries(
  database: Database,
  restaurantId: string,
): Promise<DishSummary[]> {
  const rows = await database
    .selectFrom('dishSummary')
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .execute();
  return rows.map(mapDishSummaryRow).sort(compareDishes);
}

import { sql } from 'kysely';

import { compareDishes } from '../domain/dishes';
import type { Person, RestaurantDish } from '../domain/types';
import { summarizeDishes } from './derived/summarizeDishes';
import { selectValues } from './jsonRows';
import { mapDishSummaryRow } from './rowMappers';
import type { Database } from './schema';

export interface PersonDetail extends Person {
  /** Aggregated over this person's reviews only: liked, neutral, then disliked. */
  dishes: RestaurantDish[];
}

function selectPeople(database: Database) {
  return database.selectFrom('person').select(['personKey', 'name', 'reviewCount']);
}

/** Returns the people with the most reviews first. */
export function listPeople(database: Database, limit: number): Promise<Person[]> {
  return selectPeople(database)
    .orderBy('reviewCount', 'desc')
    .orderBy('personKey')
    .limit(limit)
    .execute();
}

export async function getPerson(
  database: Database,
  personKey: string,
): Promise<PersonDetail | null> {
  const person = await selectPeople(database).where('personKey', '=', personKey).executeTakeFirst();
  if (!person) {
    return null;
  }
  const dishRows = await summarizeDishes(
    database,
    sql`review.id IN (SELECT reviewId FROM reviewPerson WHERE personKey = ${personKey})`,
  );
  const restaurantIds = [...new Set(dishRows.map((row) => row.restaurantId))];
  const restaurantRows = await database
    .selectFrom('restaurantListing')
    .select(['id', 'name', 'closed'])
    .where('id', 'in', selectValues(restaurantIds))
    .execute();
  const restaurants = new Map(restaurantRows.map((row) => [row.id, row]));
  const dishes = dishRows.flatMap((row) => {
    const restaurant = restaurants.get(row.restaurantId);
    if (!restaurant) {
      return [];
    }
    // A spread would copy each of thousands of objects, and slow the sort too.
    return Object.assign(mapDishSummaryRow(row), {
      restaurantId: restaurant.id,
      restaurantName: restaurant.name,
      restaurantClosed: restaurant.closed === 1,
    });
  });
  return { ...person, dishes: dishes.sort(compareDishes) };
}

import { MAX_VOCABULARY_SIZE } from '../domain/limits';
import type { Database } from './schema';

/** Each list holds at most `MAX_VOCABULARY_SIZE` names, the most recently visited first. */
export interface Vocabulary {
  restaurantNames: string[];
  dishNames: string[];
  /** Both lists combined, for transcription. Each has at least half of the room if it needs it. */
  allNames: string[];
}

export async function getVocabulary(database: Database): Promise<Vocabulary> {
  const restaurants = await database
    .selectFrom('restaurantListing')
    .select('name')
    .orderBy('closed')
    .orderBy('recencyKey', 'desc')
    .limit(MAX_VOCABULARY_SIZE)
    .execute();
  const dishes = await database
    .selectFrom('dishSummary')
    .select(({ fn }) => ['name', fn.max('lastVisitDate').as('latestDate')])
    .groupBy('nameKey')
    .orderBy('latestDate', 'desc')
    .limit(MAX_VOCABULARY_SIZE)
    .execute();
  const restaurantNames = restaurants.map((restaurant) => restaurant.name);
  const dishNames = dishes.map((dish) => dish.name);
  const restaurantCount = MAX_VOCABULARY_SIZE - Math.min(dishNames.length, MAX_VOCABULARY_SIZE / 2);
  const allNames = [...new Set([...restaurantNames.slice(0, restaurantCount), ...dishNames])];
  return { restaurantNames, dishNames, allNames: allNames.slice(0, MAX_VOCABULARY_SIZE) };
}

import { sql } from 'kysely';

import type { CalendarDate, Mode, Person, VerdictCounts } from '../domain/types';
import { selectReviews } from './reviewQueries';
import type { Database } from './schema';

const MAX_HISTORY_LENGTH = 50;

export interface RestaurantStatistics {
  /** The latest visits, at most 50, oldest first. */
  ratingHistory: { reviewId: string; visitDate: CalendarDate; rating: number }[];
  /** The ratings that occur, highest first. */
  ratingCounts: { rating: number; reviewCount: number }[];
  modeCounts: Record<Mode, number>;
  verdictCounts: VerdictCounts;
  /** Who ate here, most often first. `reviewCount` is for this restaurant. */
  people: Person[];
  firstVisitDate: CalendarDate | null;
}

export async function getRestaurantStatistics(
  database: Database,
  restaurantId: string,
): Promise<RestaurantStatistics> {
  const reviews = database
    .selectFrom('review')
    .where('restaurantId', '=', restaurantId)
    .where('deleted', '=', 0);
  const reviewCount = sql<number>`count(*)`.as('reviewCount');

  const latestVisits = await selectReviews(database)
    .select(['review.id as reviewId', 'visitDate', 'rating'])
    .where('restaurantId', '=', restaurantId)
    .limit(MAX_HISTORY_LENGTH)
    .execute();
  const ratingCounts = await reviews
    .select(['rating', reviewCount])
    .groupBy('rating')
    .orderBy('rating', 'desc')
    .execute();
  const { firstVisitDate, ...modeCounts } = await reviews
    .select([
      sql<CalendarDate | null>`min(visitDate)`.as('firstVisitDate'),
      sql<number>`total(mode = 'dineIn')`.as('dineIn'),
      sql<number>`total(mode = 'takeaway')`.as('takeaway'),
    ])
    .executeTakeFirstOrThrow();
  const verdictCounts = await database
    .selectFrom('dishSummary')
    .select([
      sql<number>`total(likedCount)`.as('liked'),
      sql<number>`total(neutralCount)`.as('neutral'),
      sql<number>`total(dislikedCount)`.as('disliked'),
    ])
    .where('restaurantId', '=', restaurantId)
    .executeTakeFirstOrThrow();
  const people = await reviews
    .innerJoin('reviewPerson', 'reviewPerson.reviewId', 'review.id')
    .innerJoin('person', 'person.personKey', 'reviewPerson.personKey')
    .select(['person.personKey', 'person.name', reviewCount])
    .groupBy('person.personKey')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('person.personKey')
    .execute();

  const ratingHistory = latestVisits.reverse();
  return { ratingHistory, ratingCounts, modeCounts, verdictCounts, people, firstVisitDate };
}

import { subDays } from 'date-fns/subDays';

import { insertRows } from '../../src/database/jsonRows';
import { runNotebookTransaction } from '../../src/database/runNotebookTransaction';
import type { Database } from '../../src/database/schema';
import { toCalendarDate } from '../../src/domain/dates';
import { buildNameKey } from '../../src/domain/nameKey';
import type { Mode, RestaurantKind, Verdict } from '../../src/domain/types';

export type SampleDish = [name: string, verdict: Verdict, rating?: number, note?: string];

export interface SampleReview {
  daysAgo: number;
  rating: number;
  /** Defaults to the restaurant's kind, and to dine-in for a restaurant of both kinds. */
  mode?: Mode;
  forWhom?: string;
  worked?: string;
  skip?: string;
  notes?: string;
  /** Makes it a voice review. */
  transcript?: string;
  dishes: SampleDish[];
}

export interface SampleRestaurant {
  id: string;
  name: string;
  kind: RestaurantKind;
  area?: string;
  closed?: boolean;
  /** Newest first. The review at index N gets the id `<restaurant id>-<N + 1>`. */
  reviews: SampleReview[];
}

function buildTimestamps(daysAgo: number) {
  const createdAt = subDays(new Date(), daysAgo).toISOString();
  return { createdAt, updatedAt: createdAt, repairCount: 0, writerId: null };
}

function buildRestaurantRow({ id, name, kind, area, closed, reviews }: SampleRestaurant) {
  const timestamps = buildTimestamps(reviews.at(-1)?.daysAgo ?? 200);
  return {
    id,
    name,
    nameKey: buildNameKey(name),
    kind,
    area,
    closed: closed ? (1 as const) : (0 as const),
    closedAt: closed ? buildTimestamps(reviews[0]?.daysAgo ?? 0).createdAt : null,
    ...timestamps,
  };
}

function buildReviewRows(restaurant: SampleRestaurant) {
  return restaurant.reviews.map((sample, index) => {
    const id = `${restaurant.id}-${index + 1}`;
    const timestamps = buildTimestamps(sample.daysAgo);
    const review = {
      id,
      restaurantId: restaurant.id,
      visitDate: toCalendarDate(timestamps.createdAt),
      mode: sample.mode ?? (restaurant.kind === 'both' ? 'dineIn' : restaurant.kind),
      rating: sample.rating,
      forWhom: sample.forWhom,
      worked: sample.worked,
      skip: sample.skip,
      notes: sample.notes,
      source: sample.transcript ? ('voice' as const) : ('typed' as const),
      transcript: sample.transcript,
      ...timestamps,
    };
    const dishes = sample.dishes.map(([name, verdict, rating, note], position) => ({
      reviewId: id,
      position,
      name,
      nameKey: buildNameKey(name),
      verdict,
      rating,
      note,
    }));
    return { review, dishes };
  });
}

/** Inserts the restaurants that the database does not hold yet, with their reviews. */
export function insertNotebook(database: Database, samples: SampleRestaurant[]): Promise<void> {
  return runNotebookTransaction(database, async (transaction) => {
    const storedRows = await transaction.selectFrom('restaurant').select('id').execute();
    const storedIds = new Set(storedRows.map((row) => row.id));
    const restaurants = samples.filter((restaurant) => !storedIds.has(restaurant.id));
    const rows = restaurants.flatMap(buildReviewRows);
    const reviewRows = rows.map((row) => row.review);
    const dishRows = rows.flatMap((row) => row.dishes);
    await insertRows(transaction, 'restaurant', restaurants.map(buildRestaurantRow));
    await insertRows(transaction, 'review', reviewRows);
    await insertRows(transaction, 'dishEntry', dishRows);
  });
}

import { v4 as createUuid } from 'uuid';

import { saveReview } from '../../src/database/reviewWrites';
import type { Database } from '../../src/database/schema';
import { getToday } from '../../src/domain/dates';
import type { Verdict } from '../../src/domain/types';
import type { ReviewValues } from '../../src/domain/validation';

type DishValues = ReviewValues['dishes'][number];

export function buildDish(
  name: string,
  verdict: Verdict | null = 'liked',
  overrides: Partial<DishValues> = {},
): DishValues {
  return { name, verdict, rating: null, note: '', ...overrides };
}

/** A valid four-star dine-in review of Blue Lantern, dated today, without dishes. */
export function buildReviewValues(overrides: Partial<ReviewValues> = {}): ReviewValues {
  return {
    restaurantName: 'Blue Lantern',
    restaurantKind: null,
    restaurantArea: '',
    visitDate: getToday(),
    mode: 'dineIn',
    rating: 4,
    forWhom: '',
    worked: '',
    skip: '',
    notes: '',
    dishes: [],
    ...overrides,
  };
}

export function addReview(database: Database, overrides: Partial<ReviewValues> = {}) {
  return saveReview(database, { reviewId: createUuid(), values: buildReviewValues(overrides) });
}

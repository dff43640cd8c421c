import { reviewSchema, type ReviewValues } from '../../src/domain/validation';
import { buildDish, buildReviewValues } from '../support/reviewBuilders';

function listErrors(overrides: Partial<ReviewValues>): string[] {
  const issues = reviewSchema.safeParse(buildReviewValues(overrides)).error?.issues ?? [];
  return issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
}

function buildDishes(dishCount: number) {
  return Array.from({ length: dishCount }, (_, index) => buildDish(`Dish ${index}`));
}

test.each<[string, Partial<ReviewValues>]>([
  ['restaurantName: Choose or name a restaurant.', { restaurantName: '  ' }],
  ['restaurantName: Keep this to 80 characters or fewer.', { restaurantName: 'x'.repeat(81) }],
  ['rating: Choose a rating from 1 to 5 stars.', { rating: null }],
  ['rating: Choose a rating from 1 to 5 stars.', { rating: 6 }],
  ['rating: Choose a rating from 1 to 5 stars.', { rating: 3.5 }],
  ['visitDate: The visit date can’t be in the future.', { visitDate: '2999-01-01' }],
  ['visitDate: Choose the date of your visit.', { visitDate: '2020-02-30' }],
  ['notes: Keep this to 4000 characters or fewer.', { notes: 'x'.repeat(4001) }],
  ['dishes.0.name: Name this dish.', { dishes: [buildDish('')] }],
  ['dishes.0.verdict: Choose liked, neutral or disliked.', { dishes: [buildDish('Soup', null)] }],
  ['dishes: A review can hold up to 50 dishes.', { dishes: buildDishes(51) }],
])('reports %s', (expectedError, overrides) => {
  expect(listErrors(overrides)).toEqual([expectedError]);
});

test('accepts values at their limits', () => {
  const overrides = { restaurantName: 'x'.repeat(80), notes: 'x'.repeat(4000) };
  expect(listErrors({ ...overrides, dishes: buildDishes(50) })).toEqual([]);
});

test('reports every invalid field at once', () => {
  expect(listErrors({ restaurantName: '', rating: null, dishes: [buildDish('')] })).toHaveLength(3);
});

test('rejects duplicate dishes whose joined notes are over the limit', () => {
  const dishes = [
    buildDish('Soup', 'liked', { note: 'a'.repeat(200) }),
    buildDish('soup', 'liked', { note: 'b'.repeat(200) }),
  ];
  expect(listErrors({ dishes })).toEqual([
    'dishes.0.note: Keep this dish’s notes to 300 characters in total.',
  ]);
});

test('collapses the spaces in a name', () => {
  const values = reviewSchema.parse(buildReviewValues({ restaurantName: ' Blue \n Lantern ' }));
  expect(values.restaurantName).toBe('Blue Lantern');
});

import { getRestaurant } from '../../src/database/restaurantQueries';
import {
  deleteRestaurant,
  saveRestaurant,
  setRestaurantClosed,
} from '../../src/database/restaurantWrites';
import { getReview } from '../../src/database/reviewQueries';
import type { Database } from '../../src/database/schema';
import { addReview } from '../support/reviewBuilders';
import { openTestDatabase } from '../support/testDatabase';

const BLUE_LANTERN = { name: 'Blue Lantern', kind: 'dineIn', area: '' } as const;

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

test('a restaurant can be added without a review', async () => {
  const { restaurantId } = await saveRestaurant(database, { values: BLUE_LANTERN });
  expect(await getRestaurant(database, restaurantId)).toMatchObject({
    name: 'Blue Lantern',
    area: null,
    reviewCount: 0,
  });
});

test('a new spelling of the same name is no clash', async () => {
  const { restaurantId } = await addReview(database, { restaurantName: 'blue lantern' });
  await saveRestaurant(database, { restaurantId, values: BLUE_LANTERN });
  expect((await getRestaurant(database, restaurantId))?.name).toBe('Blue Lantern');
});

test('saving unchanged values keeps the version', async () => {
  const { restaurantId } = await addReview(database);
  const before = await getRestaurant(database, restaurantId);
  await saveRestaurant(database, { restaurantId, values: BLUE_LANTERN });
  expect((await getRestaurant(database, restaurantId))?.updatedAt).toBe(before?.updatedAt);
});

test('a name clash is reported and writes nothing', async () => {
  const target = await addReview(database);
  const { restaurantId } = await addReview(database, { restaurantName: 'Blu Lantern' });

  const result = await saveRestaurant(database, { restaurantId, values: BLUE_LANTERN });

  expect(result).toMatchObject({ status: 'nameClash', restaurantId: target.restaurantId });
  expect((await getRestaurant(database, restaurantId))?.name).toBe('Blu Lantern');
});

test('a merge combines the reviews, kinds and area', async () => {
  const target = await addReview(database, { rating: 5 });
  const { restaurantId } = await addReview(database, { restaurantName: 'Blu Lantern', rating: 2 });
  const values = { name: 'blue lantern', kind: 'takeaway', area: 'Old Town' } as const;

  await saveRestaurant(database, { restaurantId, values, allowsMerge: true });

  expect(await getRestaurant(database, restaurantId)).toBeNull();
  expect(await getRestaurant(database, target.restaurantId)).toMatchObject({
    name: 'Blue Lantern',
    kind: 'both',
    area: 'Old Town',
    reviewCount: 2,
    averageRating: 3.5,
  });
});

test('closing records the time', async () => {
  const { restaurantId } = await addReview(database);
  await setRestaurantClosed(database, { restaurantId, closed: true });
  const restaurant = await getRestaurant(database, restaurantId);
  expect(restaurant?.closed).toBe(true);
  expect(restaurant?.closedAt).toEqual(expect.any(String));
});

test('reopening clears the time of closing', async () => {
  const { restaurantId } = await addReview(database);
  await setRestaurantClosed(database, { restaurantId, closed: true });
  await setRestaurantClosed(database, { restaurantId, closed: false });
  expect(await getRestaurant(database, restaurantId)).toMatchObject({
    closed: false,
    closedAt: null,
  });
});

test('deleting a restaurant deletes its reviews and no others', async () => {
  const deleted = await addReview(database);
  const kept = await addReview(database, { restaurantName: 'Other' });
  await deleteRestaurant(database, deleted.restaurantId);
  const query = database.selectFrom('review').select('id').where('deleted', '=', 0);
  expect(await query.execute()).toEqual([{ id: kept.reviewId }]);
  expect(await getReview(database, deleted.reviewId)).toBeNull();
});

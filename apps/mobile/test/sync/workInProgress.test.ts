import { getDraft, insertDraft } from '../../src/database/drafts';
import { saveRestaurant } from '../../src/database/restaurantWrites';
import { getReview } from '../../src/database/reviewQueries';
import { saveReview } from '../../src/database/reviewWrites';
import { buildReviewValues } from '../support/reviewBuilders';
import { createDevices, syncAll } from './support/SyncDevice';

test('an open edit stays with a restaurant that another device renames', async () => {
  const { first, second } = await createDevices();
  const { reviewId, restaurantId } = await first.addReview();
  await syncAll(first, second);
  const editedReview = (await getReview(second.database, reviewId)) ?? undefined;
  const values = { name: 'Red Lantern', kind: 'dineIn', area: '' } as const;
  await saveRestaurant(first.database, { restaurantId, values });
  await syncAll(first, second);

  await saveReview(second.database, { reviewId, editedReview, values: buildReviewValues() });

  expect(await second.listRestaurants()).toMatchObject([{ name: 'Red Lantern', reviewCount: 1 }]);
});

test('drafts follow their restaurants when sync merges the duplicates', async () => {
  const { first, second } = await createDevices();
  for (const device of [first, second]) {
    const { restaurantId } = await device.addReview();
    await insertDraft(device.database, {
      id: 'a',
      audioPath: 'a.m4a',
      durationSec: 5,
      restaurantId,
    });
  }

  await syncAll(first, second);

  const [restaurant] = await first.listRestaurants();
  expect((await getDraft(first.database, 'a'))?.restaurantId).toBe(restaurant?.id);
  expect((await getDraft(second.database, 'a'))?.restaurantId).toBe(restaurant?.id);
});

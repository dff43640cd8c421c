import { insertNotebook } from '../../dev/sampleData/insertNotebook';
import {
  deleteRestaurant,
  saveRestaurant,
  setRestaurantClosed,
} from '../../src/database/restaurantWrites';
import { getReview } from '../../src/database/reviewQueries';
import { deleteReview, saveReview } from '../../src/database/reviewWrites';
import { buildReviewValues } from '../support/reviewBuilders';
import { advanceClock, installFakeClock } from './support/clock';
import { createDevices, getCloudText, syncAll } from './support/SyncDevice';

installFakeClock();

async function createDevicesWithReview() {
  const devices = await createDevices();
  const ids = await devices.first.addReview({ notes: 'original' });
  await syncAll(devices.first, devices.second);
  advanceClock({ minutes: 1 });
  return { ...devices, ...ids };
}

describe('reviews', () => {
  test('turning sync on with data on both sides keeps both', async () => {
    const { first, second } = await createDevices();
    await first.addReview({ restaurantName: 'Casa Oaxaca', notes: 'a' });
    await second.addReview({ restaurantName: 'Siam Corner', notes: 'b' });

    await syncAll(first, second);

    expect(await first.listNotes()).toEqual(['a', 'b']);
    expect(await second.listNotes()).toEqual(['a', 'b']);
  });

  test('the later edit wins, although it is uploaded first', async () => {
    const { first, second, reviewId } = await createDevicesWithReview();
    await first.editReview(reviewId, { notes: 'earlier' });
    advanceClock({ minutes: 1 });
    await second.editReview(reviewId, { notes: 'later' });

    await syncAll(second, first);

    expect(await first.listNotes()).toEqual(['later']);
    expect(await second.listNotes()).toEqual(['later']);
  });

  test('an edit on a slow clock replaces the version that it edited', async () => {
    const { first, second, reviewId } = await createDevicesWithReview();
    advanceClock({ days: -40 });
    await second.editReview(reviewId, { notes: 'edited' });

    await syncAll(second, first);

    expect(await first.listNotes()).toEqual(['edited']);
  });

  test('a deletion wins against an edit of the same millisecond', async () => {
    const { first, second, reviewId } = await createDevicesWithReview();
    await first.editReview(reviewId, { notes: 'edited' });
    await deleteReview(second.database, reviewId);

    await syncAll(first, second);

    expect(await first.listNotes()).toEqual([]);
  });

  test('an imported edit replaces the dishes', async () => {
    const { first, second, reviewId } = await createDevicesWithReview();
    const dish = { name: 'Noodles', verdict: 'disliked', rating: 2, note: 'Greasy' } as const;
    await first.editReview(reviewId, { dishes: [dish] });

    await syncAll(first, second);

    expect(await second.listReviews()).toMatchObject([{ dishes: [dish] }]);
  });

  test('an imported edit marks the summary as stale', async () => {
    const { first, second, reviewId } = await createDevicesWithReview();
    await second.database.updateTable('restaurant').set({ summaryStale: 0 }).execute();
    await first.editReview(reviewId, { rating: 1 });

    await syncAll(first, second);

    const rows = await second.database.selectFrom('restaurant').select('summaryStale').execute();
    expect(rows).toEqual([{ summaryStale: 1 }]);
  });

  test.each([0, 45])('an open edit survives a deletion that arrived %i days ago', async (days) => {
    const { first, second, reviewId } = await createDevicesWithReview();
    const editedReview = (await getReview(second.database, reviewId)) ?? undefined;
    await deleteReview(first.database, reviewId);
    await syncAll(first, second);
    advanceClock({ days });
    await second.sync();

    const values = buildReviewValues({ notes: 'edited' });
    await saveReview(second.database, { reviewId, editedReview, values });
    await syncAll(second, first);

    expect(await first.listNotes()).toEqual(['edited']);
  });
});

describe('recordings', () => {
  test('are not synced', async () => {
    const { first, second, account } = await createDevices();
    await first.attachRecording((await first.addReview()).reviewId);

    await syncAll(first, second);

    expect(await second.listReviews()).toMatchObject([{ source: 'voice', audioPath: null }]);
    expect(getCloudText(account)).not.toContain('.m4a');
  });

  test('stay attached after an imported edit', async () => {
    const { first, second, reviewId } = await createDevicesWithReview();
    await first.attachRecording(reviewId);
    await second.editReview(reviewId, { notes: 'edited' });

    await syncAll(second, first);

    expect(await first.listReviews()).toMatchObject([
      { notes: 'edited', audioPath: `${reviewId}.m4a` },
    ]);
  });

  test('are deleted with an imported deletion', async () => {
    const { first, second, reviewId } = await createDevicesWithReview();
    const path = await first.attachRecording(reviewId);
    await deleteReview(second.database, reviewId);

    await syncAll(second, first);

    expect(await first.files.fileExists(path)).toBe(false);
  });
});

describe('restaurants', () => {
  test('one that is created on two devices becomes one with both reviews', async () => {
    const { first, second } = await createDevices();
    await first.addReview({ restaurantName: 'Joe’s Café', rating: 5 });
    await second.addReview({ restaurantName: 'JOES CAFE', rating: 2 });

    await syncAll(first, second);

    expect(await first.listRestaurants()).toMatchObject([{ reviewCount: 2, averageRating: 3.5 }]);
    expect(await second.listRestaurants()).toEqual(await first.listRestaurants());
  });

  test('merged duplicates keep the area, kind and closed state of either', async () => {
    const { first, second } = await createDevices();
    await first.addReview({ restaurantArea: 'Old Town', mode: 'dineIn' });
    const { restaurantId } = await second.addReview({ mode: 'takeaway' });
    await setRestaurantClosed(second.database, { restaurantId, closed: true });

    await syncAll(first, second);

    expect(await first.listRestaurants()).toMatchObject([
      { area: 'Old Town', kind: 'both', closed: 1 },
    ]);
  });

  test('moving a review to the merged restaurant does not override an offline edit', async () => {
    const { first, second, reviewId, createDevice } = await createDevicesWithReview();
    const third = await createDevice();
    await insertNotebook(third.database, [
      { id: '0', name: 'Blue Lantern', kind: 'dineIn', reviews: [] },
    ]);
    await second.editReview(reviewId, { notes: 'edited offline' });
    advanceClock({ minutes: 1 });
    await syncAll(third, first);

    await syncAll(second, first, third);

    expect(await third.listReviews()).toMatchObject([
      { notes: 'edited offline', restaurantId: '0' },
    ]);
  });

  test('a name that moved to another restaurant does not merge the two', async () => {
    const { first, second, restaurantId } = await createDevicesWithReview();
    const values = { name: 'Red Lantern', kind: 'dineIn', area: '' } as const;
    await saveRestaurant(first.database, { restaurantId, values });
    await first.addReview({ restaurantName: 'Blue Lantern' });

    await syncAll(first, second);

    expect(await second.listRestaurants()).toMatchObject([
      { name: 'Blue Lantern', reviewCount: 1 },
      { name: 'Red Lantern', reviewCount: 1 },
    ]);
  });

  test.each(['deleting', 'writing'])(
    'a new review outlives its deleted restaurant when the %s device syncs first',
    async (firstToSync) => {
      const { first, second, restaurantId } = await createDevicesWithReview();
      await deleteRestaurant(first.database, restaurantId);
      await second.addReview({ notes: 'new' });

      await (firstToSync === 'deleting' ? syncAll(first, second) : syncAll(second, first));

      for (const device of [first, second]) {
        expect(await device.listReviews()).toMatchObject([
          { notes: 'new', restaurantName: 'Blue Lantern' },
        ]);
      }
    },
  );

  test('a deletion that spans several transactions leaves no restaurant', async () => {
    const { first, second, restaurantId } = await createDevicesWithReview();
    for (let index = 0; index < 120; index += 1) await first.addReview();
    await syncAll(first, second);
    await deleteRestaurant(first.database, restaurantId);

    await syncAll(first, second);

    expect(await second.listRestaurants()).toEqual([]);
  });
});

describe('tombstones', () => {
  test('carry no text', async () => {
    const { first, second, account, restaurantId } = await createDevicesWithReview();

    await deleteRestaurant(first.database, restaurantId);
    await syncAll(first, second);

    expect(getCloudText(account)).not.toMatch(/Blue Lantern|original|Dumplings/);
  });

  test.each([
    [29, 1],
    [30, 0],
  ])('after %i days, %i rows remain', async (days, rowCount) => {
    const { first, reviewId } = await createDevicesWithReview();
    await deleteReview(first.database, reviewId);

    advanceClock({ days });
    await first.sync();

    expect(await first.database.selectFrom('review').select('id').execute()).toHaveLength(rowCount);
  });

  test('a device that was offline for 45 days restores nothing', async () => {
    const { first, second, reviewId } = await createDevicesWithReview();
    await deleteReview(first.database, reviewId);
    await first.sync();
    advanceClock({ days: 45 });
    await first.sync();

    await syncAll(second, first);

    expect(await first.listNotes()).toEqual([]);
    expect(await second.listNotes()).toEqual([]);
  });
});

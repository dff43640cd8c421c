import { getRestaurant } from '../../src/database/restaurantQueries';
import { setRestaurantClosed } from '../../src/database/restaurantWrites';
import { deleteReview, saveReview } from '../../src/database/reviewWrites';
import { runNotebookTransaction } from '../../src/database/runNotebookTransaction';
import type { Database } from '../../src/database/schema';
import {
  getSummarySnapshot,
  saveSummary,
  type SummarySnapshot,
} from '../../src/database/summaries';
import { addReview, buildReviewValues } from '../support/reviewBuilders';
import { openTestDatabase } from '../support/testDatabase';

let database: Database;
let reviewId: string;
let restaurantId: string;
let snapshot: SummarySnapshot;

beforeEach(async () => {
  database = await openTestDatabase();
  ({ reviewId, restaurantId } = await addReview(database, { notes: 'Cosy' }));
  snapshot = (await getSummarySnapshot(database, restaurantId)) as SummarySnapshot;
});

function importOlderVersion() {
  return runNotebookTransaction(database, (transaction) =>
    transaction
      .updateTable('review')
      .set({ rating: 1, updatedAt: '2020-01-01T00:00:00.000Z', writerId: 'other' })
      .execute(),
  );
}

test('the summary context includes the notes', () => {
  expect(JSON.parse(snapshot.context.text)).toMatchObject([{ restaurantId: 'r1', notes: 'Cosy' }]);
});

test('saving a summary clears summaryStale and keeps updatedAt', async () => {
  const before = await getRestaurant(database, restaurantId);
  await saveSummary(database, snapshot, 'Go again.');
  expect(await getRestaurant(database, restaurantId)).toMatchObject({
    summary: 'Go again.',
    summaryStale: false,
    updatedAt: before?.updatedAt,
  });
});

test('a review of another restaurant does not outdate the snapshot', async () => {
  await addReview(database, { restaurantName: 'Other' });
  expect(await saveSummary(database, snapshot, 'Go again.')).toBe(true);
});

describe.each<[string, () => Promise<unknown>]>([
  ['a new review', () => addReview(database)],
  ['an edit', () => saveReview(database, { reviewId, values: buildReviewValues({ rating: 1 }) })],
  ['a deletion', () => deleteReview(database, reviewId)],
  ['an import with an older updatedAt', importOlderVersion],
  ['closing', () => setRestaurantClosed(database, { restaurantId, closed: true })],
])('%s', (_, applyChange) => {
  test('discards the summary of an earlier snapshot', async () => {
    await applyChange();
    expect(await saveSummary(database, snapshot, 'Outdated.')).toBe(false);
    expect((await getRestaurant(database, restaurantId))?.summary).toBeNull();
  });

  test('marks a saved summary as stale', async () => {
    await saveSummary(database, snapshot, 'Go again.');
    await applyChange();
    expect((await getRestaurant(database, restaurantId))?.summaryStale).toBe(true);
  });
});

test('deleting the last review removes the summary', async () => {
  await saveSummary(database, snapshot, 'Go again.');
  await deleteReview(database, reviewId);
  expect((await getRestaurant(database, restaurantId))?.summary).toBeNull();
});

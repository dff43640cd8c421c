import { act, screen } from '@testing-library/react-native';

import { getRestaurant } from '../../../src/database/restaurantQueries';
import { deleteRestaurant } from '../../../src/database/restaurantWrites';
import { deleteReview, saveReview } from '../../../src/database/reviewWrites';
import { getSummarySnapshot, saveSummary } from '../../../src/database/summaries';
import { flushPendingWork, holdReplies } from '../../support/heldReplies';
import { openRestaurant } from '../../support/notebookActions';
import { pairSecondPhone } from '../../support/remoteChanges';
import { createTestDevice, renderApp, type TestDevice } from '../../support/renderApp';
import { addReview, buildReviewValues } from '../../support/reviewBuilders';
import { pressButton } from '../../support/userActions';

const OLD_SUMMARY = 'The old summary.';
const NEW_SUMMARY = 'The new summary.';
const OUTDATED_REPLY = { summary: 'An outdated summary.' };

let device: TestDevice;
let reviewId: string;
let restaurantId: string;

beforeEach(async () => {
  device = await createTestDevice();
  ({ reviewId, restaurantId } = await addReview(device.database));
  device.api.setReply('summary', { status: 200, body: { summary: NEW_SUMMARY } });
});

async function storeCurrentSummary() {
  const snapshot = await getSummarySnapshot(device.database, restaurantId);
  await saveSummary(device.database, snapshot!, OLD_SUMMARY);
}

async function storeStaleSummary() {
  await storeCurrentSummary();
  await addReview(device.database);
}

async function openDetail() {
  await renderApp(device);
  await openRestaurant('Blue Lantern');
  await flushPendingWork();
}

async function reopenDetail() {
  await pressButton('Restaurants');
  await openRestaurant('Blue Lantern');
  await flushPendingWork();
}

async function addRemoteReview(applyRemoteChange: Awaited<ReturnType<typeof pairSecondPhone>>) {
  // The second phone syncs first, so that it reviews the same restaurant record.
  await applyRemoteChange(() => Promise.resolve());
  await applyRemoteChange((database) => addReview(database, { rating: 1 }));
}

function getSentRatings(): number[] {
  const { context } = device.api.requests.at(-1)?.body as { context: string };
  return (JSON.parse(context) as { rating: number }[]).map(({ rating }) => rating).sort();
}

test('opening a restaurant writes its first summary, with a timestamp', async () => {
  await openDetail();

  expect(await screen.findByText(NEW_SUMMARY)).toBeOnTheScreen();
  expect(screen.getByText(/^Updated today, \d\d:\d\d$/)).toBeOnTheScreen();
});

test('the panel says what is sent', async () => {
  await openDetail();

  expect(screen.getByText('These reviews go to our AI service.')).toBeOnTheScreen();
});

describe('a current summary', () => {
  beforeEach(storeCurrentSummary);

  test('is shown without a request', async () => {
    await openDetail();

    expect(screen.getByText(OLD_SUMMARY)).toBeOnTheScreen();
    expect(device.api.countRequests('summary')).toBe(0);
  });

  test('is replaced on Refresh', async () => {
    await openDetail();

    await pressButton('Refresh summary');

    expect(await screen.findByText(NEW_SUMMARY)).toBeOnTheScreen();
  });

  test('is replaced when a synced review arrives while it is shown', async () => {
    const applyRemoteChange = await pairSecondPhone(device);
    await openDetail();

    await addRemoteReview(applyRemoteChange);

    expect(await screen.findByText(NEW_SUMMARY)).toBeOnTheScreen();
  });
});

describe('a stale summary', () => {
  beforeEach(storeStaleSummary);

  test('stays visible while the new one is written', async () => {
    const replies = holdReplies(device.api, 'summary');
    await openDetail();

    expect(await screen.findByText('Writing…')).toBeOnTheScreen();
    expect(screen.getByText(OLD_SUMMARY)).toBeOnTheScreen();
    await replies.answerRequest(1, { summary: NEW_SUMMARY });
  });

  test('is shown as out of date while offline', async () => {
    device.services.connectivity.setOnline(false);
    await openDetail();

    expect(screen.getByText(OLD_SUMMARY)).toBeOnTheScreen();
    expect(screen.getByText(/^Out of date/)).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('is not queued while offline', async () => {
    device.services.connectivity.setOnline(false);
    await openDetail();

    act(() => device.services.connectivity.setOnline(true));
    await flushPendingWork();

    expect(device.api.countRequests('summary')).toBe(0);
  });

  test('stays visible after a failure, which is not retried', async () => {
    device.api.setReply('summary', { status: 503, body: {} });
    await openDetail();

    expect(await screen.findByText(/^Couldn’t refresh/)).toBeOnTheScreen();
    await flushPendingWork();
    expect(screen.getByText(OLD_SUMMARY)).toBeOnTheScreen();
    expect(device.api.countRequests('summary')).toBe(1);
  });

  test('is replaced on Try again after a failure', async () => {
    device.api.setReply('summary', 'networkError');
    await openDetail();
    await screen.findByText(/^Couldn’t refresh/);
    device.api.setReply('summary', { status: 200, body: { summary: NEW_SUMMARY } });

    await pressButton(/^Try again/);

    expect(await screen.findByText(NEW_SUMMARY)).toBeOnTheScreen();
  });

  test('is tried again at the next opening after a failure', async () => {
    device.api.setReply('summary', 'networkError');
    await openDetail();
    await screen.findByText(/^Couldn’t refresh/);
    device.api.setReply('summary', { status: 200, body: { summary: NEW_SUMMARY } });

    await reopenDetail();

    expect(await screen.findByText(NEW_SUMMARY)).toBeOnTheScreen();
  });
});

describe('during a generation', () => {
  let replies: ReturnType<typeof holdReplies>;

  beforeEach(async () => {
    await storeStaleSummary();
    replies = holdReplies(device.api, 'summary');
  });

  async function startGeneration() {
    await openDetail();
    await replies.waitForRequest(1);
  }

  async function expectSingleRerun(expectedRatings: number[]) {
    await replies.answerRequest(1, OUTDATED_REPLY);
    await replies.waitForRequest(2);
    expect(screen.getByText(OLD_SUMMARY)).toBeOnTheScreen();
    expect(getSentRatings()).toEqual(expectedRatings);

    await replies.answerRequest(2, { summary: NEW_SUMMARY });
    expect(await screen.findByText(NEW_SUMMARY)).toBeOnTheScreen();
    expect(device.api.countRequests('summary')).toBe(2);
  }

  test.each<[string, () => Promise<unknown>, number[]]>([
    ['a new review', () => addReview(device.database, { rating: 1 }), [1, 4, 4]],
    [
      'an edit',
      () => saveReview(device.database, { reviewId, values: buildReviewValues({ rating: 2 }) }),
      [2, 4],
    ],
    ['a deletion', () => deleteReview(device.database, reviewId), [4]],
  ])('%s discards the result and causes one rerun', async (_, applyChange, expectedRatings) => {
    await startGeneration();

    await applyChange();

    await expectSingleRerun(expectedRatings);
  });

  test('a synced review discards the result and causes one rerun', async () => {
    const applyRemoteChange = await pairSecondPhone(device);
    await startGeneration();

    await addRemoteReview(applyRemoteChange);
    await screen.findByLabelText('Average rating 3.0 out of 5');

    await expectSingleRerun([1, 4, 4]);
  });

  test('an outdated rerun leaves the old summary stale, and nothing runs again', async () => {
    await startGeneration();
    for (const requestNumber of [1, 2]) {
      await replies.waitForRequest(requestNumber);
      await addReview(device.database);
      await replies.answerRequest(requestNumber, OUTDATED_REPLY);
    }

    expect(await screen.findByText(/^Out of date/)).toBeOnTheScreen();
    await flushPendingWork();
    expect(await getRestaurant(device.database, restaurantId)).toMatchObject({
      summary: OLD_SUMMARY,
      summaryStale: true,
    });
    expect(device.api.countRequests('summary')).toBe(2);
  });

  test('reopening the restaurant starts no second generation', async () => {
    await startGeneration();

    await reopenDetail();
    await replies.answerRequest(1, { summary: NEW_SUMMARY });

    expect(await screen.findByText(NEW_SUMMARY)).toBeOnTheScreen();
    expect(device.api.countRequests('summary')).toBe(1);
  });

  test('leaving the restaurant keeps the result for the next opening', async () => {
    await startGeneration();

    await pressButton('Restaurants');
    await replies.answerRequest(1, { summary: NEW_SUMMARY });
    await openRestaurant('Blue Lantern');

    expect(await screen.findByText(NEW_SUMMARY)).toBeOnTheScreen();
    expect(device.api.countRequests('summary')).toBe(1);
  });

  test('deleting the restaurant causes no rerun', async () => {
    await startGeneration();

    await deleteRestaurant(device.database, restaurantId);
    await replies.answerRequest(1, OUTDATED_REPLY);

    expect(device.api.countRequests('summary')).toBe(1);
  });
});

import { focusManager, onlineManager } from '@tanstack/react-query';

import { deleteReview } from '../../src/database/reviewWrites';
import { getSettings, updateSettings } from '../../src/database/settings';
import {
  INITIAL_RETRY_DELAY_MS,
  LOCAL_WRITE_DELAY_MS,
  POLL_INTERVAL_MS,
  SyncScheduler,
} from '../../src/sync/SyncScheduler';
import type { SyncStatus } from '../../src/sync/SyncStatus';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';
import { advanceClock } from './support/clock';
import { createDevices, getCloudText, SyncDevice } from './support/SyncDevice';

const UP_TO_DATE = { state: 'upToDate', hasInvalidFile: false };

let stopScheduler: () => void;

beforeEach(installFakeTimers);

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

async function startScheduler(device: SyncDevice) {
  const statuses: SyncStatus[] = [];
  const scheduler = new SyncScheduler(device, {
    onStatusChanged: (status) => statuses.push(status),
    onRunFinished: () => {},
  });
  stopScheduler = scheduler.start();
  await advanceTime();
  return { scheduler, statuses, requestCounts: device.cloud.requestCounts };
}

test('syncs at launch and stores the time', async () => {
  const device = await SyncDevice.create();

  const { statuses } = await startScheduler(device);

  expect(statuses).toEqual([{ state: 'syncing' }, UP_TO_DATE]);
  expect((await getSettings(device.database)).lastSyncAt).toBe(new Date().toISOString());
});

describe('with sync off', () => {
  test('makes no request', async () => {
    const device = await SyncDevice.create();
    await updateSettings(device.database, { syncEnabled: false });

    const { statuses, requestCounts } = await startScheduler(device);

    expect(statuses).toEqual([{ state: 'off' }]);
    expect(requestCounts.list).toBe(0);
  });

  test('still purges old tombstones', async () => {
    const device = await SyncDevice.create();
    await updateSettings(device.database, { syncEnabled: false });
    await deleteReview(device.database, (await device.addReview()).reviewId);
    advanceClock({ days: 31 });

    await startScheduler(device);

    expect(await device.database.selectFrom('review').select('id').execute()).toEqual([]);
  });
});

test('uploads several quick writes once', async () => {
  const device = await SyncDevice.create();
  const { scheduler, requestCounts } = await startScheduler(device);

  for (const notes of ['first', 'second']) {
    await device.addReview({ notes });
    scheduler.notifyLocalWrite();
    await advanceTime(LOCAL_WRITE_DELAY_MS - 1);
  }
  await advanceTime(1);

  expect(requestCounts.write).toBe(2);
  expect(getCloudText(device.cloud.account)).toContain('second');
});

test('uploads a waiting write when the app goes to the background', async () => {
  const device = await SyncDevice.create();
  const { scheduler } = await startScheduler(device);
  await device.addReview({ notes: 'waiting' });
  scheduler.notifyLocalWrite();

  focusManager.setFocused(false);
  await advanceTime();

  expect(getCloudText(device.cloud.account)).toContain('waiting');
});

test('uploads a write that was made during an upload', async () => {
  const device = await SyncDevice.create();
  const { scheduler } = await startScheduler(device);
  await device.addReview();
  const writeFile = device.cloud.writeFile.bind(device.cloud);
  jest.spyOn(device.cloud, 'writeFile').mockImplementationOnce(async (...parameters) => {
    await device.addReview({ notes: 'during the upload' });
    scheduler.notifyLocalWrite();
    return writeFile(...parameters);
  });

  scheduler.requestSync();
  await advanceTime(LOCAL_WRITE_DELAY_MS);

  expect(getCloudText(device.cloud.account)).toContain('during the upload');
});

test('requests during a run cause one more run', async () => {
  const { scheduler, requestCounts } = await startScheduler(await SyncDevice.create());

  for (let index = 0; index < 5; index += 1) scheduler.requestSync();
  await advanceTime();

  expect(requestCounts.list).toBe(3);
});

test('waits while offline and syncs on reconnecting', async () => {
  onlineManager.setOnline(false);
  const { statuses } = await startScheduler(await SyncDevice.create());
  expect(statuses).toEqual([{ state: 'unavailable', reason: 'offline' }]);

  onlineManager.setOnline(true);
  await advanceTime();

  expect(statuses.at(-1)).toEqual(UP_TO_DATE);
});

test('polls in the foreground', async () => {
  const { first, second } = await createDevices();
  await startScheduler(first);
  await second.addReview({ notes: 'from the other device' });
  await second.sync();

  await advanceTime(POLL_INTERVAL_MS);

  expect(await first.listNotes()).toEqual(['from the other device']);
});

test('does not poll in the background, and syncs on returning', async () => {
  const { requestCounts } = await startScheduler(await SyncDevice.create());
  focusManager.setFocused(false);
  await advanceTime(10 * POLL_INTERVAL_MS);
  expect(requestCounts.list).toBe(1);

  focusManager.setFocused(true);
  await advanceTime();

  expect(requestCounts.list).toBe(2);
});

test('retries an unreachable cloud with doubling delays', async () => {
  const device = await SyncDevice.create();
  device.cloud.status = 'unreachable';
  const getStatus = jest.spyOn(device.store, 'getStatus');
  await startScheduler(device);

  await advanceTime((1 + 2 + 4) * INITIAL_RETRY_DELAY_MS);

  expect(getStatus).toHaveBeenCalledTimes(4);
});

test('stays in syncing until a file has been downloaded', async () => {
  const device = await SyncDevice.create();
  const file = { id: '1', name: 'device-1.json', text: '{"schemaVersion":1,"records":[]}' };
  device.cloud.account.set('1', { ...file, version: null });
  const { statuses } = await startScheduler(device);
  expect(statuses.at(-1)).toEqual({ state: 'syncing' });

  device.cloud.account.set('1', { ...file, version: '1' });
  await advanceTime(INITIAL_RETRY_DELAY_MS);

  expect(statuses.at(-1)).toEqual(UP_TO_DATE);
});

test('a slow download does not refill a device that was emptied with sync off', async () => {
  const { first, second } = await createDevices();
  await second.addReview();
  await second.sync();
  const readFile = first.cloud.readFile.bind(first.cloud);
  jest.spyOn(first.cloud, 'readFile').mockImplementationOnce(async (fileId) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return readFile(fileId);
  });
  const { scheduler, statuses } = await startScheduler(first);

  await scheduler.setEnabled(false);
  await scheduler.deleteAllData();
  await advanceTime(1000);

  expect(await first.listReviews()).toEqual([]);
  expect(statuses.at(-1)).toEqual({ state: 'off' });
});

test('turning sync off deletes nothing', async () => {
  const device = await SyncDevice.create();
  await device.addReview({ notes: 'kept' });
  const { scheduler } = await startScheduler(device);

  await scheduler.setEnabled(false);
  await advanceTime();

  expect(await device.listNotes()).toEqual(['kept']);
  expect(getCloudText(device.cloud.account)).toContain('kept');
});

import { deleteReview } from '../../src/database/reviewWrites';
import { updateSettings } from '../../src/database/settings';
import { deleteAllData } from '../../src/sync/deleteAllData';
import { getSyncState } from '../../src/sync/syncState';
import { advanceClock, installFakeClock } from './support/clock';
import { createDevices, getCloudText, syncAll, type SyncDevice } from './support/SyncDevice';

installFakeClock();

async function createSyncedDevices() {
  const devices = await createDevices();
  const ids = await devices.first.addReview({ notes: 'secret', forWhom: 'Maya' });
  await syncAll(devices.first, devices.second);
  advanceClock({ minutes: 1 });
  return { ...devices, ...ids };
}

/** Every row of every table, with the search indexes' binary segments as text. */
async function dumpDatabase({ connection }: SyncDevice): Promise<string> {
  const tables = await connection.execute(`SELECT name FROM sqlite_schema WHERE type='table'`, []);
  const rows = await Promise.all(
    tables.map(({ name }) => connection.execute(`SELECT * FROM ${String(name)}`, [])),
  );
  return JSON.stringify(rows, (_, value: unknown) =>
    ArrayBuffer.isView(value) ? Buffer.from(value as Uint8Array).toString('latin1') : value,
  );
}

describe.each([true, false])('with syncEnabled %s', (syncEnabled) => {
  test('no text remains in any table', async () => {
    const { first } = await createSyncedDevices();
    const { database } = first;
    const createdAt = new Date().toISOString();
    await updateSettings(database, { syncEnabled });
    await database
      .insertInto('advisorMessage')
      .values({ id: '1', question: 'secret', answer: 'secret', citations: '[]', createdAt })
      .execute();
    await database
      .insertInto('unsavedInput')
      .values({ key: '1', input: '"secret"', updatedAt: createdAt })
      .execute();
    await database
      .insertInto('draft')
      .values({
        id: '1',
        audioPath: 'secret',
        durationSec: 1,
        status: 'done',
        attempts: 0,
        createdAt,
      })
      .execute();

    await deleteAllData(first);

    expect(await dumpDatabase(first)).not.toMatch(/secret|lantern|dumplings|maya/i);
  });

  test('recordings and exports are deleted', async () => {
    const { first, reviewId } = await createSyncedDevices();
    await updateSettings(first.database, { syncEnabled });
    await first.attachRecording(reviewId);
    await first.files.writeTextFile(`${first.files.exportsDirectory}/reviews.csv`, 'secret');

    await deleteAllData(first);

    expect(first.files.contents.size).toBe(0);
  });
});

describe('with sync on', () => {
  test('the next sync leaves one cloud file, without text', async () => {
    const { first, account } = await createSyncedDevices();

    await deleteAllData(first);
    await first.sync();

    expect(account.size).toBe(1);
    expect(getCloudText(account)).not.toMatch(/secret|Lantern/);
  });

  test('the other device is emptied', async () => {
    const { first, second } = await createSyncedDevices();

    await deleteAllData(first);
    await syncAll(first, second);

    expect(await second.listRestaurants()).toEqual([]);
    expect(await second.listReviews()).toEqual([]);
  });

  test('an earlier review that this device had not pulled is deleted too', async () => {
    const { first, second } = await createSyncedDevices();
    await second.addReview({ restaurantName: 'Casa Oaxaca' });
    await second.sync();
    advanceClock({ minutes: 1 });

    await deleteAllData(first);
    await syncAll(first, second);

    expect(await first.listRestaurants()).toEqual([]);
    expect(await second.listRestaurants()).toEqual([]);
  });

  test('offline, it finishes later and keeps the reviews written since', async () => {
    const { first, second } = await createSyncedDevices();
    first.cloud.status = 'unreachable';
    await deleteAllData(first);
    await expect(first.sync()).rejects.toThrow();
    advanceClock({ days: 1 });
    await first.addReview({ notes: 'since, here' });
    await second.addReview({ notes: 'since, there' });
    await second.sync();

    first.cloud.status = 'available';
    await syncAll(first, second);

    expect(await first.listNotes()).toEqual(['since, here', 'since, there']);
    expect(await second.listNotes()).toEqual(['since, here', 'since, there']);
  });

  test('it stays pending while a file of a newer schema cannot be read', async () => {
    const { first, account } = await createSyncedDevices();
    const text = '{"schemaVersion":2}';
    account.set('newer', { id: 'newer', name: 'device-newer.json', version: '1', text });

    await deleteAllData(first);
    await first.sync();

    expect((await getSyncState(first.database)).deleteAllAt).not.toBeNull();
  });

  test('an invalid cloud file is deleted with the rest', async () => {
    const { first, account } = await createSyncedDevices();
    const text = '{"records":[{"notes":"secret';
    account.set('invalid', { id: 'invalid', name: 'device-invalid.json', version: '1', text });

    await deleteAllData(first);
    await first.sync();

    expect(getCloudText(account)).not.toContain('secret');
  });

  test('a merge that is in progress imports nothing after it', async () => {
    const { first, second } = await createSyncedDevices();
    for (let index = 0; index < 120; index += 1) await second.addReview();
    await second.sync();
    advanceClock({ minutes: 1 });
    let deletion: Promise<void> | undefined;

    await first.sync({ onRecordsChanged: () => void (deletion ??= deleteAllData(first)) });
    await deletion;

    expect(await first.listRestaurants()).toEqual([]);
  });
});

describe('with sync off', () => {
  test('turning sync on later restores the cloud copy', async () => {
    const { first } = await createDevices();
    await first.addReview({ notes: 'in the cloud' });
    await first.sync();
    await updateSettings(first.database, { syncEnabled: false });
    await deleteAllData(first);
    expect(await first.listNotes()).toEqual([]);

    await first.sync();

    expect(await first.listNotes()).toEqual(['in the cloud']);
  });

  test('the device gets a new installation id', async () => {
    const { first } = await createSyncedDevices();
    const previousId = await first.store.getInstallationId();
    await updateSettings(first.database, { syncEnabled: false });

    await deleteAllData(first);

    expect(await first.store.getInstallationId()).not.toBe(previousId);
  });

  test('a review that had been deleted by itself is not restored', async () => {
    const { first, reviewId } = await createSyncedDevices();
    await updateSettings(first.database, { syncEnabled: false });
    await deleteReview(first.database, reviewId);
    await deleteAllData(first);

    await first.sync();

    expect(await first.listNotes()).toEqual([]);
  });
});

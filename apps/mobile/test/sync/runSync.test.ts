import { deleteReview } from '../../src/database/reviewWrites';
import { exportRecords } from '../../src/sync/exportRecords';
import type { FakeCloudAccount, StoredFile } from '../fakes/FakeCloudFiles';
import { advanceClock, installFakeClock } from './support/clock';
import { createDevices, getCloudText, syncAll, SyncDevice } from './support/SyncDevice';

installFakeClock();

/** Rewrites the account's first file, and resolves with the result. */
function rewriteFirstFile(account: FakeCloudAccount, rewrite: (text: string) => string) {
  const [file] = [...account.values()] as [StoredFile];
  const rewritten = { ...file, version: `${file.version}+`, text: rewrite(file.text) };
  account.set(file.id, rewritten);
  return rewritten;
}

const raiseSchemaVersion = (text: string) => text.replace('"schemaVersion":1', '"schemaVersion":2');

async function createDevicesWithUpload(reviewCount = 1) {
  const devices = await createDevices();
  for (let index = 0; index < reviewCount; index += 1) {
    await devices.first.addReview({ notes: 'uploaded' });
  }
  await devices.first.sync();
  return devices;
}

test('an idle sync makes one list request and no other', async () => {
  const { first, second } = await createDevicesWithUpload();
  await syncAll(first, second);
  const countsBefore = { ...second.cloud.requestCounts };

  await second.sync();

  expect(second.cloud.requestCounts).toEqual({ ...countsBefore, list: countsBefore.list + 1 });
});

test('a new summary causes no upload', async () => {
  const { first } = await createDevicesWithUpload();
  await first.database.updateTable('restaurant').set({ summary: 'Good dumplings' }).execute();

  await first.sync();

  expect(first.cloud.requestCounts.write).toBe(1);
});

describe('an unreadable file', () => {
  test.each<[string, (text: string) => string, string]>([
    ['truncated', (text) => text.slice(0, -20), 'invalid'],
    ['empty', () => '', 'invalid'],
    ['of another shape', () => '[1,2]', 'invalid'],
    ['with a rating of 9', (text) => text.replace('"rating":4', '"rating":9'), 'invalid'],
    ['with a long name', (text) => text.replace('Blue', 'B'.repeat(100)), 'invalid'],
    ['with a bad time', (text) => text.replace('.000Z', ''), 'invalid'],
    ['of a newer schema', raiseSchemaVersion, 'newerSchema'],
  ])('%s is skipped whole', async (_, rewrite, reason) => {
    const { second, account } = await createDevicesWithUpload();
    await second.addReview({ notes: 'local' });
    rewriteFirstFile(account, rewrite);

    expect(await second.sync()).toEqual([reason]);
    expect(await second.listNotes()).toEqual(['local']);
  });

  test('is replaced by its owner and then merged', async () => {
    const { first, second, account } = await createDevicesWithUpload();
    rewriteFirstFile(account, () => '{');
    await second.sync();

    expect(await first.sync()).toEqual([]);
    await second.sync();

    expect(await second.listNotes()).toEqual(['uploaded']);
  });

  test('is not deleted after 30 days', async () => {
    const { second, account } = await createDevicesWithUpload();
    const file = rewriteFirstFile(account, raiseSchemaVersion);
    await second.sync();

    advanceClock({ days: 45 });
    await second.sync();

    expect(account.get(file.id)).toEqual(file);
  });
});

describe('the own file', () => {
  test('is uploaded again when it is missing, and nothing is deleted', async () => {
    const { first, account } = await createDevicesWithUpload();
    account.clear();

    await first.sync();

    expect(getCloudText(account)).toContain('uploaded');
  });

  test('is merged, not overwritten, when the database is older than it', async () => {
    const { first } = await createDevicesWithUpload();
    const restored = await SyncDevice.create(first.store);

    await restored.sync();

    expect(await restored.listNotes()).toEqual(['uploaded']);
  });

  test('is not overwritten when a newer release wrote it', async () => {
    const { first, account } = await createDevicesWithUpload();
    const file = rewriteFirstFile(account, raiseSchemaVersion);
    await first.addReview();

    await first.sync();

    expect([...account.values()]).toEqual([file]);
  });

  test.each(['storageFull', 'responseLost'] as const)('is uploaded after %s', async (fault) => {
    const { first, second, account } = await createDevices();
    await first.addReview({ notes: 'retried' });
    first.cloud.writeFault = fault;
    await expect(first.sync()).rejects.toThrow();
    first.cloud.writeFault = null;

    await syncAll(first, second);

    expect(await second.listNotes()).toEqual(['retried']);
    expect(account.size).toBe(2);
  });

  test('and a duplicate of the same name are both read', async () => {
    const { first, second, account } = await createDevicesWithUpload();
    await first.addReview({ notes: 'in the duplicate' });
    first.cloud.staleAccount = new Map();
    await first.sync();
    expect(account.size).toBe(2);

    await second.sync();

    expect(await second.listNotes()).toEqual(['in the duplicate', 'uploaded']);
  });
});

describe('another installation’s file', () => {
  test.each([
    [29, 2],
    [30, 1],
  ])('unchanged for %i days leaves %i files', async (days, fileCount) => {
    const { second, account } = await createDevicesWithUpload();
    await second.sync();

    advanceClock({ days });
    await second.sync();

    expect(account.size).toBe(fileCount);
    expect(getCloudText(account)).toContain('uploaded');
  });

  test('is kept while the own file cannot be uploaded', async () => {
    const { second, account } = await createDevicesWithUpload();
    second.cloud.writeFault = 'storageFull';
    await expect(second.sync()).rejects.toThrow();

    advanceClock({ days: 45 });
    await expect(second.sync()).rejects.toThrow();

    expect(getCloudText(account)).toContain('uploaded');
  });
});

describe('during a large merge', () => {
  test('a local deletion is not undone by a later batch', async () => {
    const { first, second } = await createDevicesWithUpload(60);
    await second.sync();
    advanceClock({ minutes: 1 });
    const reviews = await first.listReviews();
    for (const { id } of reviews) await first.editReview(id, { notes: 'edited' });
    await first.sync();
    advanceClock({ minutes: 1 });

    const onRecordsChanged = jest.fn().mockImplementationOnce(() => {
      for (const { id } of reviews) void deleteReview(second.database, id);
    });
    await second.sync({ onRecordsChanged });

    expect(await second.listNotes()).toEqual([]);
  });

  test('an aborted run stops, and the next one imports the rest', async () => {
    const { second } = await createDevicesWithUpload(60);
    const controller = new AbortController();
    const { signal } = controller;
    const run = second.sync({ signal, onRecordsChanged: () => controller.abort() });
    await expect(run).rejects.toThrow('aborted');
    expect((await second.listNotes()).length).toBeLessThan(60);

    await second.sync();

    expect(await second.listNotes()).toHaveLength(60);
  });
});

test('an export that overlaps a save holds the review together with its restaurant', async () => {
  const { first } = await createDevicesWithUpload();
  const { execute } = first.connection;
  let save: Promise<unknown> | undefined;
  first.connection.execute = (sql, parameters) => {
    if (sql.includes('"syncMarker"')) save ??= first.addReview({ restaurantName: 'Casa Oaxaca' });
    return execute(sql, parameters);
  };

  const { records } = await exportRecords(first.database, 'installation');

  expect(records.map(({ type }) => type)).toEqual(['restaurant', 'restaurant', 'review', 'review']);
});

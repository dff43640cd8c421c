import { CloudFileSyncStore } from '../../../src/sync/cloud/CloudFileSyncStore';
import { ICloudFiles, type ICloudStorage } from '../../../src/sync/cloud/ICloudFiles';
import { serializeSyncFile } from '../../../src/sync/cloud/syncFile';
import type { Tombstone } from '../../../src/sync/records';
import { FakeFileSystem } from '../../fakes/FakeFileSystem';

const RECORD: Tombstone = {
  type: 'review',
  id: 'review-1',
  updatedAt: '2027-01-10T12:00:00.000Z',
  repairCount: 0,
  writerId: 'other',
  deleted: true,
};
const OTHER_FILE = 'device-other.json';

function rejectWithCode(code: string): Promise<never> {
  return Promise.reject(Object.assign(new Error(code), { code }));
}

/** Behaves like react-native-cloud-storage 3.1.0 on iOS. */
class FakeICloudStorage implements ICloudStorage {
  readonly files = new Map<string, { text: string; mtimeMs: number }>();
  readonly placeholders = new Set<string>();
  private clockMs = 0;

  isCloudAvailable = jest.fn(() => Promise.resolve(true));
  triggerSync = jest.fn<Promise<void>, [string]>(() => Promise.resolve());

  readdir = jest.fn(() => {
    const names = [...this.files.keys()];
    const entries = names.map((name) => (this.placeholders.has(name) ? `.${name}.icloud` : name));
    return Promise.resolve(['Documents', ...entries]);
  });

  stat = async (name: string) => {
    if (name === 'Documents') return { size: 64, mtimeMs: 0 };
    const { text, mtimeMs } = await this.getLocalFile(name);
    return { size: text.length, mtimeMs };
  };

  readFile = jest.fn(async (name: string) => (await this.getLocalFile(name)).text);

  writeFile = jest.fn((name: string, text: string) => {
    this.files.set(name, { text, mtimeMs: ++this.clockMs });
    return Promise.resolve();
  });

  exists = (name: string) => Promise.resolve(this.files.has(name) && !this.placeholders.has(name));

  unlink = (name: string) =>
    this.files.delete(name) ? Promise.resolve() : rejectWithCode('ERR_DELETE_ERROR');

  private getLocalFile(name: string) {
    const file = this.placeholders.has(name) ? undefined : this.files.get(name);
    return file ? Promise.resolve(file) : rejectWithCode('ERR_FILE_NOT_FOUND');
  }
}

async function createStore() {
  const storage = new FakeICloudStorage();
  await storage.writeFile(OTHER_FILE, serializeSyncFile([RECORD]));
  return { storage, store: new CloudFileSyncStore(new ICloudFiles(storage), new FakeFileSystem()) };
}

test('pulls a downloaded file and ignores other entries', async () => {
  const { store } = await createStore();

  expect(await store.pullRecords(null)).toMatchObject({ records: [RECORD], skipReasons: [] });
});

test('reads no file again after a push', async () => {
  const { store, storage } = await createStore();
  const cursor = await store.pushRecords([RECORD], (await store.pullRecords(null)).cursor);

  expect(await store.pullRecords(cursor)).toMatchObject({ records: [], ownFileState: 'current' });
  expect(storage.readFile).toHaveBeenCalledTimes(1);
});

test('reads a file that was rewritten with the same size', async () => {
  const { store, storage } = await createStore();
  const { cursor } = await store.pullRecords(null);
  await storage.writeFile(OTHER_FILE, serializeSyncFile([{ ...RECORD, id: 'review-2' }]));

  expect((await store.pullRecords(cursor)).records).toMatchObject([{ id: 'review-2' }]);
});

describe('a placeholder', () => {
  test('starts the download of the real name', async () => {
    const { store, storage } = await createStore();
    storage.placeholders.add(OTHER_FILE);

    expect((await store.pullRecords(null)).skipReasons).toEqual(['notDownloaded']);
    expect(storage.triggerSync).toHaveBeenCalledWith(OTHER_FILE);
  });

  test('is pulled once it has been downloaded', async () => {
    const { store, storage } = await createStore();
    storage.placeholders.add(OTHER_FILE);
    const { cursor } = await store.pullRecords(null);

    storage.placeholders.clear();

    expect((await store.pullRecords(cursor)).records).toEqual([RECORD]);
  });

  test('that is not downloadable yet does not fail the pull', async () => {
    const { store, storage } = await createStore();
    storage.placeholders.add(OTHER_FILE);
    storage.triggerSync.mockImplementation(() => rejectWithCode('ERR_FILE_NOT_DOWNLOADABLE'));

    expect((await store.pullRecords(null)).skipReasons).toEqual(['notDownloaded']);
  });

  test('of the own file prevents a push', async () => {
    const { store, storage } = await createStore();
    const cursor = await store.pushRecords([], (await store.pullRecords(null)).cursor);
    storage.placeholders.add(`device-${await store.getInstallationId()}.json`);

    expect((await store.pullRecords(cursor)).ownFileState).toBe('unread');
  });
});

test('a file that gives ERR_READ_ERROR is tried again later', async () => {
  const { store, storage } = await createStore();
  storage.readFile.mockImplementationOnce(() => rejectWithCode('ERR_READ_ERROR'));
  const { cursor, skipReasons } = await store.pullRecords(null);

  expect(skipReasons).toEqual(['notDownloaded']);
  expect((await store.pullRecords(cursor)).records).toEqual([RECORD]);
});

test('deleting a file that is already gone succeeds', async () => {
  const { store, storage } = await createStore();
  const { cursor } = await store.pullRecords(null);

  await store.deleteOtherFiles(cursor, 'all');
  await store.deleteOtherFiles(cursor, 'all');

  expect(storage.files.size).toBe(0);
});

test('without an identity token the status is notSignedIn', async () => {
  const { store, storage } = await createStore();
  storage.isCloudAvailable.mockResolvedValue(false);

  expect(await store.getStatus()).toBe('notSignedIn');
});

test.each([
  ['ERR_DIRECTORY_NOT_FOUND', 'notSignedIn'],
  ['ERR_READ_ERROR', 'unreachable'],
])('a listing that gives %s fails as %s', async (code, failure) => {
  const { store, storage } = await createStore();
  storage.readdir.mockImplementation(() => rejectWithCode(code));

  await expect(store.pullRecords(null)).rejects.toMatchObject({ failure });
});

test('a write that gives ERR_WRITE_ERROR fails as storageFull', async () => {
  const { store, storage } = await createStore();
  const { cursor } = await store.pullRecords(null);
  storage.writeFile.mockImplementation(() => rejectWithCode('ERR_WRITE_ERROR'));

  await expect(store.pushRecords([], cursor)).rejects.toMatchObject({ failure: 'storageFull' });
});

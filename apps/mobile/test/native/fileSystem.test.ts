import { createAppDirectories, fileSystem } from '../../src/native/fileSystem';
import { disk, MODIFIED_AT, resetDisk } from './fakes/fakeFs';

jest.mock('react-native-fs', () => jest.requireActual<{ fakeFs: object }>('./fakes/fakeFs').fakeFs);

const audioPath = `${fileSystem.recordingsDirectory}/meal.m4a`;

beforeEach(resetDisk);

test.each(['recordingsDirectory', 'installationDirectory'] as const)(
  '%s is permanent and excluded from backups',
  async (name) => {
    await createAppDirectories();

    expect(fileSystem[name]).toMatch(/^\/documents\//);
    expect(disk.directories.get(fileSystem[name])).toEqual({ NSURLIsExcludedFromBackupKey: true });
  },
);

test('exports are in the cache, which the Android share sheet can read', () => {
  expect(fileSystem.exportsDirectory).toMatch(/^\/caches\//);
});

test('lists no files on the first launch', async () => {
  expect(await fileSystem.listFiles(fileSystem.recordingsDirectory)).toEqual([]);
});

test('lists files and omits directories', async () => {
  disk.files.set(audioPath, 'audio');
  disk.directories.set(`${fileSystem.recordingsDirectory}/nested`, {});

  expect(await fileSystem.listFiles(fileSystem.recordingsDirectory)).toEqual([
    { name: 'meal.m4a', modifiedAt: MODIFIED_AT },
  ]);
});

test('writes a file after the system has cleared the cache', async () => {
  const path = `${fileSystem.exportsDirectory}/reviews.csv`;
  await createAppDirectories();
  disk.directories.delete(fileSystem.exportsDirectory);

  await fileSystem.writeTextFile(path, 'Phở');

  expect(await fileSystem.readTextFile(path)).toBe('Phở');
});

test('reads a file as bytes', async () => {
  disk.files.set(audioPath, '\x00a\xff');

  expect([...(await fileSystem.readBinaryFile(audioPath))]).toEqual([0, 97, 255]);
});

test('deletes a file', async () => {
  disk.files.set(audioPath, 'audio');

  await fileSystem.deleteFile(audioPath);

  expect(await fileSystem.fileExists(audioPath)).toBe(false);
});

test('deleting a missing file resolves', async () => {
  await expect(fileSystem.deleteFile(audioPath)).resolves.toBeUndefined();
});

test('deleting rejects if the file remains', async () => {
  disk.files.set(audioPath, 'audio');
  disk.readOnlyPaths.add(audioPath);

  await expect(fileSystem.deleteFile(audioPath)).rejects.toThrow('Permission denied');
});

test('reports the free bytes', async () => {
  expect(await fileSystem.getFreeBytes()).toBe(2e9);
});

test('an upload part has the scheme and type that Android requires', async () => {
  disk.files.set(audioPath, 'audio');

  expect(await fileSystem.createAudioUploadPart(audioPath)).toEqual({
    uri: 'file:///documents/recordings/meal.m4a',
    name: 'recording.m4a',
    type: 'audio/mp4',
  });
});

test('an upload part for a missing file rejects', async () => {
  await expect(fileSystem.createAudioUploadPart(audioPath)).rejects.toThrow('does not exist');
});

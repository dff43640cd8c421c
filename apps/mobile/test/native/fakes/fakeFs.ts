import { dirname, basename } from 'node:path/posix';

export const MODIFIED_AT = new Date('2027-01-09T19:42:00Z');

export const disk = {
  files: new Map<string, string>(),
  directories: new Map<string, { NSURLIsExcludedFromBackupKey?: boolean }>(),
  readOnlyPaths: new Set<string>(),
};

export function resetDisk() {
  Object.values(disk).forEach((collection) => collection.clear());
}

export function pathExists(path: string) {
  return disk.files.has(path) || disk.directories.has(path);
}

/** Runs `operation` asynchronously, and rejects if `requiredPath` does not exist. */
async function runOnPath<Result>(requiredPath: string, operation: () => Result) {
  await Promise.resolve();
  if (!pathExists(requiredPath)) throw new Error('File does not exist');
  return operation();
}

/** Behaves like react-native-fs 2.20.0. */
export const fakeFs = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  exists: (path: string) => Promise.resolve(pathExists(path)),
  getFSInfo: () => Promise.resolve({ totalSpace: 64e9, freeSpace: 2e9 }),
  mkdir: (path: string, options = {}) => Promise.resolve(void disk.directories.set(path, options)),
  readDir: (directory: string) =>
    runOnPath(directory, () =>
      [...disk.files.keys(), ...disk.directories.keys()]
        .filter((path) => dirname(path) === directory)
        .map((path) => ({
          name: basename(path),
          mtime: MODIFIED_AT,
          isFile: () => disk.files.has(path),
        })),
    ),
  readFile: (path: string) => runOnPath(path, () => disk.files.get(path)),
  writeFile: (path: string, text: string) =>
    runOnPath(dirname(path), () => void disk.files.set(path, text)),
  unlink: (path: string) =>
    runOnPath(path, () => {
      if (disk.readOnlyPaths.has(path)) throw new Error('Permission denied');
      disk.files.delete(path);
    }),
};

import RNFS from 'react-native-fs';

import type { FileSystem } from '../services/types';

const recordingsDirectory = `${RNFS.DocumentDirectoryPath}/recordings`;
const installationDirectory = `${RNFS.DocumentDirectoryPath}/installation`;
// On Android, react-native-share can read the cache directory but not the document directory.
const exportsDirectory = `${RNFS.CachesDirectoryPath}/exports`;

/**
 * Runs before each operation that needs a directory, because the system can clear the cache while
 * the app runs. The backup flag is for iOS; Android's rules are in data_extraction_rules.xml.
 */
export async function createAppDirectories(): Promise<void> {
  await Promise.all(
    [recordingsDirectory, installationDirectory, exportsDirectory].map((directory) =>
      RNFS.mkdir(directory, { NSURLIsExcludedFromBackupKey: true }),
    ),
  );
}

export const fileSystem: FileSystem = {
  recordingsDirectory,
  installationDirectory,
  exportsDirectory,

  async listFiles(directory) {
    await createAppDirectories();
    const entries = await RNFS.readDir(directory);
    return entries
      .filter((entry) => entry.isFile())
      .map((entry) => ({ name: entry.name, modifiedAt: entry.mtime ?? new Date() }));
  },

  fileExists: (path) => RNFS.exists(path),

  readTextFile: (path) => RNFS.readFile(path, 'utf8'),

  async writeTextFile(path, text) {
    await createAppDirectories();
    await RNFS.writeFile(path, text, 'utf8');
  },

  async readBinaryFile(path) {
    // The `ascii` encoding yields one character for each byte, also above 127.
    const characters = await RNFS.readFile(path, 'ascii');
    return new Uint8Array(characters.length).map((_, index) => characters.charCodeAt(index));
  },

  async deleteFile(path) {
    try {
      await RNFS.unlink(path);
    } catch (error) {
      // unlink rejects for a missing file, and on Android that rejection has no error code.
      if (await RNFS.exists(path)) throw error;
    }
  },

  async getFreeBytes() {
    const { freeSpace } = await RNFS.getFSInfo();
    return freeSpace;
  },

  async createAudioUploadPart(path) {
    // The native uploader reports a missing file as a network error.
    if (!(await RNFS.exists(path))) throw new Error(`The audio file "${path}" does not exist.`);
    return { uri: `file://${path}`, name: 'recording.m4a', type: 'audio/mp4' };
  },
};

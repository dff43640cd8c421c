import type { FileEntry, FileSystem } from '../../src/services/types';

export class FakeFileSystem implements FileSystem {
  readonly recordingsDirectory = '/recordings';
  readonly installationDirectory = '/installation';
  readonly exportsDirectory = '/exports';
  readonly contents = new Map<string, { text: string; modifiedAt: Date }>();
  freeBytes = Number.MAX_SAFE_INTEGER;

  listFiles = (directory: string): Promise<FileEntry[]> =>
    Promise.resolve(
      [...this.contents]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, { modifiedAt }]) => ({ name: path.slice(directory.length + 1), modifiedAt })),
    );

  fileExists = (path: string) => Promise.resolve(this.contents.has(path));

  readTextFile = (path: string): Promise<string> => {
    const file = this.contents.get(path);
    return file ? Promise.resolve(file.text) : Promise.reject(new Error(`No file at ${path}`));
  };

  writeTextFile = (path: string, text: string): Promise<void> => {
    this.contents.set(path, { text, modifiedAt: new Date() });
    return Promise.resolve();
  };

  /** Each character of the stored text is one byte. */
  readBinaryFile = async (path: string) => Buffer.from(await this.readTextFile(path), 'latin1');

  deleteFile = (path: string): Promise<void> => {
    this.contents.delete(path);
    return Promise.resolve();
  };

  getFreeBytes = () => Promise.resolve(this.freeBytes);

  createAudioUploadPart = async (path: string) => new Blob([await this.readTextFile(path)]);
}

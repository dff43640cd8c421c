import type { FileEntry, FileSystem } from '../../src/services/types';

async function getDirectory(name: string) {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create: true });
}

/** Splits a path of the form `directory/name`. */
async function locateFile(path: string) {
  const [directoryName = '', name = ''] = path.split('/');
  return { directory: await getDirectory(directoryName), name };
}

export async function readFile(path: string): Promise<File> {
  const { directory, name } = await locateFile(path);
  return (await directory.getFileHandle(name)).getFile();
}

export async function writeFile(path: string, content: Blob | string): Promise<void> {
  const { directory, name } = await locateFile(path);
  const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
  await stream.write(content);
  await stream.close();
}

async function listFiles(directoryName: string): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  for await (const name of (await getDirectory(directoryName)).keys()) {
    const file = await readFile(`${directoryName}/${name}`);
    entries.push({ name, modifiedAt: new Date(file.lastModified) });
  }
  return entries;
}

function fileExists(path: string): Promise<boolean> {
  return readFile(path).then(
    () => true,
    () => false,
  );
}

async function deleteFile(path: string): Promise<void> {
  if (await fileExists(path)) {
    const { directory, name } = await locateFile(path);
    await directory.removeEntry(name);
  }
}

/** Stores files in the browser's origin private file system. */
export function createBrowserFiles(freeBytes: number): FileSystem {
  return {
    recordingsDirectory: 'recordings',
    installationDirectory: 'installation',
    exportsDirectory: 'exports',
    listFiles,
    fileExists,
    deleteFile,
    readTextFile: async (path) => (await readFile(path)).text(),
    writeTextFile: writeFile,
    readBinaryFile: async (path) => new Uint8Array(await (await readFile(path)).arrayBuffer()),
    getFreeBytes: () => Promise.resolve(freeBytes),
    // As on a phone, the part's name does not reveal the draft's id.
    createAudioUploadPart: async (path) =>
      new File([await readFile(path)], 'recording.m4a', { type: 'audio/mp4' }),
  };
}

import type { FileSystem } from '../services/types';

export function resolveRecordingPath(files: FileSystem, audioPath: string): string {
  return `${files.recordingsDirectory}/${audioPath}`;
}

export async function deleteRecordings(
  files: FileSystem,
  audioPaths: readonly string[],
): Promise<void> {
  await Promise.all(
    audioPaths.map((audioPath) => files.deleteFile(resolveRecordingPath(files, audioPath))),
  );
}

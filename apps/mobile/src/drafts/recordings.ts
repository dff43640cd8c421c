import {
  deleteDraft,
  getDraft,
  insertDraft,
  listAudioPaths,
  wasSavedAsReview,
  type NewDraft,
} from '../database/drafts';
import { deleteRecordings, resolveRecordingPath } from '../database/recordingFiles';
import type { Database } from '../database/schema';
import type { FileSystem } from '../services/types';

export interface RecordingStorage {
  database: Database;
  files: FileSystem;
}

// An MPEG-4 file is unplayable until the recorder stops, so its name tells whether it is complete.
const PARTIAL_SUFFIX = '.partial.m4a';
const COMPLETE_SUFFIX = '.m4a';

export function getPartialPath(files: FileSystem, draftId: string): string {
  return resolveRecordingPath(files, draftId + PARTIAL_SUFFIX);
}

/** Marks a stopped recording as complete and inserts its draft. It can be repeated after a failure. */
export async function storeRecording(
  { database, files }: RecordingStorage,
  draft: Omit<NewDraft, 'audioPath'>,
): Promise<void> {
  const audioPath = draft.id + COMPLETE_SUFFIX;
  const partialPath = getPartialPath(files, draft.id);
  if (await files.fileExists(partialPath)) {
    await files.moveFile(partialPath, resolveRecordingPath(files, audioPath));
  }
  await insertDraft(database, { ...draft, audioPath });
}

/** Deletes the audio before the row, because a file without a row would be recovered as a draft. */
export async function discardDraft(
  { database, files }: RecordingStorage,
  draftId: string,
): Promise<void> {
  const audioPath = (await getDraft(database, draftId))?.audioPath ?? draftId + COMPLETE_SUFFIX;
  await deleteRecordings(files, [audioPath, draftId + PARTIAL_SUFFIX]);
  await deleteDraft(database, draftId);
}

/**
 * Reconciles the recordings directory with the database after a kill. No recording may be running.
 * Resolves with the number of partial files, which are unplayable and are deleted.
 */
export async function recoverRecordings({ database, files }: RecordingStorage): Promise<number> {
  const referencedNames = new Set(await listAudioPaths(database));
  const unreferencedFiles = (await files.listFiles(files.recordingsDirectory)).filter(
    ({ name }) => name.endsWith(COMPLETE_SUFFIX) && !referencedNames.has(name),
  );

  let partialCount = 0;
  for (const { name, modifiedAt } of unreferencedFiles) {
    const id = name.slice(0, -COMPLETE_SUFFIX.length);
    if (name.endsWith(PARTIAL_SUFFIX)) {
      partialCount += 1;
      await deleteRecordings(files, [name]);
    } else if (await wasSavedAsReview(database, id)) {
      await deleteRecordings(files, [name]);
    } else {
      // The duration was lost with the row, and 0 stands for an unknown one.
      const createdAt = modifiedAt.toISOString();
      await insertDraft(database, { id, audioPath: name, durationSec: 0, createdAt });
    }
  }
  return partialCount;
}

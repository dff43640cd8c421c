import {
  deleteDraft,
  getDraft,
  insertDraft,
  listAudioPaths,
  wasSavedAsReview,
} from '../database/drafts';
import { deleteRecordings, resolveRecordingPath } from '../database/recordingFiles';
import type { Database } from '../database/schema';
import { deleteUnsavedInput } from '../database/unsavedInput';
import { MAX_RECORDING_SECONDS } from '../domain/duration';
import { buildInputKey } from '../domain/editorSession';
import { parseMp4DurationSec } from '../domain/mp4';
import type { FileSystem } from '../services/types';

export interface RecordingStorage {
  database: Database;
  files: FileSystem;
}

const AUDIO_EXTENSION = '.m4a';

export function buildAudioPath(draftId: string): string {
  return draftId + AUDIO_EXTENSION;
}

/** Resolves with null if the recorder did not finish the file, which is then unplayable. */
export async function readRecordingDurationSec(
  files: FileSystem,
  audioPath: string,
): Promise<number | null> {
  const bytes = await files.readBinaryFile(resolveRecordingPath(files, audioPath));
  const durationSec = parseMp4DurationSec(bytes);
  return durationSec === null ? null : Math.min(durationSec, MAX_RECORDING_SECONDS);
}

/** Deletes the audio before the row, because a file without a row would be recovered as a draft. */
export async function discardDraft(
  { database, files }: RecordingStorage,
  draftId: string,
): Promise<void> {
  // Without a row, the audio belongs to the review that the draft has become.
  const draft = await getDraft(database, draftId);
  await deleteRecordings(files, draft ? [draft.audioPath] : []);
  await deleteUnsavedInput(database, buildInputKey({ kind: 'draft', draftId }));
  await deleteDraft(database, draftId);
}

/**
 * Reconciles the recordings directory with the database after a kill. No recording may be running.
 * Resolves with the number of partial files, which are unplayable and are deleted.
 */
export async function recoverRecordings({ database, files }: RecordingStorage): Promise<number> {
  const referencedNames = new Set(await listAudioPaths(database));
  const unreferencedFiles = (await files.listFiles(files.recordingsDirectory)).filter(
    ({ name }) => name.endsWith(AUDIO_EXTENSION) && !referencedNames.has(name),
  );

  let partialCount = 0;
  for (const { name, modifiedAt } of unreferencedFiles) {
    const id = name.slice(0, -AUDIO_EXTENSION.length);
    if (await wasSavedAsReview(database, id)) {
      await deleteRecordings(files, [name]);
      continue;
    }
    const durationSec = await readRecordingDurationSec(files, name);
    if (durationSec === null) {
      partialCount += 1;
      await deleteRecordings(files, [name]);
    } else {
      const createdAt = modifiedAt.toISOString();
      await insertDraft(database, { id, audioPath: name, durationSec, createdAt });
    }
  }
  return partialCount;
}

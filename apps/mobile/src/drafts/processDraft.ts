import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import { updateDraft } from '../database/drafts';
import { resolveRecordingPath } from '../database/recordingFiles';
import { getRestaurant } from '../database/restaurantQueries';
import { getVocabulary } from '../database/vocabulary';
import { toCalendarDate } from '../domain/dates';
import { MAX_VOCABULARY_SIZE } from '../domain/limits';
import { parseStructuredReview } from '../domain/structuredReview';
import type { Draft } from '../domain/types';
import type { DraftFailure } from './failureRules';
import type { RecordingStorage } from './recordings';

export interface DraftDependencies extends RecordingStorage {
  apiClient: ApiClient;
}

export type DraftOutcome =
  | { kind: 'done' }
  /** The draft was saved as a review or deleted meanwhile. */
  | { kind: 'removed' }
  | DraftFailure;

/** The preset restaurant comes first, so that a large notebook's trimmed lists still hold it. */
async function getDraftVocabulary({ database }: RecordingStorage, { restaurantId }: Draft) {
  const { allNames, restaurantNames, dishNames } = await getVocabulary(database);
  const preset = restaurantId === null ? null : await getRestaurant(database, restaurantId);
  const addPreset = (names: string[]) =>
    preset ? [...new Set([preset.name, ...names])].slice(0, MAX_VOCABULARY_SIZE) : names;
  return { allNames: addPreset(allNames), restaurantNames: addPreset(restaurantNames), dishNames };
}

/** Runs the steps that `draft` still needs and stores each result. A failure is only returned. */
export async function processDraft(
  dependencies: DraftDependencies,
  draft: Draft,
  signal: AbortSignal,
  onDraftChanged: () => void,
): Promise<DraftOutcome> {
  const { database, files, apiClient } = dependencies;

  /** Resolves with whether the draft still exists. */
  async function storeChanges(changes: Partial<Draft>): Promise<boolean> {
    const updatedDraft = await updateDraft(database, draft.id, changes);
    onDraftChanged();
    return updatedDraft !== null;
  }

  try {
    const vocabulary = await getDraftVocabulary(dependencies, draft);

    let { transcript } = draft;
    if (transcript === null) {
      // React Native would report the upload of a missing file as a network error.
      const path = resolveRecordingPath(files, draft.audioPath);
      if (!(await files.fileExists(path))) return { kind: 'audioMissing' };
      if (!(await storeChanges({ status: 'transcribing' }))) return { kind: 'removed' };
      const audio = await files.createAudioUploadPart(path);
      transcript = (await apiClient.transcribeAudio(audio, vocabulary.allNames, signal)).text;
    }

    if (!(await storeChanges({ status: 'structuring', transcript }))) return { kind: 'removed' };
    const request = {
      transcript,
      knownRestaurants: vocabulary.restaurantNames,
      knownDishes: vocabulary.dishNames,
      recordingDate: toCalendarDate(draft.createdAt),
    };
    const structuredReview = parseStructuredReview(
      await apiClient.structureTranscript(request, signal),
    );
    const exists = await storeChanges({ status: 'done', structuredReview, errorCode: null });
    return { kind: exists ? 'done' : 'removed' };
  } catch (error) {
    return error instanceof ApiError ? error.failure : { kind: 'storage' };
  }
}

import { v4 as createUuid } from 'uuid';

import {
  buildBlankValues,
  buildDraftValues,
  buildInputKey,
  buildReviewValues,
  parseStoredInput,
  type EditorSession,
  type EditorTarget,
} from '../domain/editorSession';
import { getDraft } from './drafts';
import { findRestaurantMatches, getRestaurant } from './restaurantQueries';
import { getReview } from './reviewQueries';
import type { Database } from './schema';
import { listUnsavedInputs } from './unsavedInput';

type SessionSource = Omit<EditorSession, 'target' | 'restoredValues'>;

function buildTypedSource(initialValues: EditorSession['initialValues']): SessionSource {
  return { reviewId: createUuid(), initialValues, isModeKnown: false, voiceNote: null };
}

async function loadDraftSource(database: Database, draftId: string): Promise<SessionSource | null> {
  const draft = await getDraft(database, draftId);
  if (draft === null) {
    return null;
  }
  const { audioPath, transcript, durationSec, structuredReview, restaurantId } = draft;
  const restaurant =
    (restaurantId === null ? null : await getRestaurant(database, restaurantId)) ??
    (await findRestaurantMatches(database, structuredReview?.restaurantName ?? '')).exactMatch;
  const initialValues = buildDraftValues(draft, restaurant);
  const hasFilledForm = Boolean(
    structuredReview?.restaurantName ?? structuredReview?.rating ?? structuredReview?.dishes[0],
  );
  return {
    // The draft's id makes a repeated save update one review.
    reviewId: draftId,
    initialValues,
    isModeKnown: Boolean(structuredReview?.mode),
    voiceNote: { audioPath, transcript, durationSec, hasFilledForm },
  };
}

async function loadSavedSource(database: Database, id: string): Promise<SessionSource | null> {
  const review = await getReview(database, id);
  if (review === null) {
    return null;
  }
  const { restaurantName, source, transcript, audioPath, createdAt } = review;
  const durationSec = review.audioDurationSec ?? undefined;
  return {
    reviewId: id,
    editedReview: { restaurantName, source, transcript, createdAt },
    initialValues: buildReviewValues(review),
    isModeKnown: true,
    voiceNote:
      audioPath || transcript ? { audioPath, transcript, durationSec, hasFilledForm: false } : null,
  };
}

async function loadSource(database: Database, target: EditorTarget): Promise<SessionSource | null> {
  switch (target.kind) {
    case 'draft':
      return loadDraftSource(database, target.draftId);
    case 'saved':
      return loadSavedSource(database, target.reviewId);
    case 'new': {
      const { restaurantId } = target;
      const restaurant = restaurantId ? await getRestaurant(database, restaurantId) : null;
      return buildTypedSource(buildBlankValues(restaurant));
    }
  }
}

/** Resolves with null if the draft or review of `target` is gone and left no unsaved input. */
export async function loadEditorSession(
  database: Database,
  target: EditorTarget,
): Promise<EditorSession | null> {
  const source = await loadSource(database, target);
  const inputKey = buildInputKey(target);
  const storedInput = parseStoredInput(
    (await listUnsavedInputs(database)).find(({ key }) => key === inputKey)?.input,
  );
  if (storedInput === null) {
    if (source === null) {
      return null;
    }
    const { reviewId } = source;
    const sessionTarget = target.kind === 'new' ? { ...target, reviewId } : target;
    return { ...source, target: sessionTarget, restoredValues: null };
  }
  const { values, ...storedIdentity } = storedInput;
  return {
    ...(source ?? buildTypedSource(buildBlankValues(null))),
    ...storedIdentity,
    restoredValues: values,
    // The input can be from before the draft was structured.
    voiceNote: source?.voiceNote ? { ...source.voiceNote, hasFilledForm: false } : null,
    isModeKnown: true,
  };
}

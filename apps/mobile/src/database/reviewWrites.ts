import { v5 as deriveUuid } from 'uuid';

import { mergeDuplicateDishes } from '../domain/dishes';
import type { Review } from '../domain/types';
import { reviewSchema, type ReviewValues } from '../domain/validation';
import { replaceDishes } from './dishWrites';
import { deleteDraft } from './drafts';
import { insertRows } from './jsonRows';
import { resolveRestaurant } from './restaurantWrites';
import { getReview } from './reviewQueries';
import { runNotebookTransaction } from './runNotebookTransaction';
import type { Database } from './schema';
import { writeReviewTombstone } from './tombstones';
import { deleteUnsavedEdit, deleteUnsavedInput } from './unsavedInput';
import { buildNextVersion } from './versions';

export interface SaveReviewRequest {
  /** Chosen by the caller, so that repeating a save updates the review and adds no duplicate. */
  reviewId: string;
  values: ReviewValues;
  /** The draft whose audio and transcript the review takes over. The draft is removed. */
  draftId?: string;
  /** For an edit, the review as it was opened. It restores a review that was deleted since. */
  editedReview?: Pick<Review, 'restaurantName' | 'source' | 'transcript' | 'createdAt'>;
  /** The unsaved input to remove. */
  unsavedInputKey?: string;
}

function findReviewRow(transaction: Database, reviewId: string) {
  return transaction.selectFrom('review').selectAll().where('id', '=', reviewId).executeTakeFirst();
}

/** An edit whose row is purged gets another id, because sync keeps the old one as deleted. */
async function resolveReviewId(transaction: Database, request: SaveReviewRequest) {
  const isPurged = request.editedReview && !(await findReviewRow(transaction, request.reviewId));
  return isPurged ? deriveUuid(request.reviewId, deriveUuid.URL) : request.reviewId;
}

/** An edit that leaves the name alone follows a rename or a merge that sync has imported since. */
async function resolveRestaurantName(
  transaction: Database,
  { reviewId, editedReview }: SaveReviewRequest,
  enteredName: string,
): Promise<string> {
  const isUnchanged = enteredName === editedReview?.restaurantName;
  const review = isUnchanged ? await getReview(transaction, reviewId) : null;
  return review?.restaurantName ?? enteredName;
}

/** Validates and saves a review in one transaction. Rejects with a `ZodError` if it is invalid. */
export async function saveReview(
  database: Database,
  request: SaveReviewRequest,
): Promise<{ reviewId: string; restaurantId: string }> {
  const values = reviewSchema.parse(request.values);
  const { draftId, editedReview, unsavedInputKey } = request;
  return runNotebookTransaction(database, async (transaction) => {
    const reviewId = await resolveReviewId(transaction, request);
    const stored = await findReviewRow(transaction, reviewId);
    const draft = draftId === undefined ? null : await deleteDraft(transaction, draftId);
    const restaurantId = await resolveRestaurant(
      transaction,
      {
        name: await resolveRestaurantName(transaction, request, values.restaurantName),
        kind: values.restaurantKind ?? values.mode,
        area: values.restaurantArea,
      },
      values.mode,
    );
    const version = buildNextVersion(stored?.updatedAt);
    const original = stored ?? editedReview;
    const row = {
      id: reviewId,
      restaurantId,
      visitDate: values.visitDate,
      mode: values.mode,
      rating: values.rating,
      forWhom: values.forWhom || null,
      worked: values.worked || null,
      skip: values.skip || null,
      notes: values.notes || null,
      source: draft ? 'voice' : (original?.source ?? 'typed'),
      transcript: draft?.transcript ?? stored?.transcript ?? editedReview?.transcript ?? null,
      audioPath: draft?.audioPath ?? stored?.audioPath ?? null,
      audioDurationSec: draft?.durationSec ?? stored?.audioDurationSec ?? null,
      createdAt: original?.createdAt ?? version.updatedAt,
      deleted: 0 as const,
      ...version,
    };
    await insertRows(transaction, 'review', [row], ['id']);
    await replaceDishes(transaction, reviewId, mergeDuplicateDishes(values.dishes));
    if (unsavedInputKey !== undefined) {
      await deleteUnsavedInput(transaction, unsavedInputKey);
    }
    return { reviewId, restaurantId };
  });
}

/** Deletes the review, and returns the audio files that it held. */
export function deleteReview(database: Database, reviewId: string): Promise<string[]> {
  return runNotebookTransaction(database, async (transaction) => {
    const review = await findReviewRow(transaction, reviewId);
    if (!review || review.deleted) {
      return [];
    }
    await writeReviewTombstone(transaction, reviewId, buildNextVersion(review.updatedAt));
    await deleteUnsavedEdit(transaction, reviewId);
    return review.audioPath === null ? [] : [review.audioPath];
  });
}

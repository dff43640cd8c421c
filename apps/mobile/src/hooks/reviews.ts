import { useQueryClient } from '@tanstack/react-query';

import { deleteRecordings } from '../database/recordingFiles';
import { countReviews, getReview, listReviews, type ReviewFilter } from '../database/reviewQueries';
import { deleteReview, saveReview, type SaveReviewRequest } from '../database/reviewWrites';
import { useServices } from '../services/ServicesContext';
import { invalidateDrafts } from './drafts';
import { useNotebookList, useNotebookMutation, useNotebookQuery } from './notebook';

export type { ReviewFilter };

/** The matching reviews, newest first. */
export function useReviewList(filter: ReviewFilter) {
  return useNotebookList(['reviews', filter], (database, page) =>
    listReviews(database, filter, page),
  );
}

/** `data` is null if the review is deleted or `reviewId` is absent. */
export function useReview(reviewId: string | null | undefined) {
  return useNotebookQuery(['review', reviewId], async (database) =>
    reviewId ? getReview(database, reviewId) : null,
  );
}

export function useReviewCount() {
  return useNotebookQuery(['reviewCount'], countReviews);
}

export function useSaveReview() {
  const queryClient = useQueryClient();
  return useNotebookMutation('saveReview', async (database, request: SaveReviewRequest) => {
    const ids = await saveReview(database, request);
    await invalidateDrafts(queryClient);
    return ids;
  });
}

export function useDeleteReview() {
  const { files } = useServices();
  return useNotebookMutation('deleteReview', async (database, reviewId: string) =>
    deleteRecordings(files, await deleteReview(database, reviewId)),
  );
}

import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { getDraft, listDrafts } from '../database/drafts';
import { discardDraft } from '../drafts/recordings';
import { useServices } from '../services/ServicesContext';
import { useDatabase } from './DatabaseContext';
import { invalidateUnsavedInputs } from './unsavedInput';

const DRAFTS_KEY = ['drafts'] as const;

export function invalidateDrafts(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: DRAFTS_KEY });
}

/** The drafts, newest first. */
export function useDrafts() {
  const database = useDatabase();
  return useQuery({ queryKey: DRAFTS_KEY, queryFn: () => listDrafts(database) });
}

/** `data` is null if the draft was saved or deleted, or `draftId` is absent. */
export function useDraft(draftId: string | null | undefined) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...DRAFTS_KEY, draftId],
    queryFn: () => (draftId ? getDraft(database, draftId) : null),
    // A cached draft would show its old status for a moment when its screen opens again.
    gcTime: 0,
  });
}

/** Deletes a draft with its audio and its unsaved input. */
export function useDeleteDraft() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { files } = useServices();
  return useMutation({
    mutationFn: (draftId: string) => discardDraft({ database, files }, draftId),
    onSettled: () =>
      Promise.all([invalidateUnsavedInputs(queryClient), invalidateDrafts(queryClient)]),
  });
}

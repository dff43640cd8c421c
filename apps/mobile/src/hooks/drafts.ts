import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { deleteDraft, getDraft, listDrafts } from '../database/drafts';
import { deleteRecordings } from '../database/recordingFiles';
import { useServices } from '../services/ServicesContext';
import { useDatabase } from './DatabaseContext';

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
  });
}

/** Deletes a draft with its audio. */
export function useDeleteDraft() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { files } = useServices();
  return useMutation({
    mutationFn: async (draftId: string) => {
      const draft = await deleteDraft(database, draftId);
      await deleteRecordings(files, draft ? [draft.audioPath] : []);
    },
    onSettled: () => invalidateDrafts(queryClient),
  });
}

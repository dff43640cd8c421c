import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { clearAdvisorMessages, listAdvisorMessages } from '../database/advisor';
import { useDatabase } from './DatabaseContext';
import { NOTEBOOK_KEY, useNotebookQuery } from './notebook';

const MESSAGES_KEY = 'advisorMessages';

export function invalidateAdvisorMessages(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [...NOTEBOOK_KEY, MESSAGES_KEY] });
}

/** Oldest first. A notebook query, because each citation carries its restaurant's current state. */
export function useAdvisorMessages() {
  return useNotebookQuery([MESSAGES_KEY], listAdvisorMessages);
}

export function useClearAdvisorMessages() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => clearAdvisorMessages(database),
    onSuccess: () => invalidateAdvisorMessages(queryClient),
  });
}

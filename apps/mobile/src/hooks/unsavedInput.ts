import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { deleteUnsavedInput, listUnsavedInputs, writeUnsavedInput } from '../database/unsavedInput';
import { useDatabase } from './DatabaseContext';

const UNSAVED_INPUTS_KEY = ['unsavedInputs'] as const;

export function invalidateUnsavedInputs(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: UNSAVED_INPUTS_KEY });
}

/** The stored inputs, newest first. */
export function useUnsavedInputs() {
  const database = useDatabase();
  return useQuery({ queryKey: UNSAVED_INPUTS_KEY, queryFn: () => listUnsavedInputs(database) });
}

/** Stable functions and not mutations, so that storing input while typing renders nothing. */
export function useUnsavedInputWriter() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMemo(
    () => ({
      /** Mounted `useUnsavedInputs` hooks keep their data; the next mount reads it again. */
      async storeInput(key: string, input: unknown): Promise<void> {
        await writeUnsavedInput(database, key, input);
        await queryClient.invalidateQueries({ queryKey: UNSAVED_INPUTS_KEY, refetchType: 'none' });
      },
      async discardInput(key: string): Promise<void> {
        await deleteUnsavedInput(database, key);
        await invalidateUnsavedInputs(queryClient);
      },
    }),
    [database, queryClient],
  );
}

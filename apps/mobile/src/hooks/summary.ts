import {
  onlineManager,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ApiClient } from '../api/createApiClient';
import type { Database } from '../database/schema';
import { getSummarySnapshot, saveSummary } from '../database/summaries';
import { useApiClient } from './ApiClientContext';
import { useDatabase } from './DatabaseContext';
import { refetchRestaurant } from './restaurants';

/** The first run and one rerun. */
const MAX_RUN_COUNT = 2;

function buildMutationKey(restaurantId: string) {
  return ['summary', restaurantId];
}

/** Discards a result that a review change has outdated. After the last run it stays stale. */
async function generateSummary(database: Database, apiClient: ApiClient, restaurantId: string) {
  for (let runIndex = 0; runIndex < MAX_RUN_COUNT; runIndex += 1) {
    const snapshot = await getSummarySnapshot(database, restaurantId);
    if (snapshot === null) {
      return;
    }
    const { summary } = await apiClient.generateSummary({ context: snapshot.context.text });
    if (await saveSummary(database, snapshot, summary)) {
      return;
    }
  }
}

/** `status` is that of the restaurant's latest generation, whichever screen started it. */
export function useSummaryGeneration(restaurantId: string) {
  const database = useDatabase();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: buildMutationKey(restaurantId),
    mutationFn: () => generateSummary(database, apiClient, restaurantId),
    onSuccess: () => refetchRestaurant(queryClient, restaurantId),
  });
  const statuses = useMutationState({
    filters: { mutationKey: buildMutationKey(restaurantId) },
    select: (mutation) => mutation.state.status,
  });

  /** Does nothing while offline, or while this restaurant's summary is being generated. */
  const startGeneration = useCallback(() => {
    const runningCount = queryClient.isMutating({ mutationKey: buildMutationKey(restaurantId) });
    if (runningCount === 0 && onlineManager.isOnline()) {
      mutate();
    }
  }, [mutate, queryClient, restaurantId]);

  return { status: statuses.at(-1) ?? 'idle', startGeneration };
}

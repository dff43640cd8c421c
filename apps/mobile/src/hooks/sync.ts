import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/store';
import { getSyncState } from '../sync/syncState';
import type { SyncStatus } from '../sync/SyncStatus';
import type { CloudProvider } from '../sync/SyncStore';
import { useDatabase } from './DatabaseContext';
import { useSettings, useSettingsMutation } from './settings';
import { SYNC_STATE_KEY, useSyncScheduler } from './SyncProvider';

export function useCloudProvider(): CloudProvider {
  return useServices().syncStore.provider;
}

/** Follows the toggle at once, although a run that it starts or stops reports later. */
export function useSyncStatus(): SyncStatus {
  const isEnabled = useSettings().data?.syncEnabled;
  const status = useAppSelector((state) => state.sync.status);
  if (!isEnabled) return { state: 'off' };
  return status.state === 'off' ? { state: 'syncing' } : status;
}

/** `mutate(true)` shows the cloud's sign-in and consent prompts, also when sync is already on. */
export function useSetSyncEnabled() {
  const scheduler = useSyncScheduler();
  return useSettingsMutation(
    (isEnabled: boolean) => scheduler.setEnabled(isEnabled),
    (syncEnabled) => ({ syncEnabled }),
  );
}

export function useRequestSync(): () => void {
  const scheduler = useSyncScheduler();
  return () => scheduler.requestSync();
}

/** Whether a "Delete all data" has yet to reach the cloud. */
export function useIsDeleteAllPending(): boolean {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey: SYNC_STATE_KEY,
    queryFn: async () => (await getSyncState(database)).deleteAllAt !== null,
  });
  return data ?? false;
}

export function useDeleteAllData() {
  const scheduler = useSyncScheduler();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => scheduler.deleteAllData(),
    onSettled: () => {
      queryClient.removeQueries({ type: 'inactive' });
      return queryClient.invalidateQueries();
    },
  });
}

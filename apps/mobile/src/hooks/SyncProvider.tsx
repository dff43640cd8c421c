import { matchMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { createRequiredContext } from '../services/createRequiredContext';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/store';
import { setSyncStatus } from '../store/syncSlice';
import { SyncScheduler } from '../sync/SyncScheduler';
import { useDatabase } from './DatabaseContext';
import { invalidateNotebook, NOTEBOOK_KEY } from './notebook';
import { SETTINGS_KEY } from './settings';

export const SYNC_STATE_KEY = ['syncState'] as const;

export const [SyncSchedulerContext, useSyncScheduler] =
  createRequiredContext<SyncScheduler>('SyncSchedulerContext');

/** Runs sync while the app is mounted, and refreshes the open screens when records arrive. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const database = useDatabase();
  const { syncStore, files } = useServices();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();

  const [scheduler] = useState(
    () =>
      new SyncScheduler(
        { database, store: syncStore, files },
        {
          onStatusChanged: (status) => dispatch(setSyncStatus(status)),
          onRunFinished: (hasChangedRecords) => {
            if (hasChangedRecords) void invalidateNotebook(queryClient);
            void queryClient.invalidateQueries({ queryKey: SETTINGS_KEY });
            void queryClient.invalidateQueries({ queryKey: SYNC_STATE_KEY });
          },
        },
      ),
  );

  useEffect(() => scheduler.start(), [scheduler]);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        const hasSucceeded = event.type === 'updated' && event.action.type === 'success';
        if (hasSucceeded && matchMutation({ mutationKey: NOTEBOOK_KEY }, event.mutation)) {
          scheduler.notifyLocalWrite();
        }
      }),
    [queryClient, scheduler],
  );

  return <SyncSchedulerContext value={scheduler}>{children}</SyncSchedulerContext>;
}

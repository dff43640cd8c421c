import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { DraftQueue } from '../drafts/DraftQueue';
import { createRequiredContext } from '../services/createRequiredContext';
import { useServices } from '../services/ServicesContext';
import { useApiClient } from './ApiClientContext';
import { useDatabase } from './DatabaseContext';
import { invalidateDrafts, useDrafts } from './drafts';

export const [DraftQueueContext, useDraftQueue] =
  createRequiredContext<DraftQueue>('DraftQueueContext');

/** Recovers and processes drafts while the app is mounted. */
export function DraftQueueProvider({ children }: { children: ReactNode }) {
  const database = useDatabase();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { files, dialogs } = useServices();

  const [queue] = useState(
    () =>
      new DraftQueue(
        { database, files, apiClient },
        {
          onDraftsChanged: () => void invalidateDrafts(queryClient),
          onPartialRecordingDeleted: () =>
            void dialogs.showMessage(
              'A recording was cut off',
              'Aftertaste closed while you were recording, so that note couldn’t be kept. Record it again while you remember the meal.',
            ),
        },
      ),
  );

  useEffect(() => queue.start(), [queue]);

  // Saving a review, deleting a draft and Delete all data each refresh this list.
  const drafts = useDrafts().data;
  useEffect(() => void queue.cancelObsoleteRequest(), [queue, drafts]);

  return <DraftQueueContext value={queue}>{children}</DraftQueueContext>;
}

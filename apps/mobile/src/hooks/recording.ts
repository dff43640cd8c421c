import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { RecordingSession, type RecordingState } from '../drafts/RecordingSession';
import { useServices } from '../services/ServicesContext';
import { useDatabase } from './DatabaseContext';
import { useDraftQueue } from './DraftQueueProvider';
import { invalidateDrafts } from './drafts';

/** Records from mount. Only a change of phase renders; progress is read from `session.monitor`. */
export function useRecordingSession(restaurantId: string | undefined) {
  const services = useServices();
  const database = useDatabase();
  const queue = useDraftQueue();
  const queryClient = useQueryClient();
  const [state, setState] = useState<RecordingState>({ phase: 'starting' });

  const [session] = useState(
    () =>
      new RecordingSession({
        ...services,
        database,
        restaurantId: restaurantId ?? null,
        ensureRecovered: () => queue.ensureRecovered(),
        onStateChanged(nextState) {
          setState(nextState);
          if (nextState.phase === 'stored' || nextState.phase === 'discarded') {
            void invalidateDrafts(queryClient);
            queue.requestRun();
          }
        },
      }),
  );

  useEffect(() => session.open(), [session]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void session.recheckPermission();
    });
    return () => subscription.remove();
  }, [session]);

  return { session, state };
}

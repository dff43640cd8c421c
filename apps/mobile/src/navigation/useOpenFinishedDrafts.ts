import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { isInterruptionGuarded } from '../components/interruptionGuard';
import { useDraftQueue } from '../hooks/DraftQueueProvider';
import type { StackRoutes } from './routes';

/** Screens on which the user is in the middle of a task. Processing opens its own draft. */
const BUSY_ROUTES: readonly string[] = [
  'Onboarding',
  'Record',
  'Processing',
  'ReviewEditor',
  'RestaurantEditor',
  'DeleteAllData',
] satisfies (keyof StackRoutes)[];

/** Opens the Editor when a draft finishes, unless the user is recording, editing or typing. */
export function useOpenFinishedDrafts(navigation: NavigationContainerRef<StackRoutes>): void {
  const queue = useDraftQueue();
  useEffect(
    () =>
      queue.subscribeToFinishedDrafts((draftId) => {
        const route = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
        if (route && !BUSY_ROUTES.includes(route.name) && !isInterruptionGuarded()) {
          navigation.navigate('ReviewEditor', { kind: 'draft', draftId });
        }
      }),
    [navigation, queue],
  );
}

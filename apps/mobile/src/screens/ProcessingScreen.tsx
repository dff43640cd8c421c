import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { QueryFallback } from '../components/QueryFallback';
import { ScreenLayout } from '../components/ScreenLayout';
import { useDraft } from '../hooks/drafts';
import type { StackScreenProps } from '../navigation/routes';
import { ProcessingBar } from './Processing/ProcessingBar';
import { ProcessingView } from './Processing/ProcessingView';

/** Long enough to see the transcript arrive and the last step tick. */
const OPEN_EDITOR_DELAY_MS = 600;

export function ProcessingScreen({ navigation, route }: StackScreenProps<'Processing'>) {
  const { draftId, stopReason } = route.params;
  const draftQuery = useDraft(draftId);
  const draft = draftQuery.data;
  const isDone = draft?.status === 'done';
  const isRemoved = draft === null;

  const openEditor = useCallback(
    () => navigation.replace('ReviewEditor', { kind: 'draft', draftId }),
    [draftId, navigation],
  );

  useFocusEffect(
    useCallback(() => {
      if (isRemoved) navigation.goBack();
      if (!isDone) return;
      const timer = setTimeout(openEditor, OPEN_EDITOR_DELAY_MS);
      return () => clearTimeout(timer);
    }, [isDone, isRemoved, navigation, openEditor]),
  );

  if (!draft) {
    return (
      <ScreenLayout header={<ProcessingBar />}>
        {draftQuery.isError && <QueryFallback query={draftQuery} />}
      </ScreenLayout>
    );
  }
  return (
    <ProcessingView
      draft={draft}
      stopReason={stopReason}
      onTypeManually={openEditor}
      onRecordAgain={() =>
        navigation.replace('Record', { restaurantId: draft.restaurantId ?? undefined })
      }
    />
  );
}

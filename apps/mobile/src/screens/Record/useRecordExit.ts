import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { RecordingSession, RecordingState } from '../../drafts/RecordingSession';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';

/** Moves on when the recording is stored, and asks before Cancel or Back discards it. */
export function useRecordExit(
  navigation: StackScreenProps<'Record'>['navigation'],
  session: RecordingSession,
  state: RecordingState,
): void {
  const { dialogs } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDiscard() {
    setIsConfirming(true);
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this recording?',
      message: 'What you’ve said so far will be deleted.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep recording',
      isDestructive: true,
    });
    if (isConfirmed) await session.discardRecording();
    setIsConfirming(false);
  }

  usePreventRemove(state.phase === 'recording' || state.phase === 'stopping', () => {
    if (!isConfirming) void confirmDiscard();
  });

  // The recording can stop by itself behind the dialog. The answer then decides where to go.
  useEffect(() => {
    if (isConfirming) return;
    if (state.phase === 'discarded') {
      navigation.goBack();
    } else if (state.phase === 'stored') {
      navigation.replace('Processing', { draftId: state.draftId, stopReason: state.stopReason });
    }
  }, [isConfirming, navigation, state]);
}

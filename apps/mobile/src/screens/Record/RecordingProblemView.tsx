import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StateView } from '../../components/StateView';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { RecordingProblem, RecordingSession } from '../../drafts/RecordingSession';
import { useServices } from '../../services/ServicesContext';

const problemStates: Record<RecordingProblem, ComponentProps<typeof StateView>> = {
  permissionDenied: {
    icon: 'microphoneOff',
    title: 'The microphone is off',
    message:
      'Aftertaste needs it to hear your review, and only listens while you record. Allow it in Settings, or type this one.',
  },
  diskFull: {
    icon: 'warning',
    tone: 'neutral',
    title: 'Your phone is full',
    message: 'There’s no room for a recording. Free up a little space, or type this one.',
  },
  startFailed: {
    icon: 'microphoneOff',
    tone: 'neutral',
    title: 'Recording didn’t start',
    message: 'A call or another app may be using the microphone.',
  },
  tooShort: {
    icon: 'clock',
    title: 'That was too short',
    message: 'The recording was interrupted before you could say anything.',
  },
  stopFailed: {
    icon: 'warning',
    tone: 'error',
    title: 'That recording didn’t save',
    message: 'Your phone couldn’t finish it. Check that it has some free space, then record again.',
  },
  storeFailed: {
    icon: 'warning',
    tone: 'neutral',
    title: 'Not in your drafts yet',
    message: 'Your recording is still here. Free up a little space on your phone, then try again.',
  },
};

interface RecordingProblemViewProps {
  header: ReactNode;
  problem: RecordingProblem;
  session: RecordingSession;
  onTypeInstead: () => void;
}

export function RecordingProblemView({
  header,
  problem,
  session,
  onTypeInstead,
}: RecordingProblemViewProps) {
  const { microphonePermission } = useServices();
  useAnnouncement(problemStates[problem].title);

  const retry = () =>
    void (problem === 'storeFailed' ? session.retryStoring() : session.startRecording());

  return (
    <ScreenLayout
      header={header}
      footer={
        <>
          {problem === 'permissionDenied' ? (
            <Button
              label="Open Settings"
              onPress={() => void microphonePermission.openSettings()}
            />
          ) : (
            <Button label="Try again" icon="retry" onPress={retry} />
          )}
          <Button label="Type instead" variant="tinted" onPress={onTypeInstead} />
        </>
      }
    >
      <StateView {...problemStates[problem]} />
    </ScreenLayout>
  );
}

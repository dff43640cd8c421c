import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatCount } from '../../components/labels';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatDuration, MAX_RECORDING_SECONDS } from '../../domain/duration';
import type { RecordingMonitor } from '../../drafts/RecordingMonitor';

const LIMIT_WARNING_SECONDS = 30;
const EARLY_STOP_HINT_SECONDS = 3;

interface RecordingTimerProps {
  monitor: RecordingMonitor;
  /** Whether Stop was tapped before there was a second of audio. */
  wasStopEarly: boolean;
}

/** The elapsed time with a line of advice. It renders once a second. */
export function RecordingTimer({ monitor, wasStopEarly }: RecordingTimerProps) {
  const elapsedSeconds = useSyncExternalStore(monitor.subscribe, () => monitor.getElapsedSeconds());
  const isSilent = useSyncExternalStore(monitor.subscribe, () => monitor.isSilent());
  const remainingSeconds = MAX_RECORDING_SECONDS - elapsedSeconds;
  const isNearLimit = remainingSeconds <= LIMIT_WARNING_SECONDS;
  useAnnouncement(isNearLimit ? `${LIMIT_WARNING_SECONDS} seconds left` : null);

  function getWarning(): string | null {
    if (isNearLimit) return `${formatCount(remainingSeconds, 'second')} left`;
    if (isSilent) return 'Can’t hear you. Is the microphone covered?';
    if (wasStopEarly && elapsedSeconds < EARLY_STOP_HINT_SECONDS) {
      return 'Too short so far. Say a little, then tap Stop.';
    }
    return null;
  }

  const warning = getWarning();
  return (
    <View>
      <AppText
        role="timer"
        preset="timer"
        color={isNearLimit ? 'neutralText' : 'text'}
        isCentered
        style={styles.time}
      >
        {formatDuration(elapsedSeconds)}
      </AppText>
      <AppText
        preset={warning ? 'captionStrong' : 'caption'}
        color={warning ? 'neutralText' : 'textSecondary'}
        isCentered
      >
        {warning ?? 'Up to 5 minutes'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});

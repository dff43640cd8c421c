import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../domain/duration';
import { usePlayback } from '../hooks/playback';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SeekBar } from './SeekBar';

interface AudioPlayerProps {
  /** A file name in the recordings directory. A recycled list row needs it as `key` too. */
  audioPath: string;
  /** Shown before playback starts. Absent or 0 when it is not known. */
  durationSec?: number;
}

/** Plays a voice note, and stops when its screen loses focus. It has no background of its own. */
export function AudioPlayer({ audioPath, durationSec = 0 }: AudioPlayerProps) {
  const playback = usePlayback(audioPath, durationSec * 1000);
  const { status, positionMs, durationMs, stopPlayback } = playback;
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  if (playback.isFileMissing) {
    return (
      <View style={styles.row}>
        <Icon name="microphoneOff" color="iconMuted" />
        <AppText preset="caption" color="textSecondary" style={styles.message}>
          This recording is no longer on this phone.
        </AppText>
      </View>
    );
  }

  const isPlaying = status === 'playing';
  const shownSeconds =
    isPlaying || positionMs > 0 ? positionMs / 1000 : Math.round(durationMs / 1000);
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause recording' : 'Play recording'}
          onPress={playback.togglePlayback}
          color="onPrimary"
          fill="primary"
          isRound
        />
        <SeekBar positionMs={positionMs} durationMs={durationMs} onSeek={playback.seekPlayback} />
        <AppText preset="captionStrong" color="textSecondary" style={styles.time}>
          {formatDuration(shownSeconds)}
        </AppText>
      </View>
      {status === 'failed' && <FieldError message="This recording wouldn’t play. Try again." />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});

import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableArea } from '../../components/PressableArea';
import type { RecordingState } from '../../drafts/RecordingSession';
import { createThemedStyles, radii, spacing } from '../../theme';

const BUTTON_SIZE = 88;
const HALO_SCALE = 1.36;
const PULSE_DURATION_MS = 900;

interface RecordButtonProps {
  phase: RecordingState['phase'];
  onRecord: () => void;
  onStop: () => void;
}

/** Stop, with a pulsing halo while recording. It is Record only in the phase `idle`. */
export function RecordButton({ phase, onRecord, onStop }: RecordButtonProps) {
  const styles = useStyles();
  const isIdle = phase === 'idle';
  const isRecording = phase === 'recording';
  const label = isIdle ? 'Record' : 'Stop';
  const haloScale = useSharedValue(1);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: haloScale.get() }] }));

  useEffect(() => {
    haloScale.set(isRecording ? 1.2 : 1);
    if (isRecording) {
      haloScale.set(withRepeat(withTiming(HALO_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
    }
  }, [haloScale, isRecording]);

  return (
    <PressableArea
      label={label}
      onPress={isIdle ? onRecord : onStop}
      disabled={!isIdle && !isRecording}
      style={styles.area}
    >
      <View style={styles.frame}>
        <Animated.View style={[styles.disc, styles.halo, haloStyle]} />
        <View style={styles.disc}>
          {isIdle ? (
            <Icon name="microphone" size={30} color="onDanger" maxScale={1} />
          ) : (
            <View style={styles.stopSquare} />
          )}
        </View>
      </View>
      <AppText preset="button">{label}</AppText>
    </PressableArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { alignSelf: 'center', alignItems: 'center', gap: spacing.xs },
  frame: {
    width: BUTTON_SIZE * HALO_SCALE,
    height: BUTTON_SIZE * HALO_SCALE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  halo: { position: 'absolute', opacity: 0.25 },
  stopSquare: { width: 28, height: 28, borderRadius: 6, backgroundColor: colors.onDanger },
}));

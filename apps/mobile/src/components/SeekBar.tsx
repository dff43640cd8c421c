import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { formatDuration } from '../domain/duration';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../theme';

const THUMB_SIZE = 12;
const ACCESSIBILITY_STEP_MS = 5000;

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

/** A progress track that can be tapped or dragged. `onSeek` runs when the finger lifts. */
export function SeekBar({ positionMs, durationMs, onSeek }: SeekBarProps) {
  const styles = useStyles();
  const frame = useRef({ left: 0, width: 1 });
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const fraction = dragFraction ?? (durationMs > 0 ? Math.min(positionMs / durationMs, 1) : 0);

  // `locationX` changes its origin once the finger leaves the view, so `pageX` is used.
  function getTouchFraction({ nativeEvent }: GestureResponderEvent): number {
    const { left, width } = frame.current;
    return Math.min(Math.max((nativeEvent.pageX - left) / width, 0), 1);
  }

  return (
    <View
      accessible
      // iOS maps no trait to `role="slider"`, so VoiceOver could not adjust the position.
      accessibilityRole="adjustable"
      aria-label="Position in the recording"
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.floor(positionMs / 1000)}
      aria-valuetext={formatDuration(positionMs / 1000)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(
          positionMs + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS,
        )
      }
      onLayout={({ nativeEvent }) => (frame.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => durationMs > 0}
      onResponderGrant={(event) => {
        frame.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        setDragFraction(getTouchFraction(event));
        // On Android, `true` keeps the enclosing ScrollView from taking over the drag.
        return true;
      }}
      onResponderMove={(event) => setDragFraction(getTouchFraction(event))}
      onResponderRelease={(event) => {
        setDragFraction(null);
        onSeek(Math.round(getTouchFraction(event) * durationMs));
      }}
      onResponderTerminate={() => setDragFraction(null)}
      style={styles.touchArea}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { flex: fraction }]} />
        <View style={styles.thumb} />
        <View style={{ flex: 1 - fraction }} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.starEmpty,
    pointerEvents: 'none',
  },
  fill: { height: 4, marginRight: -2, borderRadius: radii.pill, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

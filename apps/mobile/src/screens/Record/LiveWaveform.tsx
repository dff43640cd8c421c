import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { RecordingMonitor } from '../../drafts/RecordingMonitor';
import { useColors } from '../../theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const BAR_WIDTH = 4;
const BAR_PITCH = 8;
/** Enough bars for the widest phone. */
const BAR_COUNT = 60;
const SAMPLE_INTERVAL_MS = 100;

/** Draws the input level as scrolling bars. Progress reaches it through shared values only. */
export function LiveWaveform({ monitor }: { monitor: RecordingMonitor }) {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const samples = useSharedValue({ totalCount: 0, newestFirst: [] as number[] });
  // Follows `totalCount` smoothly, and in steps under Reduce Motion.
  const scrollPosition = useSharedValue(0);

  useEffect(() => {
    let totalCount = 0;
    let newestFirst: number[] = [];
    return monitor.subscribe(() => {
      totalCount += 1;
      newestFirst = [monitor.progress.level, ...newestFirst].slice(0, BAR_COUNT);
      samples.set({ totalCount, newestFirst });
      scrollPosition.set(
        withTiming(totalCount, { duration: SAMPLE_INTERVAL_MS, easing: Easing.linear }),
      );
    });
  }, [monitor, samples, scrollPosition]);

  const animatedProps = useAnimatedProps(() => {
    const { totalCount, newestFirst } = samples.get();
    const newestX = width - BAR_WIDTH - BAR_PITCH + (totalCount - scrollPosition.get()) * BAR_PITCH;
    let d = '';
    for (let index = 0; index < BAR_COUNT; index += 1) {
      // Squaring keeps a room's background noise low beside speech.
      const barHeight = 1 + (newestFirst[index] ?? 0) ** 2 * (height - BAR_WIDTH - 1);
      d += `M${(newestX - index * BAR_PITCH).toFixed(1)} ${((height - barHeight) / 2).toFixed(1)}v${barHeight.toFixed(1)}`;
    }
    return { d };
  });

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.frame}
    >
      <Svg width={width} height={height} style={styles.drawing}>
        <Defs>
          <LinearGradient id="fade" gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={width} y2={0}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.1} />
            <Stop offset={1} stopColor={colors.primary} />
          </LinearGradient>
        </Defs>
        <AnimatedPath
          animatedProps={animatedProps}
          stroke="url(#fade)"
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 6, minHeight: 48, maxHeight: 150 },
  drawing: { position: 'absolute', top: 0, left: 0 },
});

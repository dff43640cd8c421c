import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, radii, textPresets } from '../theme';

const LINE_WIDTHS = ['100%', '92%', '97%'] as const;
const LAST_LINE_WIDTH = '58%';
const MIN_OPACITY = 0.45;
const PULSE_DURATION_MS = 800;

/** Pulsing placeholders, on an AI panel, with the height of `lineCount` lines of body text. */
export function SkeletonParagraph({ label, lineCount }: { label: string; lineCount: number }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { style, maxScale } = textPresets.body;
  const lineHeight = style.lineHeight * Math.min(fontScale, maxScale);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={label}>
      <Animated.View style={pulseStyle}>
        {Array.from({ length: lineCount }, (_, index) => {
          const isLast = index === lineCount - 1;
          const width = isLast ? LAST_LINE_WIDTH : LINE_WIDTHS[index % LINE_WIDTHS.length];
          return (
            <View key={index} style={[styles.line, { width, height: lineHeight }]}>
              <View style={styles.bar} />
            </View>
          );
        })}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { justifyContent: 'center' },
  bar: { height: '55%', borderRadius: radii.pill, backgroundColor: colors.aiTitle, opacity: 0.22 },
}));

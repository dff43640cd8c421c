import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  ZoomIn,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icons';
import { radii, tones, useColors, type Tone } from '../../theme';
import type { StepState } from './describeProgress';

export const STEP_INDICATOR_SIZE = 44;

const appearances: Record<StepState, { tone: Tone; icon: IconName | null }> = {
  upcoming: { tone: 'muted', icon: 'ai' },
  active: { tone: 'primary', icon: null },
  waiting: { tone: 'neutral', icon: 'clock' },
  failed: { tone: 'error', icon: 'warning' },
  done: { tone: 'liked', icon: 'check' },
};

function StepSpinner() {
  const colors = useColors();
  const degrees = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  useEffect(
    () => degrees.set(withRepeat(withTiming(360, { duration: 900, easing: Easing.linear }), -1)),
    [degrees],
  );
  return (
    <Animated.View style={style}>
      <Svg width={22} height={22}>
        <Circle
          cx={11}
          cy={11}
          r={9}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={[42, 15]}
        />
      </Svg>
    </Animated.View>
  );
}

export function StepIndicator({ state }: { state: StepState }) {
  const colors = useColors();
  const { tone, icon } = appearances[state];
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors[tones[tone].fill] }]}>
      {icon === null ? (
        <StepSpinner />
      ) : (
        <Animated.View key={state} entering={ZoomIn.duration(200)}>
          <Icon name={icon} size={17} color={tones[tone].text} maxScale={1} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: STEP_INDICATOR_SIZE,
    height: STEP_INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme';

export interface PressableAreaProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. It starts with the visible text, if there is any. */
  label: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: labelled, at least 44 pt square, and dimmed while pressed. */
export function PressableArea({ label, role = 'button', style, ...props }: PressableAreaProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.area,
        style,
        pressed && styles.pressed,
        props.disabled === true && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  area: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

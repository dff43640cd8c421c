import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, textPresets, useColors, useThemeScheme } from '../theme';
import { useInterruptionGuard } from './interruptionGuard';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

// A line height misaligns the text of a single-line input on iOS, so inputs take none.
const { fontFamily, fontSize } = textPresets.body.style;

/** A themed input without a frame or a visible label. */
export function AppTextInput({ label, style, onFocus, onBlur, ...inputProps }: AppTextInputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useInterruptionGuard(isFocused);
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={useThemeScheme()}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={textPresets.body.maxScale}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, padding: 0 },
});

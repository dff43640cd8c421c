import type { Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { textPresets, useColors, type ColorName, type TextPreset } from '../theme';

export interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
  isCentered?: boolean;
  ref?: Ref<Text>;
}

export function AppText({
  preset = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const { style: presetStyle, maxScale } = textPresets[preset];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[presetStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}

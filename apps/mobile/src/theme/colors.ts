export const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F5F7',
  /** A sheet, or a control that sits on `surface`. */
  elevated: '#FFFFFF',
  sheet: '#FFFFFF',
  sheetOutline: 'transparent',
  border: '#E0E0E0',
  text: '#000000',
  textSecondary: '#666666',
  /** Icons and control outlines that need 3:1 contrast but are not text. */
  iconMuted: '#86868B',
  primary: '#0068DB',
  primaryTint: '#E8F1FD',
  onPrimary: '#FFFFFF',
  aiFill: '#F5F5FF',
  aiBorder: '#E0E0FF',
  aiTitle: '#4F46E5',
  likedFill: '#DDF1DE',
  likedText: '#1B5E20',
  likedBar: '#4CAF50',
  neutralFill: '#FFECCF',
  neutralText: '#8A3B00',
  neutralBar: '#FF9800',
  dislikedFill: '#FFE0E3',
  dislikedText: '#B71C1C',
  dislikedBar: '#F44336',
  errorFill: '#FFE0E3',
  errorText: '#B71C1C',
  /** The Stop button and destructive swipe actions. */
  danger: '#D92D2A',
  onDanger: '#FFFFFF',
  star: '#F5A800',
  starEmpty: '#D6D6DA',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(20, 20, 60, 0.12)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

export const darkColors: Colors = {
  ...lightColors,
  background: '#000000',
  surface: '#1C1C1E',
  elevated: '#3A3A3C',
  sheet: '#111113',
  sheetOutline: '#38383A',
  border: '#38383A',
  text: '#FFFFFF',
  textSecondary: '#ABABAB',
  iconMuted: '#8E8E93',
  primary: '#4DA3FF',
  primaryTint: '#10263F',
  onPrimary: '#00142B',
  aiFill: '#1A1A2E',
  aiBorder: '#2D2D44',
  aiTitle: '#A5B4FC',
  likedFill: '#1C3A1E',
  likedText: '#A5D6A7',
  neutralFill: '#43341C',
  neutralText: '#FFCC80',
  dislikedFill: '#452022',
  dislikedText: '#EF9A9A',
  errorFill: '#452022',
  errorText: '#EF9A9A',
  star: '#FFC107',
  starEmpty: '#48484A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export interface ColorPair {
  fill: ColorName;
  text: ColorName;
}

/** Fill and text pairs for chips, badges and banners. Each has a contrast of at least 4.5:1. */
export const tones = {
  primary: { fill: 'primaryTint', text: 'primary' },
  muted: { fill: 'surface', text: 'textSecondary' },
  ai: { fill: 'aiFill', text: 'aiTitle' },
  liked: { fill: 'likedFill', text: 'likedText' },
  neutral: { fill: 'neutralFill', text: 'neutralText' },
  disliked: { fill: 'dislikedFill', text: 'dislikedText' },
  error: { fill: 'errorFill', text: 'errorText' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

/** The fill and the letter colour of a monogram tile, in nine hues. */
export const monogramShades = [
  { light: { fill: '#D8F3F8', text: '#0E4A5A' }, dark: { fill: '#10353F', text: '#8EDDF0' } },
  { light: { fill: '#FFF1C7', text: '#5F4300' }, dark: { fill: '#3A3110', text: '#F7DB78' } },
  { light: { fill: '#FBE2FA', text: '#70196F' }, dark: { fill: '#3E1B3F', text: '#F2AEF0' } },
  { light: { fill: '#E0EAFF', text: '#1E3A8A' }, dark: { fill: '#1B2A52', text: '#A9C2FF' } },
  { light: { fill: '#FFE8D9', text: '#7C2D12' }, dark: { fill: '#432514', text: '#FFB98F' } },
  { light: { fill: '#EBE4FF', text: '#44238A' }, dark: { fill: '#2E2252', text: '#C9B6FF' } },
  { light: { fill: '#FFE1EC', text: '#7A1A3F' }, dark: { fill: '#451A2C', text: '#FFABC9' } },
  { light: { fill: '#DCF5EA', text: '#0B4F3A' }, dark: { fill: '#11372B', text: '#8BE3BF' } },
  { light: { fill: '#EAF5CF', text: '#3C5210' }, dark: { fill: '#2A3512', text: '#C6E384' } },
] as const;

// Each font file holds one weight, so styles name the family and never set `fontWeight`.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  display: 'Fraunces-SemiBold',
} as const;

function definePreset(fontFamily: string, fontSize: number, lineHeight: number, maxScale: number) {
  return { style: { fontFamily, fontSize, lineHeight }, maxScale };
}

/**
 * `maxScale` limits the system font scale. As in the platforms' own type ramps, large styles grow
 * less than small ones, so that a word still fits on one line of a 320 pt screen.
 */
export const textPresets = {
  pageTitle: definePreset(fonts.display, 32, 38, 1.35),
  longTitle: definePreset(fonts.display, 24, 30, 1.35),
  heading: definePreset(fonts.display, 22, 28, 1.8),
  quote: definePreset(fonts.display, 19, 27, 2),
  monogram: definePreset(fonts.display, 21, 26, 1),
  monogramSmall: definePreset(fonts.display, 16, 20, 1),
  timer: definePreset(fonts.semibold, 56, 64, 1.3),
  rowTitle: definePreset(fonts.semibold, 17, 22, 2.2),
  lead: definePreset(fonts.regular, 17, 24, 2.2),
  body: definePreset(fonts.regular, 15, 21, 2.4),
  bodyStrong: definePreset(fonts.semibold, 15, 21, 2.4),
  caption: definePreset(fonts.regular, 13, 18, 2.4),
  captionStrong: definePreset(fonts.semibold, 13, 18, 2.4),
  // Controls in fixed bars grow less, which leaves room for the content between the bars.
  button: definePreset(fonts.semibold, 17, 23, 1.6),
  barAction: definePreset(fonts.medium, 17, 22, 1.4),
  barTitle: definePreset(fonts.semibold, 17, 21, 1.4),
  tabTitle: definePreset(fonts.semibold, 15, 20, 1.4),
  barCaption: definePreset(fonts.semibold, 13, 17, 1.4),
  tabLabel: definePreset(fonts.medium, 11, 14, 1.1),
};

export type TextPreset = keyof typeof textPresets;

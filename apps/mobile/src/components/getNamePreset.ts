import type { TextPreset } from '../theme';

const MAX_PAGE_TITLE_LENGTH = 28;
const MAX_PAGE_TITLE_WORD_LENGTH = 10;

/** A long name takes a smaller style, so that it neither fills the screen nor breaks a word. */
export function getNamePreset(name: string): TextPreset {
  const hasLongWord = name.split(' ').some((word) => word.length > MAX_PAGE_TITLE_WORD_LENGTH);
  return hasLongWord || name.length > MAX_PAGE_TITLE_LENGTH ? 'longTitle' : 'pageTitle';
}

/** Latin letters whose accent is part of the code point, so that NFKD does not separate it. */
const LATIN_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

const PLAIN_TEXT = /^[A-Za-z0-9 ]*$/;

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/**
 * Lowercases and decomposes `text`, turns dashes into spaces, and removes Latin accents,
 * punctuation, and symbols with their emoji variation selectors. Marks of other scripts are kept,
 * because they distinguish words.
 */
export function foldText(text: string): string {
  if (PLAIN_TEXT.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[øłđħıßæœ]/g, (letter) => LATIN_REPLACEMENTS[letter] ?? letter)
    .replace(/[\p{Pd}\s]/gu, ' ')
    .replace(/[^\p{L}\p{N}\p{M} ]|[ʻʼ]|\ufe0e|\ufe0f/gu, '')
    .replace(/(^|[ -~])\p{M}+/gu, '$1');
}

/**
 * Returns the form by which restaurant, dish and person names are compared. A name without a
 * letter or a digit keeps its lowercased self. The server's `build_name_key` is the same rule.
 */
export function buildNameKey(name: string): string {
  return collapseSpaces(foldText(name)).normalize('NFC') || collapseSpaces(name.toLowerCase());
}

import { foldText } from './nameKey';

/** Scripts written without spaces between words, and emoji: each character is one token. */
const UNSPACED = String.raw`\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u3007\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\uff66-\uff9d\u{20000}-\u{3ffff}`;
const TOKEN_PATTERN = new RegExp(
  String.raw`([${UNSPACED}][\p{M}\uff9e\uff9f]*)|(\p{Extended_Pictographic})|(?:(?![${UNSPACED}])[\p{L}\p{N}\p{M}'’‘ʼ])+`,
  'gu',
);
const MAX_QUERY_TOKEN_COUNT = 64;

export interface SearchToken {
  /** The folded text, as indexed. */
  text: string;
  /** UTF-16 offsets in the original text; `end` is exclusive. */
  start: number;
  end: number;
  isUnspaced: boolean;
}

/** Consecutive tokens that must match in order; the last one matches as a prefix. */
export type SearchPhrase = string[];

export function tokenizeText(text: string): SearchToken[] {
  const tokens: SearchToken[] = [];
  // `exec` and not `matchAll`, which copies the large pattern at every call.
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const foldedText = match[2] ?? foldText(match[0]).replaceAll(' ', '');
    if (foldedText !== '') {
      const end = TOKEN_PATTERN.lastIndex;
      tokens.push({
        text: foldedText,
        start: match.index,
        end,
        isUnspaced: match[1] !== undefined,
      });
    }
  }
  return tokens;
}

/** Returns the space-separated tokens that the search index stores for `texts`. */
export function buildSearchText(texts: readonly (string | null)[]): string {
  return tokenizeText(texts.join(' '))
    .map((token) => token.text)
    .join(' ');
}

/** Returns one phrase for each word of `query` and for each run of an unspaced script. */
export function parseSearchQuery(query: string): SearchPhrase[] {
  const phrases: SearchPhrase[] = [];
  let previous: SearchToken | undefined;
  for (const token of tokenizeText(query).slice(0, MAX_QUERY_TOKEN_COUNT)) {
    if (token.isUnspaced && previous?.isUnspaced && previous.end === token.start) {
      phrases.at(-1)?.push(token.text);
    } else {
      phrases.push([token.text]);
    }
    previous = token;
  }
  return phrases;
}

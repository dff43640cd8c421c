import { foldText } from './nameKey';
import { tokenizeText, type SearchPhrase, type SearchToken } from './searchTokens';

const EXCERPT_LEAD_LENGTH = 30;
const EXCERPT_LENGTH = 160;

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface HighlightedText {
  text: string;
  /** Ascending and not overlapping. */
  ranges: TextRange[];
}

/** Returns the offset in `text` at which `token` has folded to at least `prefix`. */
function findPrefixEnd(text: string, token: SearchToken, prefix: string): number {
  if (token.text === prefix) {
    return token.end;
  }
  let end = token.start;
  let foldedLength = 0;
  for (const character of text.slice(token.start, token.end).match(/.\p{M}*/gu) ?? []) {
    if (foldedLength >= prefix.length) {
      break;
    }
    end += character.length;
    foldedLength += foldText(character).length;
  }
  return end;
}

function findPhraseRanges(text: string, tokens: SearchToken[], phrase: SearchPhrase): TextRange[] {
  const leadingParts = phrase.slice(0, -1);
  const prefix = phrase.at(-1) ?? '';
  const ranges: TextRange[] = [];
  tokens.forEach((firstToken, index) => {
    const lastToken = tokens[index + leadingParts.length];
    if (
      lastToken?.text.startsWith(prefix) &&
      leadingParts.every((part, offset) => tokens[index + offset]?.text === part)
    ) {
      ranges.push({ start: firstToken.start, end: findPrefixEnd(text, lastToken, prefix) });
    }
  });
  return ranges;
}

export function highlightMatches(text: string, phrases: readonly SearchPhrase[]): HighlightedText {
  const tokens = tokenizeText(text);
  const matches = phrases
    .flatMap((phrase) => findPhraseRanges(text, tokens, phrase))
    .sort((first, second) => first.start - second.start);
  const ranges: TextRange[] = [];
  for (const match of matches) {
    const previous = ranges.at(-1);
    if (previous && match.start <= previous.end) {
      previous.end = Math.max(previous.end, match.end);
    } else {
      ranges.push(match);
    }
  }
  return { text, ranges };
}

/** Returns `text` as one line that starts shortly before its first match, or null without one. */
export function buildExcerpt(
  text: string,
  phrases: readonly SearchPhrase[],
): HighlightedText | null {
  const line = highlightMatches(text.replace(/\s+/g, ' '), phrases);
  return line.ranges[0] ? cutExcerpt(line, line.ranges[0].start) : null;
}

function cutExcerpt(line: HighlightedText, matchStart: number): HighlightedText {
  if (matchStart <= EXCERPT_LEAD_LENGTH && line.text.length <= EXCERPT_LENGTH) {
    return line;
  }
  const tokenStarts = [0, ...tokenizeText(line.text).map((token) => token.start)];
  const start = tokenStarts.find((offset) => offset >= matchStart - EXCERPT_LEAD_LENGTH) ?? 0;
  const end = tokenStarts.find((offset) => offset >= start + EXCERPT_LENGTH) ?? line.text.length;
  const leadingMark = start > 0 ? '…' : '';
  const trailingMark = end < line.text.length ? '…' : '';
  const shift = leadingMark.length - start;
  return {
    text: leadingMark + line.text.slice(start, end).trimEnd() + trailingMark,
    ranges: line.ranges
      .filter((range) => range.end <= end)
      .map((range) => ({ start: range.start + shift, end: range.end + shift })),
  };
}

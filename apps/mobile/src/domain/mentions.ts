export interface Mention {
  text: string;
  /** UTF-16 offsets; `end` is exclusive. */
  start: number;
  end: number;
}

export interface TextSegment<Match extends Mention> {
  text: string;
  /** Null for the text between mentions. */
  mention: Match | null;
}

const WORD_CHARACTER = String.raw`[\p{L}\p{N}\p{M}]`;

/** Finds whole-word mentions of `names`, in any case. Of two that overlap, the longer matches. */
export function findMentions(text: string, names: readonly string[]): Mention[] {
  if (names.length === 0) {
    return [];
  }
  const alternatives = [...names]
    .sort((first, second) => second.length - first.length)
    .map((name) => name.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&'));
  const pattern = new RegExp(
    `(?<!${WORD_CHARACTER})(?:${alternatives.join('|')})(?!${WORD_CHARACTER})`,
    'giu',
  );
  return [...text.matchAll(pattern)].map((match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Splits `text` at `mentions`, which are in order and do not overlap. */
export function splitAtMentions<Match extends Mention>(
  text: string,
  mentions: readonly Match[],
): TextSegment<Match>[] {
  const segments = mentions.flatMap((mention, index) => [
    { text: text.slice(mentions[index - 1]?.end, mention.start), mention: null },
    { text: mention.text, mention },
  ]);
  return [...segments, { text: text.slice(mentions.at(-1)?.end), mention: null }];
}

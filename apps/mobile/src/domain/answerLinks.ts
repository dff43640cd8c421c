import type { AdvisorMessage } from './types';

type Citation = AdvisorMessage['citations'][number];

export interface AnswerSegment {
  text: string;
  /** The restaurant that `text` links to; null for plain text. */
  restaurantId: string | null;
}

interface Mention {
  text: string;
  start: number;
  end: number;
}

const WORD_CHARACTER = String.raw`[\p{L}\p{N}\p{M}]`;
const SENTENCE_BOUNDARY = /[.!?]\s/;

function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Finds whole-word mentions of `names`. Where two names overlap, the longer one matches. */
function findMentions(answer: string, names: string[]): Mention[] {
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
  return [...answer.matchAll(pattern)].map(({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
}

/** The character count between two mentions. Any mention in the same sentence is nearer. */
function measureDistance(answer: string, first: Mention, second: Mention): number {
  const gap = answer.slice(Math.min(first.end, second.end), Math.max(first.start, second.start));
  return gap.length + (SENTENCE_BOUNDARY.test(gap) ? answer.length : 0);
}

/**
 * Splits an answer at the cited restaurant and dish names. A dish that several cited restaurants
 * serve links to the one that is mentioned nearest. A deleted restaurant's names stay plain text.
 */
export function splitAnswer({ answer, citations }: AdvisorMessage): AnswerSegment[] {
  const mentions = findMentions(
    answer,
    citations.flatMap(({ restaurantName, dishNames }) => [restaurantName, ...dishNames]),
  );

  function findCitation(mention: Mention): Citation | undefined {
    const namedCitation = citations.find((citation) =>
      isSameName(citation.restaurantName, mention.text),
    );
    if (namedCitation) {
      return namedCitation;
    }
    const candidates = citations.filter(({ dishNames }) =>
      dishNames.some((name) => isSameName(name, mention.text)),
    );
    const [nearestCandidate] = [...mentions]
      .sort(
        (first, second) =>
          measureDistance(answer, mention, first) - measureDistance(answer, mention, second),
      )
      .flatMap(({ text }) =>
        candidates.filter((citation) => isSameName(citation.restaurantName, text)),
      );
    return nearestCandidate ?? candidates[0];
  }

  const segments: AnswerSegment[] = [];
  let offset = 0;
  for (const mention of mentions) {
    const restaurant = findCitation(mention)?.restaurant;
    if (restaurant) {
      segments.push({ text: answer.slice(offset, mention.start), restaurantId: null });
      segments.push({ text: mention.text, restaurantId: restaurant.id });
      offset = mention.end;
    }
  }
  segments.push({ text: answer.slice(offset), restaurantId: null });
  return segments.filter(({ text }) => text !== '');
}

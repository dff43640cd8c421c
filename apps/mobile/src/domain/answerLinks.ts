import { findMentions, splitAtMentions, type Mention, type TextSegment } from './mentions';
import type { AdvisorMessage } from './types';

type Citation = AdvisorMessage['citations'][number];

interface AnswerLink extends Mention {
  restaurantId: string;
}

const SENTENCE_BOUNDARY = /[.!?]\s/;

function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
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
export function splitAnswer({ answer, citations }: AdvisorMessage): TextSegment<AnswerLink>[] {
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

  const links = mentions.flatMap((mention) => {
    const restaurant = findCitation(mention)?.restaurant;
    return restaurant ? { ...mention, restaurantId: restaurant.id } : [];
  });
  return splitAtMentions(answer, links);
}

import { formatCount, joinDetails, verdictLabels } from '../../../components/labels';
import type { DishSummary } from '../../../domain/types';
import type { ReviewValues } from '../../../domain/validation';

function describeHistory({ latestVerdict, verdictCounts }: DishSummary): string {
  const count = verdictCounts[latestVerdict];
  if (count === 1) {
    return `${latestVerdict} last time`;
  }
  return `${latestVerdict} ${count === 2 ? 'twice' : `${count} times`} before`;
}

/** The caption of a collapsed dish row: its verdict, then its details or else its history. */
export function describeDish(
  { verdict, rating, note }: ReviewValues['dishes'][number],
  history: DishSummary | undefined,
): string {
  const details = joinDetails([
    rating !== null && formatCount(rating, 'star'),
    note.trim() !== '' && `“${note.trim()}”`,
  ]);
  return joinDetails([
    verdict === null ? 'How was it?' : verdictLabels[verdict],
    details || (history ? describeHistory(history) : 'add a note or stars'),
  ]);
}

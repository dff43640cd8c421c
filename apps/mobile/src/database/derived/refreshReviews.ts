import { sql } from 'kysely';

import { splitPeople } from '../../domain/people';
import { buildSearchText } from '../../domain/searchTokens';
import { insertRows } from '../jsonRows';
import type { Database } from '../schema';

const STALE_IDS = sql<string>`(SELECT id FROM staleReview)`;

/**
 * The day number in the high bits and the review's rowid in the low bits, so that the search index
 * returns notes in visit date order without sorting its matches.
 */
const NOTE_SEARCH_ID = sql<number>`(CAST(julianday(visitDate) AS INTEGER) << 28) + review.rowid`;

/** The dish notes of the `review` row in scope, one per line. */
export const DISH_NOTES = sql<string | null>`(
  SELECT group_concat(note, char(10)) FROM dishEntry WHERE dishEntry.reviewId = review.id
)`;

/** Recomputes the people and the searchable notes of each review in `staleReview`. */
export async function refreshReviews(transaction: Database): Promise<void> {
  await transaction.deleteFrom('reviewPerson').where('reviewId', 'in', STALE_IDS).execute();
  await transaction.deleteFrom('reviewNote').where('reviewId', 'in', STALE_IDS).execute();
  const reviews = await transaction
    .selectFrom('review')
    .select(['id', 'forWhom', 'worked', 'skip', 'notes'])
    .select([DISH_NOTES.as('dishNotes'), NOTE_SEARCH_ID.as('searchId')])
    .where('id', 'in', STALE_IDS)
    .where('deleted', '=', 0)
    .execute();

  const mentions = reviews.flatMap((review) =>
    splitPeople(review.forWhom).map((person) => ({ reviewId: review.id, ...person })),
  );
  const namesByKey = new Map(mentions.map(({ personKey, name }) => [personKey, name]));
  const people = [...namesByKey].map(([personKey, name]) => ({
    personKey,
    name,
    searchText: buildSearchText([name]),
  }));
  await insertRows(transaction, 'person', people, ['personKey']);
  await insertRows(
    transaction,
    'reviewPerson',
    mentions.map(({ reviewId, personKey }) => ({ reviewId, personKey })),
  );

  const notes = reviews
    .map((review) => ({
      searchId: review.searchId,
      reviewId: review.id,
      searchText: buildSearchText([review.notes, review.worked, review.skip, review.dishNotes]),
    }))
    .filter((note) => note.searchText !== '')
    // FTS5 starts a new segment whenever a rowid is lower than the previous one.
    .sort((first, second) => first.searchId - second.searchId);
  await insertRows(transaction, 'reviewNote', notes);
  await transaction.deleteFrom('staleReview').execute();
}

import { refreshRestaurants } from './derived/refreshRestaurants';
import { refreshReviews } from './derived/refreshReviews';
import type { Database } from './schema';

/**
 * Runs `write` and, in the same transaction, refreshes the listings, dish summaries, people and
 * search indexes of the records that it changed. Every write to `restaurant`, `review` or
 * `dishEntry` goes through here. A change to dish entries must also write their review's row.
 */
export function runNotebookTransaction<Result>(
  database: Database,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const result = await write(transaction);
    await refreshReviews(transaction);
    await refreshRestaurants(transaction);
    return result;
  });
}

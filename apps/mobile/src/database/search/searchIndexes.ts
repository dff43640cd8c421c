import { sql } from 'kysely';

import type { Database } from '../schema';

const SEARCH_INDEXES = [
  'restaurantListingSearch',
  'dishSummarySearch',
  'personSearch',
  'reviewNoteSearch',
] as const;

export type SearchIndex = (typeof SEARCH_INDEXES)[number];

/** FTS5 keeps the words of deleted rows until it merges segments; this erases them now. */
export async function eraseDeletedSearchText(database: Database): Promise<void> {
  for (const index of SEARCH_INDEXES) {
    const table = sql.table(index);
    await sql`INSERT INTO ${table} (${table}) VALUES ('rebuild')`.execute(database);
  }
}

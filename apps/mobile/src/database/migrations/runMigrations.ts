import { sql } from 'kysely';

import type { Database } from '../schema';
import { DERIVED_TABLE_STATEMENTS } from './001-derivedTables';
import { RECORD_TABLE_STATEMENTS } from './001-recordTables';
import { SYNC_TABLE_STATEMENTS } from './001-syncTables';

/** The statements at index N take `user_version` from N to N + 1. Append; never edit a released one. */
const MIGRATIONS = [
  [...RECORD_TABLE_STATEMENTS, ...DERIVED_TABLE_STATEMENTS, ...SYNC_TABLE_STATEMENTS],
];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`user_version ${storedVersion} is newer than the supported ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each missing migration in its own transaction. A newer database is left untouched. */
export async function runMigrations(database: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(storedVersion);
  }
  for (const [offset, statements] of MIGRATIONS.slice(storedVersion).entries()) {
    await database.transaction().execute(async (transaction) => {
      for (const statement of statements) {
        await sql.raw(statement).execute(transaction);
      }
      await sql`PRAGMA user_version = ${sql.lit(storedVersion + offset + 1)}`.execute(transaction);
    });
  }
}

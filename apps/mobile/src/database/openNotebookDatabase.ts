import { Kysely, sql } from 'kysely';

import type { DatabaseConnection } from '../services/types';
import { createDialect } from './createDialect';
import { runMigrations } from './migrations/runMigrations';
import type { Database, Tables } from './schema';

/** Rejects with `NewerDatabaseError` if a later release of the app wrote the database. */
export async function openNotebookDatabase(connection: DatabaseConnection): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: createDialect(connection) });
  await sql`PRAGMA foreign_keys = ON`.execute(database);
  await sql`PRAGMA secure_delete = ON`.execute(database);
  // On Android 12 and earlier SQLite finds no temporary directory, so a large sort or write fails.
  await sql`PRAGMA temp_store = MEMORY`.execute(database);
  await runMigrations(database);
  return database;
}

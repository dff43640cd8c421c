import { Database as SqliteDatabase } from 'node-sqlite3-wasm';

import { openNotebookDatabase } from '../../src/database/openNotebookDatabase';
import type { Database } from '../../src/database/schema';
import type { DatabaseConnection } from '../../src/services/types';

export interface TestConnection extends DatabaseConnection {
  /** Closes the file without committing an open transaction, as a killed process does. */
  close(): void;
}

/** Opens real SQLite: the file at `path`, or a new in-memory database. */
export function openTestConnection(path?: string): TestConnection {
  const sqlite = new SqliteDatabase(path);
  return {
    execute: (sql, parameters) =>
      new Promise((resolve) => resolve(sqlite.all(sql, [...parameters]))),
    close: () => sqlite.close(),
  };
}

/** Opens a migrated, empty, in-memory notebook. */
export function openTestDatabase(): Promise<Database> {
  return openNotebookDatabase(openTestConnection());
}

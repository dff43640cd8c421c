import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type Dialect,
  type Driver,
  type DatabaseConnection as KyselyConnection,
} from 'kysely';

import type { DatabaseConnection, SqlValue } from '../services/types';

function createDriver(connection: DatabaseConnection): Driver {
  const kyselyConnection: KyselyConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      return { rows: (await connection.execute(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('DatabaseConnection does not support streaming');
    },
  };
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(kyselyConnection),
    releaseConnection: () => Promise.resolve(),
    destroy: () => Promise.resolve(),
    async beginTransaction() {
      await connection.execute('BEGIN', []);
    },
    async commitTransaction() {
      await connection.execute('COMMIT', []);
    },
    async rollbackTransaction() {
      // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
      // That failure must not replace the original error.
      await connection.execute('ROLLBACK', []).catch(() => undefined);
    },
  };
}

/**
 * `SqliteAdapter` declares a single connection, so Kysely guards it with a mutex: a statement
 * waits for an open transaction and never joins it. Affected row counts are not reported; use
 * `returning`.
 */
export function createDialect(connection: DatabaseConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(connection),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

import { sql, type Insertable } from 'kysely';

import type { Database, Tables } from './schema';

/** The right side of `in`, with one bound parameter for any number of `values`. */
export function selectValues(values: readonly string[]) {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts `rows`, which all have the same keys, with one statement and one bound parameter. With
 * `conflictColumns`, an existing row is updated.
 */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  conflictColumns: readonly (keyof Tables[Table] & string)[] = [],
): Promise<void> {
  if (rows[0] === undefined) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const values = columns.map((column) => `value ->> '${column}'`);
  const updates = columns
    .filter((column) => !conflictColumns.some((conflictColumn) => conflictColumn === column))
    .map((column) => `${column} = excluded.${column}`);
  const conflictClause =
    conflictColumns.length > 0
      ? `ON CONFLICT (${conflictColumns.join()}) DO UPDATE SET ${updates.join()}`
      : '';
  // `WHERE true` keeps SQLite from parsing ON CONFLICT as a join constraint.
  await sql`
    INSERT INTO ${sql.table(table)} (${sql.raw(columns.join())})
    SELECT ${sql.raw(values.join())} FROM jsonb_each(${JSON.stringify(rows)}) WHERE true
    ${sql.raw(conflictClause)}`.execute(database);
}

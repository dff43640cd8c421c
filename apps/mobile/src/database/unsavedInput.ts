import type { Timestamp } from '../domain/types';
import type { Database } from './schema';

/** Editor input that is kept until it is saved or discarded. The Editor defines key and shape. */
export interface UnsavedInput {
  key: string;
  input: unknown;
  updatedAt: Timestamp;
}

export async function writeUnsavedInput(
  database: Database,
  key: string,
  input: unknown,
): Promise<void> {
  const row = { key, input: JSON.stringify(input), updatedAt: new Date().toISOString() };
  await database.replaceInto('unsavedInput').values(row).execute();
}

/** Returns the inputs newest first. */
export async function listUnsavedInputs(database: Database): Promise<UnsavedInput[]> {
  const query = database.selectFrom('unsavedInput').selectAll().orderBy('updatedAt', 'desc');
  const rows = await query.execute();
  return rows.map((row) => ({ ...row, input: JSON.parse(row.input) as unknown }));
}

export async function deleteUnsavedInput(database: Database, key: string): Promise<void> {
  await database.deleteFrom('unsavedInput').where('key', '=', key).execute();
}

import { buildInputKey, parseStoredInput } from '../domain/editorSession';
import { buildNameKey } from '../domain/nameKey';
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

/** Deletes the unsaved edit of a review, which would otherwise offer to restore the review. */
export function deleteUnsavedEdit(database: Database, reviewId: string): Promise<void> {
  return deleteUnsavedInput(database, buildInputKey({ kind: 'saved', reviewId }));
}

/** An input refers to its restaurant by name, so saving an old name would create a duplicate. */
export async function renameRestaurantInUnsavedInputs(
  database: Database,
  nameKey: string,
  newName: string,
): Promise<void> {
  for (const { key, input } of await listUnsavedInputs(database)) {
    const storedInput = parseStoredInput(input);
    if (storedInput && buildNameKey(storedInput.values.restaurantName) === nameKey) {
      const values = { ...storedInput.values, restaurantName: newName };
      await writeUnsavedInput(database, key, { ...storedInput, values });
    }
  }
}

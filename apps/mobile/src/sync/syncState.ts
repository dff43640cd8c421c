import type { Database, SyncStateTable } from '../database/schema';

export function getSyncState(database: Database): Promise<SyncStateTable> {
  return database.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
}

export async function updateSyncState(
  database: Database,
  changes: Partial<Omit<SyncStateTable, 'revision'>>,
): Promise<void> {
  await database.updateTable('syncState').set(changes).execute();
}

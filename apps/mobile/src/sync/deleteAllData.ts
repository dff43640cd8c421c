import { deleteExports } from '../database/exportFiles';
import { insertRows } from '../database/jsonRows';
import { deleteRecordings } from '../database/recordingFiles';
import { runNotebookTransaction } from '../database/runNotebookTransaction';
import type { Database } from '../database/schema';
import { eraseDeletedSearchText } from '../database/search/searchIndexes';
import { getSettings, updateSettings } from '../database/settings';
import { buildNextVersion } from '../database/versions';
import type { RecordType } from './records';
import type { SyncDependencies } from './SyncSession';
import { updateSyncState } from './syncState';

const LOCAL_TABLES = ['draft', 'unsavedInput', 'advisorMessage'] as const;

/** Empties the table of `type`. Earlier deletions always leave markers; live rows only if asked. */
async function deleteRecords(transaction: Database, type: RecordType, marksLiveRows: boolean) {
  const rows = await transaction
    .deleteFrom(type)
    .returning(['id', 'deleted', 'updatedAt', 'repairCount', 'writerId'])
    .execute();
  const markers = rows
    .filter(({ deleted }) => deleted || marksLiveRows)
    .map(({ deleted, ...row }) => ({
      type,
      ...row,
      ...(!deleted && buildNextVersion(row.updatedAt)),
    }));
  await insertRows(transaction, 'syncMarker', markers);
}

/**
 * Empties this device, without waiting for the network.
 *
 * With sync on, the next sync deletes the same records on every device. With sync off the cloud is
 * left alone, and this device becomes a new installation that will restore the cloud's copy.
 */
export async function deleteAllData({ database, store, files }: SyncDependencies): Promise<void> {
  const { syncEnabled } = await getSettings(database);
  if (!syncEnabled) await store.resetInstallationId();

  // Files go first: at launch, a recording that no row refers to is recovered as a draft.
  const recordings = await files.listFiles(files.recordingsDirectory);
  await deleteRecordings(
    files,
    recordings.map(({ name }) => name),
  );
  await deleteExports(files);

  await runNotebookTransaction(database, async (transaction) => {
    for (const table of LOCAL_TABLES) await transaction.deleteFrom(table).execute();
    await deleteRecords(transaction, 'review', syncEnabled);
    await deleteRecords(transaction, 'restaurant', syncEnabled);
    if (syncEnabled) {
      await updateSyncState(transaction, { deleteAllAt: new Date().toISOString() });
    } else {
      await updateSyncState(transaction, { cursor: null });
      await updateSettings(transaction, { lastSyncAt: null });
    }
  });
  await eraseDeletedSearchText(database);
}

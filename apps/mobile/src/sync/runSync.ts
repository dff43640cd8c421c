import type { SyncStateTable } from '../database/schema';
import { exportRecords } from './exportRecords';
import { mergeRecords, repairDuplicateRestaurants } from './merge/mergeRecords';
import { assertNotAborted, runSessionTransaction, type SyncSession } from './SyncSession';
import { getSyncState, updateSyncState } from './syncState';
import { CloudError, type SkipReason } from './SyncStore';

function saveSyncState(session: SyncSession, changes: Partial<SyncStateTable>) {
  return runSessionTransaction(session, (transaction) => updateSyncState(transaction, changes));
}

/**
 * Pulls, merges, pushes if anything differs, and deletes files that are no longer needed. Each
 * step records its progress only after it succeeds, so a run can stop at any point.
 *
 * Resolves with the reasons for which cloud files were not read. Runs must not overlap.
 */
export async function runSync(session: SyncSession): Promise<SkipReason[]> {
  const { database, store } = session;
  const status = await store.getStatus();
  if (status !== 'available') throw new CloudError(status, `The cloud status is ${status}`);

  const installationId = await store.getInstallationId();
  const initialState = await getSyncState(database);
  const pull = await store.pullRecords(initialState.cursor);
  let { cursor } = pull;
  await mergeRecords(session, pull.records, installationId);
  if (cursor !== initialState.cursor) await saveSyncState(session, { cursor });

  const hasChanges = (await getSyncState(database)).revision !== initialState.pushedRevision;
  if (hasChanges) await repairDuplicateRestaurants(session);
  if (pull.ownFileState === 'unread') return pull.skipReasons;

  if (hasChanges || pull.ownFileState === 'outdated') {
    const { records, revision } = await exportRecords(database, installationId);
    assertNotAborted(session);
    cursor = await store.pushRecords(records, cursor);
    await saveSyncState(session, { cursor, pushedRevision: revision });
  }

  // "Delete all data" is finished once every readable file has been turned into tombstones.
  const { deleteAllAt } = initialState;
  const finishesDeleteAll =
    deleteAllAt !== null && pull.skipReasons.every((reason) => reason === 'invalid');
  assertNotAborted(session);
  const finalCursor = await store.deleteOtherFiles(cursor, finishesDeleteAll ? 'all' : 'expired');
  if (finalCursor !== cursor) await saveSyncState(session, { cursor: finalCursor });
  if (!finishesDeleteAll) return pull.skipReasons;

  await runSessionTransaction(session, (transaction) =>
    transaction
      .updateTable('syncState')
      .set({ deleteAllAt: null })
      // A second "Delete all data" during this run needs a run of its own.
      .where('deleteAllAt', '=', deleteAllAt)
      .execute(),
  );
  return [];
}

import { groupBy } from '../../domain/groupBy';
import type { Timestamp } from '../../domain/types';
import { forEachBatch } from '../forEachBatch';
import type { SyncRecord } from '../records';
import { runSessionTransaction, type SyncSession } from '../SyncSession';
import { getSyncState } from '../syncState';
import { groupByImportOrder, importRecords } from './importRecords';
import { filterNewerRecords, selectNewestRecords } from './recordVersions';
import { listDuplicateNameKeys, mergeDuplicateRestaurants } from './repairs';

const COMPARISON_BATCH_SIZE = 500;
/** A save waits for at most one transaction of these sizes. */
const IMPORT_BATCH_SIZE = 50;
const REPAIR_BATCH_SIZE = 5;

/** Turns a record that is older than an unfinished "Delete all data" into a tombstone. */
function applyDeleteAll(record: SyncRecord, deleteAllAt: Timestamp | null): SyncRecord {
  if (deleteAllAt === null || record.deleted || record.updatedAt > deleteAllAt) return record;
  const { type, id, writerId } = record;
  return { type, id, writerId, updatedAt: deleteAllAt, repairCount: 0, deleted: true };
}

function sortForImport(records: readonly SyncRecord[]): SyncRecord[] {
  const { reviewTombstones, restaurants, reviews, restaurantTombstones } =
    groupByImportOrder(records);
  // Each transaction recomputes the listing of every restaurant that it touches.
  const reviewsByRestaurant = [...groupBy(reviews, (review) => review.restaurantId).values()];
  return [reviewTombstones, restaurants, ...reviewsByRestaurant, restaurantTombstones].flat();
}

/** Imports the records that win against the local ones, in short transactions. */
export async function mergeRecords(
  session: SyncSession,
  records: readonly SyncRecord[],
  installationId: string,
): Promise<void> {
  const candidates: SyncRecord[] = [];
  await forEachBatch(selectNewestRecords(records), COMPARISON_BATCH_SIZE, async (batch) => {
    candidates.push(...(await filterNewerRecords(session.database, batch, installationId)));
  });

  await forEachBatch(sortForImport(candidates), IMPORT_BATCH_SIZE, async (batch) => {
    await runSessionTransaction(session, async (transaction) => {
      // The user can save, or delete all data, between two batches.
      const winners = await filterNewerRecords(transaction, batch, installationId);
      const { deleteAllAt } = await getSyncState(transaction);
      const imports = winners.map((record) => applyDeleteAll(record, deleteAllAt));
      await importRecords(transaction, imports, session.files);
    });
    session.onRecordsChanged();
  });
}

/** Runs after a whole merge, because a name can be duplicated for part of one. */
export async function repairDuplicateRestaurants(session: SyncSession): Promise<void> {
  const nameKeys = await listDuplicateNameKeys(session.database);
  await forEachBatch(nameKeys, REPAIR_BATCH_SIZE, async (batch) => {
    await runSessionTransaction(session, async (transaction) => {
      for (const nameKey of batch) await mergeDuplicateRestaurants(transaction, nameKey);
    });
    session.onRecordsChanged();
  });
}

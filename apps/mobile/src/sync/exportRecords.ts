import { selectValues } from '../database/jsonRows';
import type { Database } from '../database/schema';
import { groupBy } from '../domain/groupBy';
import { forEachBatch } from './forEachBatch';
import type { RecordType, RestaurantRecord, ReviewRecord, SyncRecord, Tombstone } from './records';
import { getSyncState } from './syncState';

/** A record whose `writerId` is still null if this device wrote it. */
type LocalRecord<Item = SyncRecord> = Item extends SyncRecord
  ? Omit<Item, 'writerId'> & { writerId: string | null }
  : never;

const EXPORT_BATCH_SIZE = 250;
const VERSION_COLUMNS = ['id', 'updatedAt', 'repairCount', 'writerId'] as const;

async function readRestaurants(
  database: Database,
  ids: string[],
): Promise<LocalRecord<RestaurantRecord>[]> {
  const rows = await database
    .selectFrom('restaurant')
    .select([...VERSION_COLUMNS, 'createdAt', 'name', 'kind', 'area', 'closed', 'closedAt'])
    .where('id', 'in', selectValues(ids))
    .execute();
  return rows.map((row) => ({
    type: 'restaurant',
    deleted: false,
    ...row,
    closed: row.closed === 1,
  }));
}

async function readReviews(
  database: Database,
  ids: string[],
): Promise<LocalRecord<ReviewRecord>[]> {
  const rows = await database
    .selectFrom('review')
    .innerJoin('restaurant', 'restaurant.id', 'review.restaurantId')
    .select(VERSION_COLUMNS.map((column) => `review.${column}` as const))
    .select(['review.createdAt', 'restaurantId', 'restaurant.name as restaurantName'])
    .select(['visitDate', 'mode', 'rating', 'forWhom', 'worked', 'skip', 'notes'])
    .select(['source', 'transcript'])
    .where('review.id', 'in', selectValues(ids))
    .execute();
  const dishRows = await database
    .selectFrom('dishEntry')
    .select(['reviewId', 'name', 'verdict', 'rating', 'note'])
    .where('reviewId', 'in', selectValues(ids))
    .orderBy('reviewId')
    .orderBy('position')
    .execute();
  const dishesByReview = groupBy(dishRows, ({ reviewId }) => reviewId);
  return rows.map((row) => ({
    type: 'review',
    deleted: false,
    ...row,
    dishes: (dishesByReview.get(row.id) ?? []).map(({ reviewId, ...dish }) => dish),
  }));
}

async function readTombstones(
  database: Database,
  type: RecordType,
): Promise<LocalRecord<Tombstone>[]> {
  const rows = await database
    .selectFrom(type)
    .select(VERSION_COLUMNS)
    .where('deleted', '=', 1)
    .unionAll(database.selectFrom('syncMarker').select(VERSION_COLUMNS).where('type', '=', type))
    .execute();
  return rows.map((row) => ({ type, deleted: true, ...row }));
}

async function readAllRecords(database: Database): Promise<LocalRecord[]> {
  const batches: LocalRecord[][] = [];
  for (const type of ['restaurant', 'review'] as const) {
    const readLiveRecords = type === 'restaurant' ? readRestaurants : readReviews;
    const rows = await database.selectFrom(type).select('id').where('deleted', '=', 0).execute();
    const ids = rows.map(({ id }) => id);
    await forEachBatch(ids, EXPORT_BATCH_SIZE, async (batch) => {
      batches.push(await readLiveRecords(database, batch));
    });
    batches.push(await readTombstones(database, type));
  }
  return batches.flat();
}

/**
 * Reads every synced record as of one revision. It holds no transaction, so that a save does not
 * wait for it, and starts again if a save changes the revision meanwhile.
 */
export async function exportRecords(
  database: Database,
  installationId: string,
): Promise<{ records: SyncRecord[]; revision: number }> {
  for (;;) {
    const { revision } = await getSyncState(database);
    const localRecords = await readAllRecords(database);
    if ((await getSyncState(database)).revision === revision) {
      const records = localRecords.map((record) => ({
        ...record,
        writerId: record.writerId ?? installationId,
      }));
      return { records, revision };
    }
  }
}

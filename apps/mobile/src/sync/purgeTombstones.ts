import { insertRows, selectValues } from '../database/jsonRows';
import { runNotebookTransaction } from '../database/runNotebookTransaction';
import type { Database } from '../database/schema';
import type { RecordType } from './records';
import { RETENTION_MS } from './retention';

const PURGE_BATCH_SIZE = 500;

async function purgeBatch(transaction: Database, type: RecordType): Promise<number> {
  const rows = await transaction
    .selectFrom(type)
    .select(['id', 'updatedAt', 'repairCount', 'writerId'])
    .where((builder) => builder('deleted', '=', builder.lit(1)))
    .where('updatedAt', '<=', new Date(Date.now() - RETENTION_MS).toISOString())
    .limit(PURGE_BATCH_SIZE)
    .execute();
  const markers = rows.map((row) => ({ type, ...row }));
  await insertRows(transaction, 'syncMarker', markers);
  await transaction
    .deleteFrom(type)
    .where('id', 'in', selectValues(rows.map(({ id }) => id)))
    .execute();
  return rows.length;
}

/**
 * Replaces tombstone rows that are 30 days old with markers. A marker is kept for good, so that a
 * device that was offline for longer cannot restore the record.
 */
export async function purgeTombstones(database: Database): Promise<void> {
  for (const type of ['review', 'restaurant'] as const) {
    let purgedCount;
    do {
      purgedCount = await runNotebookTransaction(database, (transaction) =>
        purgeBatch(transaction, type),
      );
    } while (purgedCount === PURGE_BATCH_SIZE);
  }
}

import { selectValues } from '../../database/jsonRows';
import type { Database } from '../../database/schema';
import { groupBy } from '../../domain/groupBy';
import type { RecordType, SyncRecord } from '../records';

type Version = Pick<SyncRecord, 'updatedAt' | 'deleted' | 'repairCount' | 'writerId'>;

/** A total order, so that every device picks the same winner. */
function isNewerVersion(candidate: Version, current: Version | undefined): boolean {
  if (!current) return true;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  if (candidate.deleted !== current.deleted) return candidate.deleted;
  if (candidate.repairCount !== current.repairCount) {
    return candidate.repairCount > current.repairCount;
  }
  return candidate.writerId > current.writerId;
}

/** Reduces the records of several files to the newest version of each. */
export function selectNewestRecords(records: readonly SyncRecord[]): SyncRecord[] {
  const newestRecords = new Map<string, SyncRecord>();
  for (const record of records) {
    const key = `${record.type}:${record.id}`;
    if (isNewerVersion(record, newestRecords.get(key))) newestRecords.set(key, record);
  }
  return [...newestRecords.values()];
}

async function getLocalVersions(
  database: Database,
  type: RecordType,
  ids: string[],
  installationId: string,
): Promise<Map<string, Version>> {
  const rows = await database
    .selectFrom(type)
    .select(['id', 'updatedAt', 'repairCount', 'writerId', 'deleted'])
    .where('id', 'in', selectValues(ids))
    .unionAll(
      database
        .selectFrom('syncMarker')
        .select(['id', 'updatedAt', 'repairCount', 'writerId'])
        .select((builder) => builder.lit<0 | 1>(1).as('deleted'))
        .where('type', '=', type)
        .where('id', 'in', selectValues(ids)),
    )
    .execute();
  return new Map(
    rows.map((row) => [
      row.id,
      { ...row, deleted: row.deleted === 1, writerId: row.writerId ?? installationId },
    ]),
  );
}

/** Keeps the records that are newer than this device's row or marker. */
export async function filterNewerRecords<Item extends SyncRecord>(
  database: Database,
  records: readonly Item[],
  installationId: string,
): Promise<Item[]> {
  const newerRecords: Item[] = [];
  for (const [type, group] of groupBy(records, (record) => record.type)) {
    const ids = group.map(({ id }) => id);
    const versions = await getLocalVersions(database, type, ids, installationId);
    newerRecords.push(...group.filter((record) => isNewerVersion(record, versions.get(record.id))));
  }
  return newerRecords;
}

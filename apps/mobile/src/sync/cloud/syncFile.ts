import { z } from 'zod';

import { forEachBatch } from '../forEachBatch';
import { syncRecordSchema, type SyncRecord } from '../records';

const SCHEMA_VERSION = 1;

const VALIDATION_BATCH_SIZE = 250;

const headerSchema = z.object({ schemaVersion: z.int().min(1) });
const bodySchema = z.object({ records: z.array(z.unknown()) });

export function serializeSyncFile(records: readonly SyncRecord[]): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, records });
}

/** Resolves with all of the file's records, or with the reason that none of them can be used. */
export async function parseSyncFile(
  text: string,
): Promise<SyncRecord[] | 'invalid' | 'newerSchema'> {
  try {
    const content: unknown = JSON.parse(text);
    if (headerSchema.parse(content).schemaVersion > SCHEMA_VERSION) return 'newerSchema';

    const records: SyncRecord[] = [];
    await forEachBatch(bodySchema.parse(content).records, VALIDATION_BATCH_SIZE, (batch) => {
      records.push(...batch.map((record) => syncRecordSchema.parse(record)));
    });
    return records;
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) return 'invalid';
    throw error;
  }
}

import { sql } from 'kysely';

import type { Timestamp } from '../domain/types';
import type { RecordVersion } from './schema';

/** The version of a local edit: later than `previousUpdatedAt` even if the clock is behind. */
export function buildNextVersion(previousUpdatedAt?: Timestamp): RecordVersion {
  const earliestMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  const updatedAt = new Date(Math.max(Date.now(), earliestMs)).toISOString();
  return { updatedAt, repairCount: 0, writerId: null };
}

/**
 * A repair keeps `updatedAt`, so it replaces the version that it repaired and loses to every edit
 * or deletion that the user makes on another device.
 */
export const REPAIR_VERSION = { repairCount: sql<number>`repairCount + 1`, writerId: null };

import type { Timestamp } from '../domain/types';
import type { RecordVersion } from './schema';

/** The version of a local edit: later than `previousUpdatedAt` even if the clock is behind. */
export function buildNextVersion(previousUpdatedAt?: Timestamp): RecordVersion {
  const earliestMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  const updatedAt = new Date(Math.max(Date.now(), earliestMs)).toISOString();
  return { updatedAt, repairCount: 0, writerId: null };
}

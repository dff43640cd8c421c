import type { CloudFailure, SkipReason } from './SyncStore';

export type UnavailableReason =
  | CloudFailure
  | 'offline'
  /** A cloud file was written by a later release of the app. */
  | 'appTooOld'
  /** The local database or file system failed. */
  | 'deviceError';

export type SyncStatus =
  | { state: 'off' }
  | { state: 'syncing' }
  | { state: 'upToDate'; hasInvalidFile: boolean }
  | { state: 'unavailable'; reason: UnavailableReason };

export function getStatusAfterSync(skipReasons: readonly SkipReason[]): SyncStatus {
  if (skipReasons.includes('newerSchema')) return { state: 'unavailable', reason: 'appTooOld' };
  if (skipReasons.includes('notDownloaded')) return { state: 'syncing' };
  return { state: 'upToDate', hasInvalidFile: skipReasons.includes('invalid') };
}

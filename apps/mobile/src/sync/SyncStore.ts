import type { SyncRecord } from './records';

export type CloudProvider = 'iCloud' | 'googleDrive';

export type CloudFailure =
  | 'notSignedIn'
  | 'consentRefused'
  | 'storageFull'
  /** The provider refuses access for another reason, such as an administrator's policy. */
  | 'accessDenied'
  /** A network error, a timeout or a temporary provider error. */
  | 'unreachable';

export class CloudError extends Error {
  constructor(
    readonly failure: CloudFailure,
    message: string,
  ) {
    super(message);
    this.name = 'CloudError';
  }
}

export type CloudStatus = 'available' | CloudFailure;

/** The file versions that have been merged. Callers store it and do not read it. */
export type SyncCursor = string;

export type SkipReason = 'notDownloaded' | 'invalid' | 'newerSchema';

export interface PullResult {
  /** The records of every changed file. An id can occur once per file. */
  records: SyncRecord[];
  /** Store this only after `records` have been merged. */
  cursor: SyncCursor;
  /**
   * `current`: this installation's file is the one that it last pushed.
   * `outdated`: it is missing or different, and needs a push.
   * `unread`: it may hold records that could not be merged, so a push must not replace it.
   */
  ownFileState: 'current' | 'outdated' | 'unread';
  /** One entry per file that was not read. The next pull tries these files again. */
  skipReasons: SkipReason[];
}

/** The user's personal cloud. Operations reject with `CloudError` when it cannot be used. */
export interface SyncStore {
  readonly provider: CloudProvider;
  /** Checks the cloud account without prompting the user. */
  getStatus(): Promise<CloudStatus>;
  /** Shows the provider's sign-in and consent prompts, if it has any. */
  requestAccess(): Promise<CloudStatus>;
  pullRecords(since: SyncCursor | null): Promise<PullResult>;
  /** Replaces this installation's file with `records`, which must be its whole merged state. */
  pushRecords(records: readonly SyncRecord[], cursor: SyncCursor): Promise<SyncCursor>;
  /**
   * Deletes other installations' files: with `expired` the merged ones that have not changed for
   * 30 days, and with `all` every merged or invalid one. Call it only while the own file holds
   * everything that `cursor` covers.
   */
  deleteOtherFiles(cursor: SyncCursor, scope: 'expired' | 'all'): Promise<SyncCursor>;
  getInstallationId(): Promise<string>;
  /** Makes the next push create a new file, which leaves the present one as it is. */
  resetInstallationId(): Promise<void>;
}

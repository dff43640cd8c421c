import { runNotebookTransaction } from '../database/runNotebookTransaction';
import type { Database } from '../database/schema';
import type { FileSystem } from '../services/types';
import type { SyncStore } from './SyncStore';

export interface SyncDependencies {
  database: Database;
  store: SyncStore;
  files: FileSystem;
}

/** One run of sync. */
export interface SyncSession extends SyncDependencies {
  /** Aborted when sync is turned off. From then on the run writes nothing. */
  signal: AbortSignal;
  /** Runs after each transaction that changes restaurants or reviews. */
  onRecordsChanged(): void;
}

export function assertNotAborted({ signal }: SyncSession): void {
  if (signal.aborted) throw new Error('The sync session was aborted');
}

export function runSessionTransaction<Result>(
  session: SyncSession,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runNotebookTransaction(session.database, (transaction) => {
    assertNotAborted(session);
    return write(transaction);
  });
}

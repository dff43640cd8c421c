import { focusManager, onlineManager } from '@tanstack/react-query';

import { getSettings, updateSettings } from '../database/settings';
import { deleteAllData } from './deleteAllData';
import { purgeTombstones } from './purgeTombstones';
import { runSync } from './runSync';
import type { SyncDependencies } from './SyncSession';
import { getStatusAfterSync, type SyncStatus } from './SyncStatus';
import { CloudError } from './SyncStore';

export interface SyncListener {
  onStatusChanged(status: SyncStatus): void;
  /** Runs after each run, also after one that failed halfway. */
  onRunFinished(hasChangedRecords: boolean): void;
}

export const LOCAL_WRITE_DELAY_MS = 2000;
export const INITIAL_RETRY_DELAY_MS = 2000;
/** Neither cloud notifies the app of a change, so it asks while it is in the foreground. */
export const POLL_INTERVAL_MS = 60_000;

function isTemporary(status: SyncStatus): boolean {
  return (
    status.state === 'syncing' ||
    (status.state === 'unavailable' && status.reason === 'unreachable')
  );
}

/** Decides when sync runs, and runs one at a time. */
export class SyncScheduler {
  private isStarted = false;
  private isRunning = false;
  private isRunQueued = false;
  private isRequestingAccess = false;
  private hasLocalWrite = false;
  private retryCount = 0;
  private abortController = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly listener: SyncListener,
  ) {}

  /** Syncs now, on each return to the foreground and on each change of connectivity. */
  start(): () => void {
    this.isStarted = true;
    const unsubscribeOnline = onlineManager.subscribe(() => this.requestSync());
    const unsubscribeFocus = focusManager.subscribe((isFocused) => {
      // Timers stop in the background, so a write that is waiting for one is pushed at once.
      if (isFocused || this.hasLocalWrite) this.requestSync();
    });
    this.requestSync();
    return () => {
      this.isStarted = false;
      unsubscribeOnline();
      unsubscribeFocus();
      clearTimeout(this.timer);
      this.abortController.abort();
    };
  }

  requestSync(): void {
    void this.runUntilIdle(false);
  }

  notifyLocalWrite(): void {
    this.hasLocalWrite = true;
    if (!this.isRunning) this.scheduleRun(LOCAL_WRITE_DELAY_MS, () => this.requestSync());
  }

  /** Turning sync on shows the provider's prompts. After a refusal it is on but unavailable. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    const { database, store } = this.dependencies;
    await updateSettings(database, { syncEnabled: isEnabled });
    if (!isEnabled) {
      this.abortController.abort();
      this.requestSync();
      return;
    }
    this.listener.onStatusChanged({ state: 'syncing' });
    this.isRequestingAccess = true;
    try {
      await store.requestAccess();
    } finally {
      this.isRequestingAccess = false;
      this.requestSync();
    }
  }

  async deleteAllData(): Promise<void> {
    try {
      await deleteAllData(this.dependencies);
    } finally {
      this.requestSync();
    }
  }

  private scheduleRun(delayMs: number, run: () => void): void {
    clearTimeout(this.timer);
    if (this.isStarted) this.timer = setTimeout(run, delayMs);
  }

  /** A poll leaves the previous status on display until it has a result. */
  private async runUntilIdle(isPoll: boolean): Promise<void> {
    if (!this.isStarted || this.isRequestingAccess) return;
    if (this.isRunning) {
      this.isRunQueued = true;
      return;
    }
    clearTimeout(this.timer);
    this.isRunning = true;
    this.isRunQueued = false;
    this.hasLocalWrite = false;
    const status = await this.runOnce(isPoll);
    this.isRunning = false;

    if (this.isRunQueued) return this.runUntilIdle(false);
    if (!this.isStarted || this.isRequestingAccess) return;
    this.listener.onStatusChanged(status);
    this.scheduleNextRun(status);
  }

  private scheduleNextRun(status: SyncStatus): void {
    const poll = () => {
      if (focusManager.isFocused()) void this.runUntilIdle(true);
    };
    const retryDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.retryCount, POLL_INTERVAL_MS);
    this.retryCount = isTemporary(status) ? this.retryCount + 1 : 0;

    if (this.hasLocalWrite) this.notifyLocalWrite();
    else if (isTemporary(status)) this.scheduleRun(retryDelayMs, poll);
    else if (status.state === 'upToDate') this.scheduleRun(POLL_INTERVAL_MS, poll);
  }

  private async runOnce(isPoll: boolean): Promise<SyncStatus> {
    const { database } = this.dependencies;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    let hasChangedRecords = false;
    const onRecordsChanged = () => {
      hasChangedRecords = true;
    };

    try {
      await purgeTombstones(database);
      if (!(await getSettings(database)).syncEnabled) return { state: 'off' };
      if (!onlineManager.isOnline()) return { state: 'unavailable', reason: 'offline' };
      if (!isPoll) this.listener.onStatusChanged({ state: 'syncing' });

      const skipReasons = await runSync({ ...this.dependencies, signal, onRecordsChanged });
      const status = getStatusAfterSync(skipReasons);
      if (status.state === 'upToDate') {
        await updateSettings(database, { lastSyncAt: new Date().toISOString() });
      }
      return status;
    } catch (error) {
      const reason = error instanceof CloudError ? error.failure : 'deviceError';
      return { state: 'unavailable', reason };
    } finally {
      if (this.isStarted) this.listener.onRunFinished(hasChangedRecords);
    }
  }
}

import { focusManager, onlineManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import { getDraft, listDrafts, resetInterruptedDrafts, updateDraft } from '../database/drafts';
import type { Draft } from '../domain/types';
import type { Unsubscribe } from '../services/types';
import {
  getBackoffMs,
  getFailureChanges,
  getRetryAfterMs,
  type DraftFailure,
} from './failureRules';
import { processDraft, type DraftDependencies } from './processDraft';
import { recoverRecordings } from './recordings';

const STORAGE_RETRY_DELAY_MS = 30_000;

export interface DraftQueueListener {
  onDraftsChanged(): void;
  /** Runs at launch if the app was killed in the middle of a recording. */
  onPartialRecordingDeleted(): void;
}

/**
 * Transcribes and structures drafts one at a time, newest first. All progress is in the database,
 * so a new queue resumes where a killed one stopped.
 */
export class DraftQueue {
  private readonly dependencies: DraftDependencies;
  private readonly listener: DraftQueueListener;
  private readonly mutex = new Mutex();
  private readonly finishListeners = new Set<(draftId: string) => void>();
  /** By draft id, the time at which its backoff ends. */
  private readonly backoffEndTimes = new Map<string, number>();
  /** The time at which the server's last `Retry-After` ends. It holds back every draft. */
  private retryAfterEndTime = 0;
  private activeRequest: { draftId: string; controller: AbortController } | null = null;
  private recovery: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;

  constructor(dependencies: DraftDependencies, listener: DraftQueueListener) {
    this.dependencies = dependencies;
    this.listener = listener;
  }

  start(): Unsubscribe {
    this.isStarted = true;
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => {
      // A cancelled request is no attempt, so time spent offline costs none.
      if (isOnline) this.resumeProcessing();
      else this.activeRequest?.controller.abort();
    });
    const unsubscribeFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) this.resumeProcessing();
    });
    this.requestRun();
    return () => {
      this.isStarted = false;
      unsubscribeOnline();
      unsubscribeFocus();
      clearTimeout(this.timer);
      this.activeRequest?.controller.abort();
    };
  }

  /** Runs launch recovery once. A recording waits for it, because it deletes partial files. */
  ensureRecovered(): Promise<void> {
    // After a storage error the files stay, and the next launch recovers them.
    this.recovery ??= this.recoverDrafts().catch(() => undefined);
    return this.recovery;
  }

  subscribeToFinishedDrafts(listener: (draftId: string) => void): Unsubscribe {
    this.finishListeners.add(listener);
    return () => this.finishListeners.delete(listener);
  }

  /** Processes every draft that is due. */
  requestRun(): void {
    this.mutex
      .runExclusive(() => this.runDueDrafts())
      .catch(() => this.scheduleRun(STORAGE_RETRY_DELAY_MS));
  }

  /** Ends the draft's wait. A failed draft also gets its three attempts back. */
  async retryDraft(draftId: string): Promise<void> {
    const { database } = this.dependencies;
    if ((await getDraft(database, draftId))?.status === 'failed') {
      const changes = { status: 'pending', attempts: 0, errorCode: null, error: null } as const;
      await updateDraft(database, draftId, changes);
      this.listener.onDraftsChanged();
    }
    this.backoffEndTimes.delete(draftId);
    this.retryAfterEndTime = 0;
    this.requestRun();
  }

  /** Cancels the request in flight if its draft has been saved as a review or deleted. */
  async cancelObsoleteRequest(): Promise<void> {
    const request = this.activeRequest;
    if (request && (await getDraft(this.dependencies.database, request.draftId)) === null) {
      request.controller.abort();
    }
  }

  private async recoverDrafts(): Promise<void> {
    await resetInterruptedDrafts(this.dependencies.database);
    const partialCount = await recoverRecordings(this.dependencies);
    this.listener.onDraftsChanged();
    if (partialCount > 0) this.listener.onPartialRecordingDeleted();
  }

  private resumeProcessing(): void {
    this.backoffEndTimes.clear();
    this.requestRun();
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStarted) this.timer = setTimeout(() => this.requestRun(), delayMs);
  }

  private getWaitMs({ id }: Draft): number {
    return Math.max(this.backoffEndTimes.get(id) ?? 0, this.retryAfterEndTime) - Date.now();
  }

  private async runDueDrafts(): Promise<void> {
    await this.ensureRecovered();
    for (;;) {
      const unfinishedDrafts = (await listDrafts(this.dependencies.database)).filter(
        ({ status }) => status !== 'done' && status !== 'failed',
      );
      // The system suspends a backgrounded app's requests, which would waste attempts.
      const canSend = this.isStarted && onlineManager.isOnline() && focusManager.isFocused();
      if (!canSend || unfinishedDrafts.length === 0) return;

      const dueDraft = unfinishedDrafts.find((draft) => this.getWaitMs(draft) <= 0);
      if (dueDraft === undefined) {
        this.scheduleRun(Math.min(...unfinishedDrafts.map((draft) => this.getWaitMs(draft))));
        return;
      }
      await this.runDraft(dueDraft);
    }
  }

  private async runDraft(draft: Draft): Promise<void> {
    const controller = new AbortController();
    this.activeRequest = { draftId: draft.id, controller };
    const outcome = await processDraft(this.dependencies, draft, controller.signal, () =>
      this.listener.onDraftsChanged(),
    );
    this.activeRequest = null;

    if (outcome.kind === 'done') {
      this.finishListeners.forEach((listener) => listener(draft.id));
    } else if (outcome.kind !== 'removed' && this.isStarted) {
      await this.storeFailure(draft, outcome);
    }
  }

  private async storeFailure(draft: Draft, failure: DraftFailure): Promise<void> {
    const changes = getFailureChanges(failure, draft.attempts);
    if (changes.attempts !== undefined) {
      this.backoffEndTimes.set(draft.id, Date.now() + getBackoffMs(changes.attempts));
    }
    this.retryAfterEndTime = Date.now() + getRetryAfterMs(failure);
    await updateDraft(this.dependencies.database, draft.id, changes);
    this.listener.onDraftsChanged();
  }
}

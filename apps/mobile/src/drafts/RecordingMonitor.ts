import { MAX_RECORDING_SECONDS } from '../domain/duration';
import type { RecordingProgress, Unsubscribe } from '../services/types';

const SILENCE_LEVEL = 0.05;
const SILENCE_WARNING_MS = 4000;
const STALL_CHECK_INTERVAL_MS = 500;
const STALL_CHECK_COUNT = 4;

/** Why a recording ended without a tap on Stop. */
export type AutoStopReason = 'timeLimit' | 'interruption';

/** Follows the recorder's progress events, and decides when a recording has to stop. */
export class RecordingMonitor {
  progress: RecordingProgress = { elapsedMs: 0, level: 0 };
  private readonly listeners = new Set<() => void>();
  private readonly onAutoStop: (reason: AutoStopReason) => void;
  private lastSoundMs = 0;
  private missedCheckCount = 0;
  private stallTimer: ReturnType<typeof setInterval> | undefined;

  constructor(onAutoStop: (reason: AutoStopReason) => void) {
    this.onAutoStop = onAutoStop;
  }

  /** `listener` runs after each progress event, about ten times a second. */
  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly handleProgress = (progress: RecordingProgress): void => {
    this.progress = progress;
    this.missedCheckCount = 0;
    if (progress.level > SILENCE_LEVEL) this.lastSoundMs = progress.elapsedMs;
    this.listeners.forEach((listener) => listener());
    if (progress.elapsedMs >= MAX_RECORDING_SECONDS * 1000) this.onAutoStop('timeLimit');
  };

  getElapsedSeconds(): number {
    return Math.min(Math.floor(this.progress.elapsedMs / 1000), MAX_RECORDING_SECONDS);
  }

  isSilent(): boolean {
    return this.progress.elapsedMs - this.lastSoundMs >= SILENCE_WARNING_MS;
  }

  resetProgress(): void {
    this.lastSoundMs = 0;
    this.handleProgress({ elapsedMs: 0, level: 0 });
  }

  /**
   * On iOS a call ends the progress events without a final one. Checks are counted, and not timed,
   * so that a blocked JavaScript thread does not look like a stall.
   */
  startStallChecks(): void {
    this.stallTimer = setInterval(() => {
      this.missedCheckCount += 1;
      if (this.missedCheckCount >= STALL_CHECK_COUNT) this.onAutoStop('interruption');
    }, STALL_CHECK_INTERVAL_MS);
  }

  stopStallChecks(): void {
    clearInterval(this.stallTimer);
  }
}

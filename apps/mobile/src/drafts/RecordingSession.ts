import { focusManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';

import { insertDraft } from '../database/drafts';
import { deleteRecordings, resolveRecordingPath } from '../database/recordingFiles';
import type { Database } from '../database/schema';
import { MIN_RECORDING_MS } from '../domain/duration';
import type { Services, Unsubscribe } from '../services/types';
import { RecordingMonitor, type AutoStopReason } from './RecordingMonitor';
import { buildAudioPath, discardDraft, readRecordingDurationSec } from './recordings';

/** Five minutes take 2.4 MB. The rest is a margin for the database and for other apps. */
const MIN_FREE_BYTES = 10_000_000;

export type RecordingProblem =
  | 'permissionDenied'
  | 'diskFull'
  | 'startFailed'
  | 'tooShort'
  /** The recorder could not write a playable file. */
  | 'stopFailed'
  /** The audio is complete, but its draft could not be stored. */
  | 'storeFailed';

export type RecordingState =
  /** In `idle` the permission has just been granted in the system settings. */
  | { phase: 'starting' | 'recording' | 'stopping' | 'idle' | 'discarded' }
  | { phase: 'stored'; draftId: string; stopReason?: AutoStopReason }
  | { phase: 'failed'; problem: RecordingProblem };

export interface RecordingDependencies extends Pick<
  Services,
  'recorder' | 'microphonePermission' | 'files' | 'haptics' | 'keepAwake'
> {
  database: Database;
  restaurantId: string | null;
  ensureRecovered(): Promise<void>;
  onStateChanged(state: RecordingState): void;
}

/** Android reports its permission prompt as the background, and may answer before it returns. */
function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (focusManager.isFocused()) return resolve();
    const unsubscribe = focusManager.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/**
 * One visit to the Record screen, from the permission prompt to a stored draft. Commands run one
 * at a time and check the phase first, so a repeated tap does nothing. None of them rejects.
 */
export class RecordingSession {
  readonly monitor = new RecordingMonitor((reason) => void this.stopRecording(reason));
  private readonly dependencies: RecordingDependencies;
  private readonly mutex = new Mutex();
  private readonly draftId = createUuid();
  private readonly audioPath = buildAudioPath(this.draftId);
  private state: RecordingState = { phase: 'idle' };
  private isOpen = false;

  constructor(dependencies: RecordingDependencies) {
    this.dependencies = dependencies;
  }

  /** Starts recording. Closing the session, like backgrounding the app, keeps what was said. */
  open(): Unsubscribe {
    this.isOpen = true;
    const unsubscribeFocus = focusManager.subscribe((isFocused) => {
      if (!isFocused) void this.stopRecording('interruption');
    });
    void this.startRecording();
    return () => {
      this.isOpen = false;
      unsubscribeFocus();
      void this.stopRecording('interruption');
    };
  }

  async startRecording(): Promise<void> {
    if (this.state.phase !== 'idle' && this.state.phase !== 'failed') return;
    const { microphonePermission, files, ensureRecovered } = this.dependencies;
    this.setState({ phase: 'starting' });
    this.monitor.resetProgress();
    try {
      if (!(await microphonePermission.requestPermission())) return this.fail('permissionDenied');
      if ((await files.getFreeBytes()) < MIN_FREE_BYTES) return this.fail('diskFull');
      await ensureRecovered();
      await waitForForeground();
      await this.mutex.runExclusive(() => this.startRecorder());
    } catch {
      await this.deleteAudio();
      this.fail('startFailed');
    }
  }

  /** Stops and stores the recording. `stopReason` is absent when the user tapped Stop. */
  stopRecording(stopReason?: AutoStopReason): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.phase !== 'recording') return;
      const isPlayable = await this.stopRecorder();
      const isTooShort = this.monitor.progress.elapsedMs < MIN_RECORDING_MS;
      if (isPlayable && !isTooShort) return this.storeDraft(stopReason);
      await this.deleteAudio();
      this.fail(isTooShort ? 'tooShort' : 'stopFailed');
    });
  }

  /** Tries again to store the draft after `storeFailed`. */
  retryStoring(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.phase === 'failed') await this.storeDraft();
    });
  }

  /** Also deletes a draft that an automatic stop stored while the user was asked to confirm. */
  discardRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.phase === 'recording') await this.stopRecorder();
      await this.deleteAudio();
      this.setState({ phase: 'discarded' });
    });
  }

  /** Leaves `permissionDenied` if the permission has been granted since. */
  async recheckPermission(): Promise<void> {
    const { microphonePermission } = this.dependencies;
    const isGranted = await microphonePermission.checkPermission().catch(() => false);
    if (isGranted && this.state.phase === 'failed' && this.state.problem === 'permissionDenied') {
      this.setState({ phase: 'idle' });
    }
  }

  private setState(state: RecordingState): void {
    this.state = state;
    this.dependencies.onStateChanged(state);
  }

  private fail(problem: RecordingProblem): void {
    this.setState({ phase: 'failed', problem });
  }

  private async startRecorder(): Promise<void> {
    if (!this.isOpen) return;
    const { recorder, files, haptics, keepAwake } = this.dependencies;
    // iOS suppresses haptics while it records, so they come before the start and after the stop.
    haptics.triggerFeedback('impact');
    const path = resolveRecordingPath(files, this.audioPath);
    await recorder.startRecording(path, this.monitor.handleProgress);
    keepAwake.setKeepAwake(true);
    this.monitor.startStallChecks();
    this.setState({ phase: 'recording' });
  }

  /** Resolves with whether the recorder wrote a playable file. */
  private async stopRecorder(): Promise<boolean> {
    const { recorder, files, haptics, keepAwake } = this.dependencies;
    this.setState({ phase: 'stopping' });
    this.monitor.stopStallChecks();
    try {
      await recorder.stopRecording();
      return true;
    } catch {
      // Releasing the microphone can fail after the file has been finished.
      return (await readRecordingDurationSec(files, this.audioPath).catch(() => null)) !== null;
    } finally {
      keepAwake.setKeepAwake(false);
      haptics.triggerFeedback('impact');
    }
  }

  private async storeDraft(stopReason?: AutoStopReason): Promise<void> {
    try {
      await insertDraft(this.dependencies.database, {
        id: this.draftId,
        audioPath: this.audioPath,
        durationSec: this.monitor.getElapsedSeconds(),
        restaurantId: this.dependencies.restaurantId,
      });
    } catch {
      return this.fail('storeFailed');
    }
    this.setState({ phase: 'stored', draftId: this.draftId, stopReason });
  }

  /** A file that cannot be deleted now is left to launch recovery. */
  private deleteAudio(): Promise<void> {
    return deleteRecordings(this.dependencies.files, [this.audioPath])
      .then(() => discardDraft(this.dependencies, this.draftId))
      .catch(() => undefined);
  }
}

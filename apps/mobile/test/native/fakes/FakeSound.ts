import type { AudioSet, PlayBackType, RecordBackType } from 'react-native-nitro-sound';

/** Behaves like the native side of react-native-nitro-sound 0.2.19. */
export class FakeSound {
  recording?: { path: string; settings: AudioSet; isMeteringEnabled: boolean };
  playback?: { path: string; isPaused: boolean; positionMs: number };
  isAudioSessionActive = false;
  isRecordTimerRunning = false;
  subscriptionSeconds = 0.06;
  shouldFailStart = false;
  shouldFailStop = false;
  recordListener?: (event: RecordBackType) => void;
  playbackListener?: (event: PlayBackType) => void;
  endListener?: () => void;

  constructor(private readonly pathExists: (path: string) => boolean) {}

  setSubscriptionDuration(seconds: number) {
    this.subscriptionSeconds = seconds;
  }

  async startRecorder(path: string, settings: AudioSet, isMeteringEnabled: boolean) {
    this.isAudioSessionActive = true;
    await new Promise((resolve) => setTimeout(resolve, 5));
    const directory = path.slice(0, path.lastIndexOf('/'));
    if (this.shouldFailStart || !this.pathExists(directory)) throw new Error('start failed');
    this.recording = { path, settings, isMeteringEnabled };
    this.isRecordTimerRunning = true;
    return `file://${path}`;
  }

  /** Resolves also without a recorder. A failure releases the recorder but not its timer. */
  stopRecorder() {
    const hasFailed = this.shouldFailStop && this.recording !== undefined;
    this.recording = undefined;
    if (hasFailed) return Promise.reject(new Error('stop failed'));
    this.isRecordTimerRunning = false;
    this.isAudioSessionActive = false;
    return Promise.resolve('recorder already stopped');
  }

  /** Sends a progress event only if the listener was added before the start. */
  startPlayer(path: string) {
    if (!this.pathExists(path)) return Promise.reject(new Error('Audio file does not exist'));
    this.playback = { path, isPaused: false, positionMs: 0 };
    this.playbackListener?.({ currentPosition: 0, duration: 14_000 });
    return Promise.resolve(path);
  }

  stopPlayer() {
    this.playback = undefined;
    return Promise.resolve('Player stopped');
  }

  pausePlayer = () => this.updatePlayback({ isPaused: true });
  resumePlayer = () => this.updatePlayback({ isPaused: false });
  seekToPlayer = (positionMs: number) => this.updatePlayback({ positionMs });

  addRecordBackListener = (listener: FakeSound['recordListener']) =>
    (this.recordListener = listener);
  removeRecordBackListener = () => (this.recordListener = undefined);
  addPlayBackListener = (listener: FakeSound['playbackListener']) =>
    (this.playbackListener = listener);
  removePlayBackListener = () => (this.playbackListener = undefined);
  addPlaybackEndListener = (listener: () => void) => (this.endListener = listener);
  removePlaybackEndListener = () => (this.endListener = undefined);

  private updatePlayback(change: { isPaused?: boolean; positionMs?: number }) {
    if (!this.playback) return Promise.reject(new Error('No player instance'));
    Object.assign(this.playback, change);
    return Promise.resolve('Player updated');
  }
}

import type { SyncStore } from '../sync/SyncStore';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Runs one SQL statement and resolves with its rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<Record<string, unknown>[]>;
}

export interface RecordingProgress {
  elapsedMs: number;
  /** The input level, from 0 (silence) to 1 (full scale). */
  level: number;
}

export interface Recorder {
  /** Resolves once audio is being written to `path`. `onProgress` runs about every 100 ms. */
  startRecording(path: string, onProgress: (progress: RecordingProgress) => void): Promise<void>;
  /** Resolves once the file is complete. Rejects if no playable file could be written. */
  stopRecording(): Promise<void>;
}

export interface PlaybackListener {
  onProgress(progress: { positionMs: number; durationMs: number }): void;
  /** Runs when the audio ends, and when another playback or a recording replaces this one. */
  onEnd(): void;
}

/** Plays one file at a time. */
export interface Player {
  startPlayback(path: string, listener: PlaybackListener): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  seekPlayback(positionMs: number): Promise<void>;
  stopPlayback(): Promise<void>;
}

export interface MicrophonePermission {
  /** Shows the system prompt if the system allows it, and resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
  checkPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface FileEntry {
  name: string;
  modifiedAt: Date;
}

/** A FormData value: a `{ uri, name, type }` object on a phone, and a Blob elsewhere. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Every path is a plain path without a `file://` scheme. The three directories exist. */
export interface FileSystem {
  /** Permanent and excluded from device backups. */
  recordingsDirectory: string;
  /** Permanent and excluded from device backups; holds the sync installation id. */
  installationDirectory: string;
  /** A cache directory that the share sheet can read. */
  exportsDirectory: string;
  listFiles(directory: string): Promise<FileEntry[]>;
  fileExists(path: string): Promise<boolean>;
  readTextFile(path: string): Promise<string>;
  writeTextFile(path: string, text: string): Promise<void>;
  readBinaryFile(path: string): Promise<Uint8Array>;
  /** Resolves also when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  createAudioUploadPart(path: string): Promise<UploadPart>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the file was shared. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Haptics {
  triggerFeedback(kind: 'impact' | 'selection' | 'success' | 'warning'): void;
}

export interface KeepAwake {
  setKeepAwake(isEnabled: boolean): void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Resolves with false when the dialog is cancelled or dismissed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  showMessage(title: string, message: string): Promise<void>;
}

export interface SystemAppearance {
  /** Applies `scheme` to what the system draws for the app, such as dialogs and the keyboard. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

/** Everything that `App` needs from the device. */
export interface Services {
  openDatabase(): Promise<DatabaseConnection>;
  recorder: Recorder;
  player: Player;
  microphonePermission: MicrophonePermission;
  files: FileSystem;
  shareSheet: ShareSheet;
  connectivity: Connectivity;
  haptics: Haptics;
  keepAwake: KeepAwake;
  dialogs: Dialogs;
  systemAppearance: SystemAppearance;
  syncStore: SyncStore;
  apiBaseUrl: string;
}

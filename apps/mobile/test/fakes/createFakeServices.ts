import type { ConfirmationRequest, RecordingProgress, Services } from '../../src/services/types';
import { FINISHED_RECORDING } from '../support/finishedRecording';
import { openTestConnection } from '../support/testDatabase';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeSyncStore } from './FakeSyncStore';

function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let currentIsOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(currentIsOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(isOnline: boolean) {
      currentIsOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createFakeRecorder(files: FakeFileSystem) {
  let progressListener: ((progress: RecordingProgress) => void) | null = null;
  let recordingPath = '';
  return {
    startRecording: jest.fn((path: string, onProgress: (progress: RecordingProgress) => void) => {
      progressListener = onProgress;
      recordingPath = path;
      return files.writeTextFile(path, 'unfinished audio');
    }),
    stopRecording: jest.fn(() => {
      progressListener = null;
      return files.writeTextFile(recordingPath, FINISHED_RECORDING);
    }),
    emitProgress: (progress: RecordingProgress) => progressListener?.(progress),
  };
}

function mockAsync<Parameters extends unknown[], Result>(result: Result) {
  return jest.fn<Promise<Result>, Parameters>(() => Promise.resolve(result));
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** A device with real SQLite. Rendering the app twice with the same services is a relaunch. */
export function createFakeServices() {
  const files = new FakeFileSystem();
  const connection = openTestConnection();
  return {
    openDatabase: jest.fn(() => Promise.resolve(connection)),
    recorder: createFakeRecorder(files),
    player: {
      startPlayback: mockAsync<Parameters<Services['player']['startPlayback']>, void>(undefined),
      pausePlayback: mockAsync(undefined),
      resumePlayback: mockAsync(undefined),
      seekPlayback: mockAsync<[number], void>(undefined),
      stopPlayback: mockAsync(undefined),
    },
    microphonePermission: {
      requestPermission: mockAsync<[], boolean>(true),
      checkPermission: mockAsync<[], boolean>(true),
      openSettings: mockAsync(undefined),
    },
    files,
    shareSheet: { shareFile: mockAsync<[string, string], void>(undefined) },
    connectivity: createFakeConnectivity(),
    haptics: { triggerFeedback: jest.fn() },
    keepAwake: { setKeepAwake: jest.fn() },
    dialogs: {
      requestConfirmation: mockAsync<[ConfirmationRequest], boolean>(true),
      showMessage: mockAsync<[string, string], void>(undefined),
    },
    systemAppearance: { setColorScheme: jest.fn() },
    syncStore: new FakeSyncStore(),
    apiBaseUrl: 'https://api.test',
  } satisfies Services;
}

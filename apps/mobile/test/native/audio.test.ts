import { createAudioServices } from '../../src/native/audio';
import type { Player, Recorder } from '../../src/services/types';
import { disk, pathExists, resetDisk } from './fakes/fakeFs';
import { FakeSound } from './fakes/FakeSound';

jest.mock('react-native-fs', () => jest.requireActual<{ fakeFs: object }>('./fakes/fakeFs').fakeFs);
jest.mock('react-native-nitro-sound', () => ({
  createSound: () => mockSound,
}));

const NEW_PATH = '/documents/recordings/new.m4a';
const SAVED_PATH = '/documents/recordings/saved.m4a';

let mockSound: FakeSound;
let recorder: Recorder;
let player: Player;

function createListener() {
  return { onProgress: jest.fn(), onEnd: jest.fn() };
}

async function startPlayback() {
  const listener = createListener();
  await player.startPlayback(SAVED_PATH, listener);
  return listener;
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

beforeEach(() => {
  resetDisk();
  disk.files.set(SAVED_PATH, 'audio');
  mockSound = new FakeSound(pathExists);
  ({ recorder, player } = createAudioServices());
});

describe('recorder', () => {
  test('records to a plain path with metering and only the quality preset', async () => {
    await recorder.startRecording(NEW_PATH, jest.fn());

    expect(mockSound.recording).toEqual({
      path: NEW_PATH,
      settings: { AudioQuality: 'low' },
      isMeteringEnabled: true,
    });
  });

  test('sets the progress interval in seconds', () => {
    expect(mockSound.subscriptionSeconds).toBe(0.1);
  });

  test.each([
    [-160, 0],
    [-60, 0],
    [-30, 0.5],
    [0, 1],
    [3, 1],
    [undefined, 0],
  ])('reports %s dBFS as level %s', async (currentMetering, level) => {
    const onProgress = jest.fn();
    await recorder.startRecording(NEW_PATH, onProgress);

    mockSound.recordListener?.({ currentPosition: 1400, currentMetering });

    expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 1400, level });
  });

  test('a stop waits for a pending start', async () => {
    await Promise.all([recorder.startRecording(NEW_PATH, jest.fn()), recorder.stopRecording()]);

    expect(mockSound.recording).toBeUndefined();
  });

  test('a second start rejects and keeps the first recording', async () => {
    void recorder.startRecording(NEW_PATH, jest.fn());

    await expect(recorder.startRecording(SAVED_PATH, jest.fn())).rejects.toThrow('in progress');
    expect(mockSound.recording?.path).toBe(NEW_PATH);
  });

  test('a stop without a recording rejects', async () => {
    await expect(recorder.stopRecording()).rejects.toThrow('no active recording');
  });

  test('a failed start releases the audio session', async () => {
    mockSound.shouldFailStart = true;

    await expect(recorder.startRecording(NEW_PATH, jest.fn())).rejects.toThrow('start failed');
    expect(mockSound.isAudioSessionActive).toBe(false);
  });

  test('a failed stop rejects and ends the progress events', async () => {
    await recorder.startRecording(NEW_PATH, jest.fn());
    mockSound.shouldFailStop = true;

    await expect(recorder.stopRecording()).rejects.toThrow('stop failed');
    expect(mockSound).toMatchObject({ isRecordTimerRunning: false, recordListener: undefined });
  });

  test('records again after a failed stop', async () => {
    await recorder.startRecording(SAVED_PATH, jest.fn());
    mockSound.shouldFailStop = true;
    await expect(recorder.stopRecording()).rejects.toThrow();

    await recorder.startRecording(NEW_PATH, jest.fn());

    expect(mockSound.recording?.path).toBe(NEW_PATH);
  });

  test('a recording ends the playback', async () => {
    const listener = await startPlayback();

    await recorder.startRecording(NEW_PATH, jest.fn());

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
    expect(mockSound.playback).toBeUndefined();
  });
});

describe('player', () => {
  test('reports progress from the first event', async () => {
    const listener = await startPlayback();

    expect(listener.onProgress).toHaveBeenCalledWith({ positionMs: 0, durationMs: 14_000 });
  });

  test('pauses and resumes', async () => {
    await startPlayback();

    await player.pausePlayback();
    expect(mockSound.playback?.isPaused).toBe(true);
    await player.resumePlayback();
    expect(mockSound.playback?.isPaused).toBe(false);
  });

  test('seeks in milliseconds', async () => {
    await startPlayback();

    await player.seekPlayback(2500);

    expect(mockSound.playback?.positionMs).toBe(2500);
  });

  test('the end of the audio calls onEnd and releases the player', async () => {
    const listener = await startPlayback();

    mockSound.endListener?.();
    await flushPromises();

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
    expect(mockSound.playback).toBeUndefined();
  });

  test('a pause after the end of the audio resolves', async () => {
    await startPlayback();
    mockSound.endListener?.();

    await expect(player.pausePlayback()).resolves.toBeUndefined();
  });

  test('a second playback ends the first', async () => {
    const firstListener = await startPlayback();

    const secondListener = await startPlayback();

    expect(firstListener.onEnd).toHaveBeenCalledTimes(1);
    expect(secondListener.onEnd).not.toHaveBeenCalled();
  });

  test('a late end event of the first playback does not end the second', async () => {
    await startPlayback();
    const firstEndListener = mockSound.endListener;
    const secondListener = await startPlayback();

    firstEndListener?.();
    await flushPromises();

    expect(secondListener.onEnd).not.toHaveBeenCalled();
  });

  test('a stop releases the player without calling onEnd', async () => {
    const listener = await startPlayback();

    await player.stopPlayback();

    expect(mockSound.playback).toBeUndefined();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('a missing file rejects and leaves no listener', async () => {
    await expect(player.startPlayback(NEW_PATH, createListener())).rejects.toThrow('not exist');

    expect(mockSound).toMatchObject({ playbackListener: undefined, endListener: undefined });
  });

  test('a playback during a recording rejects', async () => {
    await recorder.startRecording(NEW_PATH, jest.fn());

    await expect(startPlayback()).rejects.toThrow('in progress');
  });
});

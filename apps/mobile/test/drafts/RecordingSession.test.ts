import { focusManager } from '@tanstack/react-query';

import { listDrafts } from '../../src/database/drafts';
import { listRecordingNames } from '../support/draftBuilders';
import { advanceTime } from '../support/fakeTimers';
import { createTestDevice, type TestDevice } from '../support/renderApp';
import { setUpQueueTests } from './queueHarness';
import { openSession } from './sessionHarness';

let device: TestDevice;
let closeSession: () => void;

async function startSession(elapsedMs = 0, restaurantId: string | null = null) {
  const opened = await openSession(device, restaurantId);
  closeSession = opened.closeSession;
  device.services.recorder.emitProgress({ elapsedMs, level: 0.6 });
  return opened;
}

async function expectNothingStored() {
  expect(await listDrafts(device.database)).toEqual([]);
  expect(await listRecordingNames(device)).toEqual([]);
}

setUpQueueTests();
beforeEach(async () => {
  device = await createTestDevice();
});
afterEach(() => closeSession());

describe('stopping', () => {
  it('stores a pending draft with its audio, duration and preset restaurant', async () => {
    const { session } = await startSession(14_300, 'restaurant-1');
    await session.stopRecording();

    const [audioPath] = await listRecordingNames(device);
    expect(await listDrafts(device.database)).toMatchObject([
      { status: 'pending', audioPath, durationSec: 14, restaurantId: 'restaurant-1' },
    ]);
  });

  it('keeps the screen awake only while recording', async () => {
    const { session } = await startSession(2000);
    expect(device.services.keepAwake.setKeepAwake).toHaveBeenLastCalledWith(true);
    await session.stopRecording();
    expect(device.services.keepAwake.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  it('gives a haptic at the start and at the stop', async () => {
    const { session } = await startSession(2000);
    await session.stopRecording();

    expect(device.services.haptics.triggerFeedback).toHaveBeenCalledTimes(2);
  });

  it('starts and stops the recorder once for double taps', async () => {
    const { session } = await startSession(2000);
    await session.startRecording();
    await Promise.all([session.stopRecording(), session.stopRecording()]);

    expect(device.services.recorder.startRecording).toHaveBeenCalledTimes(1);
    expect(device.services.recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  it('stops at five minutes and stores at most 300 seconds', async () => {
    const { getState } = await startSession(301_200);
    await advanceTime();

    expect(getState()).toMatchObject({ phase: 'stored', stopReason: 'timeLimit' });
    expect(await listDrafts(device.database)).toMatchObject([{ durationSec: 300 }]);
  });

  it.each<[string, () => void | Promise<void>]>([
    ['the app goes to the background', () => focusManager.setFocused(false)],
    ['the recorder stalls', () => advanceTime(2000)],
    ['the screen unmounts', () => closeSession()],
  ])('keeps what was said when %s', async (_, interruptRecording) => {
    const { getState } = await startSession(8000);
    await interruptRecording();
    await advanceTime();

    expect(getState()).toMatchObject({ phase: 'stored', stopReason: 'interruption' });
    expect(await listDrafts(device.database)).toMatchObject([{ durationSec: 8 }]);
  });

  it('keeps recording while progress arrives', async () => {
    const { getState } = await startSession();
    for (let elapsedMs = 1000; elapsedMs <= 10_000; elapsedMs += 1000) {
      await advanceTime(1000);
      device.services.recorder.emitProgress({ elapsedMs, level: 0.6 });
    }

    expect(getState()).toEqual({ phase: 'recording' });
  });

  it('stores nothing for a recording under a second', async () => {
    const { session, getState } = await startSession(900);
    await session.stopRecording('interruption');

    expect(getState()).toEqual({ phase: 'failed', problem: 'tooShort' });
    await expectNothingStored();
  });

  it('reports a recorder that could not finish the file', async () => {
    const { session, getState } = await startSession(5000);
    device.services.recorder.stopRecording.mockRejectedValueOnce(new Error('No space left'));
    await session.stopRecording();

    expect(getState()).toEqual({ phase: 'failed', problem: 'stopFailed' });
    await expectNothingStored();
  });

  it('keeps a finished file although the recorder reports an error', async () => {
    const { session, getState } = await startSession(5000);
    const { stopRecording } = device.services.recorder;
    const finishFile = stopRecording.getMockImplementation()!;
    stopRecording.mockImplementationOnce(() =>
      finishFile().then(() => Promise.reject(new Error('The audio session is busy'))),
    );
    await session.stopRecording();

    expect(getState()).toMatchObject({ phase: 'stored' });
  });

  it('keeps the audio when the database is full, and stores its draft on retry', async () => {
    const connection = await device.services.openDatabase();
    const { session, getState } = await startSession(5000);
    await connection.execute('PRAGMA query_only = ON', []);
    await session.stopRecording();
    expect(getState()).toEqual({ phase: 'failed', problem: 'storeFailed' });

    await connection.execute('PRAGMA query_only = OFF', []);
    await session.retryStoring();
    const [audioPath] = await listRecordingNames(device);
    expect(await listDrafts(device.database)).toMatchObject([{ audioPath, durationSec: 5 }]);
  });
});

describe('discarding', () => {
  it('stops the recorder and deletes the audio', async () => {
    const { session } = await startSession(5000);
    await session.discardRecording();

    expect(device.services.recorder.stopRecording).toHaveBeenCalledTimes(1);
    await expectNothingStored();
  });

  it('deletes the draft of a recording that has already stopped by itself', async () => {
    const { session } = await startSession(300_000);
    await session.discardRecording();

    await expectNothingStored();
  });
});

describe('starting', () => {
  it('does not record on a full disk', async () => {
    device.services.files.freeBytes = 1_000_000;
    const { getState } = await startSession();

    expect(getState()).toEqual({ phase: 'failed', problem: 'diskFull' });
    expect(device.services.recorder.startRecording).not.toHaveBeenCalled();
  });

  it('can start again after the recorder failed to start', async () => {
    device.services.recorder.startRecording.mockRejectedValueOnce(new Error('Microphone busy'));
    const { session, getState } = await startSession();
    expect(getState()).toEqual({ phase: 'failed', problem: 'startFailed' });

    await session.startRecording();
    expect(getState()).toEqual({ phase: 'recording' });
  });

  it('waits for the foreground after Android’s permission prompt', async () => {
    device.services.microphonePermission.requestPermission.mockImplementation(() => {
      focusManager.setFocused(false);
      return Promise.resolve(true);
    });
    const { getState } = await startSession();
    expect(getState()).toEqual({ phase: 'starting' });

    focusManager.setFocused(true);
    await advanceTime();
    expect(getState()).toEqual({ phase: 'recording' });
  });

  it('never opens the microphone if the screen closed during the permission prompt', async () => {
    device.services.microphonePermission.requestPermission.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 1000, true)),
    );
    await startSession();
    closeSession();
    await advanceTime(1000);

    expect(device.services.recorder.startRecording).not.toHaveBeenCalled();
  });
});

import { onlineManager } from '@tanstack/react-query';

import { listDrafts } from '../../src/database/drafts';
import { countReviews } from '../../src/database/reviewQueries';
import { deleteReview, saveReview } from '../../src/database/reviewWrites';
import { discardDraft } from '../../src/drafts/recordings';
import { addDraft, DRAFT_ID, listRecordingNames } from '../support/draftBuilders';
import { advanceTime } from '../support/fakeTimers';
import { createTestDevice, type TestDevice } from '../support/renderApp';
import { buildReviewValues } from '../support/reviewBuilders';
import { launchQueue, setUpQueueTests } from './queueHarness';
import { openSession } from './sessionHarness';

let device: TestDevice;

/** A kill is an operation that never returns, and timers that never fire. */
function createPendingPromise(): Promise<never> {
  jest.clearAllTimers();
  return new Promise(() => undefined);
}

function saveDraftAsReview() {
  return saveReview(device.database, {
    reviewId: DRAFT_ID,
    draftId: DRAFT_ID,
    values: buildReviewValues(),
  });
}

setUpQueueTests();
beforeEach(async () => {
  device = await createTestDevice();
});

describe('a launch after a kill', () => {
  it('while recording deletes the unplayable file and says so', async () => {
    await openSession(device);
    device.services.recorder.emitProgress({ elapsedMs: 5000, level: 0.6 });
    jest.clearAllTimers();
    const { onPartialRecordingDeleted } = await launchQueue(device);

    expect(await listRecordingNames(device)).toEqual([]);
    expect(onPartialRecordingDeleted).toHaveBeenCalledTimes(1);
  });

  it('right after the recorder stopped recovers the audio, with its date and duration', async () => {
    const { stopRecording } = device.services.recorder;
    const finishFile = stopRecording.getMockImplementation()!;
    stopRecording.mockImplementationOnce(() => finishFile().then(createPendingPromise));
    const createdAt = new Date().toISOString();
    const { session } = await openSession(device);
    device.services.recorder.emitProgress({ elapsedMs: 5000, level: 0.6 });
    void session.stopRecording();
    await advanceTime(86_400_000);
    expect(await listDrafts(device.database)).toEqual([]);

    await launchQueue(device);
    expect(await listDrafts(device.database)).toMatchObject([
      { status: 'done', createdAt, durationSec: 2 },
    ]);
  });

  it('with a pending draft processes it once', async () => {
    await addDraft(device);
    await launchQueue(device);

    expect(await listDrafts(device.database)).toMatchObject([{ id: DRAFT_ID, status: 'done' }]);
  });

  it.each([
    ['transcribe', 'transcribing', ['transcribe', 'transcribe', 'structure']],
    ['structure', 'structuring', ['transcribe', 'structure', 'structure']],
  ] as const)('during /%s repeats only that step', async (route, status, expectedRoutes) => {
    await addDraft(device);
    device.api.setReply(route, createPendingPromise);
    await launchQueue(device);
    expect(await listDrafts(device.database)).toMatchObject([{ status }]);

    device.api.restoreReply(route);
    await launchQueue(device);
    expect(device.api.requests.map((request) => request.route)).toEqual(expectedRoutes);
    expect(await listDrafts(device.database)).toMatchObject([{ status: 'done', attempts: 0 }]);
  });

  it('shows an interrupted draft as pending while offline', async () => {
    await addDraft(device, { status: 'transcribing' });
    onlineManager.setOnline(false);
    await launchQueue(device);

    expect(await listDrafts(device.database)).toMatchObject([{ status: 'pending' }]);
  });

  it('in the Editor keeps the finished draft and sends nothing', async () => {
    await addDraft(device, { status: 'done' });
    await launchQueue(device);

    expect(await listDrafts(device.database)).toMatchObject([{ status: 'done' }]);
    expect(device.api.requests).toEqual([]);
  });

  it('after Save keeps one review with its audio, and no draft', async () => {
    await addDraft(device, { status: 'done' });
    await saveDraftAsReview();
    await launchQueue(device);

    expect(await countReviews(device.database)).toBe(1);
    expect(await listRecordingNames(device)).toHaveLength(1);
    expect(await listDrafts(device.database)).toEqual([]);
  });

  it('between deleting a review and deleting its audio finishes the deletion', async () => {
    await addDraft(device, { status: 'done' });
    await saveDraftAsReview();
    await deleteReview(device.database, DRAFT_ID);
    await launchQueue(device);

    expect(await listRecordingNames(device)).toEqual([]);
    expect(await listDrafts(device.database)).toEqual([]);
  });

  it('while deleting a draft never uploads its audio', async () => {
    const { files } = device.services;
    const deleteFile = files.deleteFile;
    await addDraft(device);
    files.deleteFile = (path) => deleteFile(path).then(createPendingPromise);
    void discardDraft({ database: device.database, files }, DRAFT_ID);
    await advanceTime();
    await launchQueue(device);

    expect(device.api.requests).toEqual([]);
  });
});

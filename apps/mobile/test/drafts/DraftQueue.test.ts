import { focusManager, onlineManager } from '@tanstack/react-query';

import { cannedResponses } from '../../dev/aiStandIn/cannedResponses';
import { getDraft, listDrafts } from '../../src/database/drafts';
import { toCalendarDate } from '../../src/domain/dates';
import { discardDraft } from '../../src/drafts/recordings';
import type { FakeReply } from '../fakes/FakeApiServer';
import { addDraft, buildClientErrorReply, DRAFT_ID } from '../support/draftBuilders';
import { advanceTime } from '../support/fakeTimers';
import { createTestDevice, type TestDevice } from '../support/renderApp';
import { addReview, buildDish } from '../support/reviewBuilders';
import { launchQueue, setUpQueueTests } from './queueHarness';

const SERVER_ERROR: FakeReply = { status: 500, body: {} };

let device: TestDevice;
const readDraft = (draftId = DRAFT_ID) => getDraft(device.database, draftId);

setUpQueueTests();
beforeEach(async () => {
  device = await createTestDevice();
  await addDraft(device);
});

describe('processing', () => {
  it('stores the transcript and the structured review', async () => {
    const { onDraftFinished } = await launchQueue(device);

    expect(await readDraft()).toMatchObject({
      status: 'done',
      transcript: cannedResponses.transcribe.text,
      structuredReview: cannedResponses.structure,
    });
    expect(onDraftFinished.mock.calls).toEqual([[DRAFT_ID]]);
  });

  it('sends the known names and the day of the recording', async () => {
    const createdAt = '2026-03-04T12:00:00.000Z';
    await addDraft(device, { createdAt });
    await addReview(device.database, {
      restaurantName: 'Café Été',
      dishes: [buildDish('Phở', 'liked')],
    });
    await launchQueue(device);

    const [transcribe, structure] = device.api.requests;
    expect((transcribe?.body as FormData).getAll('vocabulary')).toEqual(['Café Été', 'Phở']);
    expect(structure?.body).toEqual({
      transcript: cannedResponses.transcribe.text,
      knownRestaurants: ['Café Été'],
      knownDishes: ['Phở'],
      recordingDate: toCalendarDate(createdAt),
    });
  });

  it('drops an invalid AI value and keeps the rest', async () => {
    device.api.setReply('structure', {
      status: 200,
      body: { ...cannedResponses.structure, rating: 9 },
    });
    await launchQueue(device);

    expect((await readDraft())?.structuredReview).toEqual({
      ...cannedResponses.structure,
      rating: null,
    });
  });

  it('sends one request at a time, for the newest draft first', async () => {
    await advanceTime(1000);
    await addDraft(device, { id: 'newer' });
    device.api.setReply('transcribe', 'noResponse');
    const { queue } = await launchQueue(device);
    queue.requestRun();
    await advanceTime();

    expect(device.api.requests).toHaveLength(1);
    expect(await listDrafts(device.database)).toMatchObject([
      { id: 'newer', status: 'transcribing' },
      { id: DRAFT_ID, status: 'pending' },
    ]);
  });

  it('cancels the request of a deleted draft, and does not bring the draft back', async () => {
    device.api.setReply('structure', 'noResponse');
    const { queue, onDraftFinished } = await launchQueue(device);
    await discardDraft({ database: device.database, files: device.services.files }, DRAFT_ID);
    await queue.cancelObsoleteRequest();
    await advanceTime();

    expect(device.api.requests[1]?.config.signal?.aborted).toBe(true);
    expect(await readDraft()).toBeNull();
    expect(onDraftFinished).not.toHaveBeenCalled();
  });

  it('sends nothing more for a draft that was deleted during transcription', async () => {
    device.api.setReply('transcribe', async () => {
      await discardDraft({ database: device.database, files: device.services.files }, DRAFT_ID);
      return { status: 200, body: cannedResponses.transcribe };
    });
    await launchQueue(device);

    expect(device.api.countRequests('structure')).toBe(0);
  });
});

describe('failure rules', () => {
  it.each<[string, FakeReply, string]>([
    ['a network error', 'networkError', 'network'],
    ['a 5xx', SERVER_ERROR, 'unavailable'],
    ['a captive portal’s page', { status: 200, body: '<html>' }, 'invalidResponse'],
  ])('counts %s as an attempt', async (_, reply, errorCode) => {
    device.api.setReply('transcribe', reply);
    await launchQueue(device);

    expect(await readDraft()).toMatchObject({ status: 'pending', attempts: 1, errorCode });
  });

  it.each([
    ['transcribe', 60_000],
    ['structure', 30_000],
  ] as const)('counts a /%s timeout as an attempt after %d ms', async (route, timeoutMs) => {
    device.api.setReply(route, 'noResponse');
    await launchQueue(device);

    await advanceTime(timeoutMs - 1);
    expect(await readDraft()).toMatchObject({ attempts: 0 });
    await advanceTime(1);
    expect(await readDraft()).toMatchObject({
      status: 'pending',
      attempts: 1,
      errorCode: 'timeout',
    });
  });

  it('backs off for 5 and then 20 seconds', async () => {
    const startTime = Date.now();
    const requestTimes: number[] = [];
    device.api.setReply('transcribe', () => {
      requestTimes.push(Date.now() - startTime);
      return SERVER_ERROR;
    });
    await launchQueue(device);
    await advanceTime(600_000);

    expect(requestTimes).toEqual([0, 5000, 25_000]);
  });

  it('fails after three attempts, and stays failed on reconnect', async () => {
    device.api.setReply('transcribe', SERVER_ERROR);
    await launchQueue(device);
    await advanceTime(25_000);
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    await advanceTime();

    expect(await readDraft()).toMatchObject({ status: 'failed', attempts: 3 });
  });

  it('fails at once on a 4xx and keeps its message', async () => {
    device.api.setReply(
      'transcribe',
      buildClientErrorReply('no_speech', 'No speech was detected.'),
    );
    await launchQueue(device);
    await advanceTime(600_000);

    expect(await readDraft()).toMatchObject({
      status: 'failed',
      errorCode: 'no_speech',
      error: 'No speech was detected.',
    });
    expect(device.api.requests).toHaveLength(1);
  });

  it('fails without a request when the audio file is missing', async () => {
    device.services.files.contents.clear();
    await launchQueue(device);

    expect(await readDraft()).toMatchObject({ status: 'failed', errorCode: 'audioMissing' });
    expect(device.api.requests).toEqual([]);
  });

  it('holds every draft until Retry-After has passed, also across a reconnect', async () => {
    await addDraft(device, { id: 'other' });
    device.api.setReply('transcribe', { status: 503, body: {}, headers: { 'retry-after': '45' } });
    await launchQueue(device);
    device.api.restoreReply('transcribe');
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);

    await advanceTime(44_999);
    expect(device.api.requests).toHaveLength(1);
    await advanceTime(1);
    expect(await listDrafts(device.database)).toMatchObject([
      { status: 'done' },
      { status: 'done' },
    ]);
  });

  it('resumes at the step that failed', async () => {
    device.api.setReply('structure', SERVER_ERROR);
    await launchQueue(device);
    device.api.restoreReply('structure');
    await advanceTime(5000);

    expect(device.api.requests.map(({ route }) => route)).toEqual([
      'transcribe',
      'structure',
      'structure',
    ]);
    expect(await readDraft()).toMatchObject({ status: 'done', errorCode: null });
  });

  it('gives a failed draft three new attempts on retry', async () => {
    await addDraft(device, { status: 'failed', attempts: 3 });
    device.api.setReply('transcribe', SERVER_ERROR);
    const { queue } = await launchQueue(device);
    await queue.retryDraft(DRAFT_ID);
    await advanceTime();

    expect(await readDraft()).toMatchObject({ status: 'pending', attempts: 1 });
  });

  it('ends the backoff of a pending draft on retry', async () => {
    device.api.setReply('transcribe', SERVER_ERROR);
    const { queue } = await launchQueue(device);
    await queue.retryDraft(DRAFT_ID);
    await advanceTime();

    expect(await readDraft()).toMatchObject({ status: 'pending', attempts: 2 });
  });

  it('carries on once a full database accepts writes again', async () => {
    const connection = await device.services.openDatabase();
    await connection.execute('PRAGMA query_only = ON', []);
    await launchQueue(device);
    await connection.execute('PRAGMA query_only = OFF', []);
    await advanceTime(30_000);

    expect(await readDraft()).toMatchObject({ status: 'done' });
  });
});

describe('connectivity and foreground', () => {
  it('waits offline without using an attempt, and runs on reconnect', async () => {
    onlineManager.setOnline(false);
    await launchQueue(device);
    await advanceTime(600_000);
    expect(await readDraft()).toMatchObject({ status: 'pending', attempts: 0 });

    onlineManager.setOnline(true);
    await advanceTime();
    expect(await readDraft()).toMatchObject({ status: 'done' });
  });

  it('counts no attempt when the connection drops during a request', async () => {
    device.api.setReply('transcribe', 'noResponse');
    await launchQueue(device);
    onlineManager.setOnline(false);
    await advanceTime();

    expect(await readDraft()).toMatchObject({ status: 'pending', attempts: 0 });
  });

  it('uses no attempts in the background, and runs on return', async () => {
    device.api.setReply('transcribe', SERVER_ERROR);
    await launchQueue(device);
    focusManager.setFocused(false);
    await advanceTime(600_000);
    device.api.restoreReply('transcribe');
    focusManager.setFocused(true);
    await advanceTime();

    expect(await readDraft()).toMatchObject({ status: 'done', attempts: 1 });
  });
});

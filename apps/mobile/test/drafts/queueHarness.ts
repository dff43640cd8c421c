import { createApiClient } from '../../src/api/createApiClient';
import { DraftQueue } from '../../src/drafts/DraftQueue';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';
import type { TestDevice } from '../support/renderApp';

const stopFunctions: (() => void)[] = [];

/** Gives each test of the file fake timers and a device that is online and in the foreground. */
export function setUpQueueTests(): void {
  beforeEach(installFakeTimers);
  afterEach(() => {
    stopFunctions.splice(0).forEach((stopQueue) => stopQueue());
    jest.useRealTimers();
  });
}

/** Starts a queue, as a launch does, and lets it run until it has to wait. */
export async function launchQueue({ database, services }: TestDevice) {
  const listener = { onDraftsChanged: jest.fn(), onPartialRecordingDeleted: jest.fn() };
  const apiClient = createApiClient(services.apiBaseUrl);
  const queue = new DraftQueue({ database, files: services.files, apiClient }, listener);
  const onDraftFinished = jest.fn();
  queue.subscribeToFinishedDrafts(onDraftFinished);
  const stopQueue = queue.start();
  stopFunctions.push(stopQueue);
  await advanceTime();
  return { queue, stopQueue, onDraftFinished, ...listener };
}

import { act, waitFor } from '@testing-library/react-native';

import type { ApiRoute, FakeApiServer, FakeReply } from '../fakes/FakeApiServer';

/** Keeps each request to `route` pending until the test answers it. Numbers start at 1. */
export function holdReplies(api: FakeApiServer, route: ApiRoute) {
  const resolvers: ((reply: FakeReply) => void)[] = [];
  api.setReply(route, () => new Promise((resolve) => resolvers.push(resolve)));

  function waitForRequest(requestNumber: number): Promise<void> {
    return waitFor(() => expect(resolvers.length).toBeGreaterThanOrEqual(requestNumber));
  }

  async function answerRequest(requestNumber: number, body: unknown): Promise<void> {
    await waitForRequest(requestNumber);
    resolvers[requestNumber - 1]?.({ status: 200, body });
    await flushPendingWork();
  }

  return { waitForRequest, answerRequest };
}

/** Runs the promise chains that have started, before a test asserts that nothing happened. */
export function flushPendingWork(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve, 20)));
}

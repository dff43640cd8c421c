import { cannedResponses } from '../../dev/aiStandIn/cannedResponses';
import type { ApiError } from '../../src/api/ApiError';
import { createApiClient } from '../../src/api/createApiClient';
import { FakeApiServer, type FakeReply } from '../fakes/FakeApiServer';

function createClient() {
  const api = new FakeApiServer();
  return { api, client: createApiClient('https://api.test') };
}

function getFailure(request: Promise<unknown>) {
  return request.then(
    () => null,
    (error: ApiError) => error.failure,
  );
}

function requestSummary(reply: FakeReply, signal?: AbortSignal) {
  const { api, client } = createClient();
  api.setReply('summary', reply);
  return getFailure(client.generateSummary({ context: '[]' }, signal));
}

afterEach(() => jest.useRealTimers());

test('resolves with the response body', async () => {
  const { client } = createClient();

  await expect(client.generateSummary({ context: '[]' })).resolves.toEqual(cannedResponses.summary);
});

test('uploads each vocabulary name as a repeated form field', async () => {
  const { api, client } = createClient();

  await client.transcribeAudio(new Blob(['audio']), ['Phở Lotus', 'Pad Thai']);

  expect((api.requests[0]?.body as FormData).getAll('vocabulary')).toEqual([
    'Phở Lotus',
    'Pad Thai',
  ]);
});

test('classifies a failed connection as a network failure', async () => {
  expect(await requestSummary('networkError')).toEqual({ kind: 'network' });
});

test('classifies a 503 as unavailable, with its Retry-After', async () => {
  const failure = await requestSummary({ status: 503, body: {}, headers: { 'retry-after': '7' } });

  expect(failure).toEqual({ kind: 'unavailable', retryAfterSeconds: 7 });
});

test('classifies a 4xx as refused, with its code and detail', async () => {
  const body = { code: 'no_speech', detail: 'No speech.' };

  expect(await requestSummary({ status: 422, body })).toEqual({ kind: 'refused', ...body });
});

test('classifies a 4xx from a proxy as refused, without a code', async () => {
  const failure = await requestSummary({ status: 413, body: '<html>' });

  expect(failure).toEqual({ kind: 'refused', code: null, detail: 'HTTP 413' });
});

test('classifies the 200 of a captive portal as an invalid response', async () => {
  const failure = await requestSummary({ status: 200, body: '<html>Sign in</html>' });

  expect(failure).toEqual({ kind: 'invalidResponse' });
});

test('classifies an abort by the caller as cancelled', async () => {
  const controller = new AbortController();
  const failure = requestSummary('noResponse', controller.signal);

  controller.abort();

  expect(await failure).toEqual({ kind: 'cancelled' });
});

test('times a JSON request out after 30 s', async () => {
  jest.useFakeTimers();
  const failure = requestSummary('noResponse');

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await failure).toEqual({ kind: 'timeout' });
});

test('times an upload out after 60 s and no sooner', async () => {
  jest.useFakeTimers();
  const { api, client } = createClient();
  api.setReply('transcribe', 'noResponse');
  const onFailure = jest.fn();
  void getFailure(client.transcribeAudio(new Blob(['audio']), [])).then(onFailure);

  await jest.advanceTimersByTimeAsync(59_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onFailure).toHaveBeenCalledWith({ kind: 'timeout' });
});

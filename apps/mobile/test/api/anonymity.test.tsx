import { screen, waitFor } from '@testing-library/react-native';

import { cannedResponses } from '../../dev/aiStandIn/cannedResponses';
import { updateSettings } from '../../src/database/settings';
import type { FakeApiServer } from '../fakes/FakeApiServer';
import { sendQuestion } from '../screens/Advisor/advisorActions';
import { saveReviewForm } from '../screens/ReviewEditor/editorActions';
import { recordVoiceNote } from '../support/captureActions';
import { createTestDevice, renderApp } from '../support/renderApp';
import { addReview, buildDish } from '../support/reviewBuilders';
import { openTab, pressButton } from '../support/userActions';

const UUID_PATTERN = /[0-9a-f]{8}-?([0-9a-f]{4}-?){3}[0-9a-f]{12}/i;

/** Records and saves a review, reads its summary and asks the Advisor, which uses every route. */
async function runSession(syncEnabled: boolean) {
  const device = await createTestDevice();
  await updateSettings(device.database, { syncEnabled });
  await addReview(device.database, { restaurantName: 'Casa', dishes: [buildDish('Mole')] });
  await renderApp(device);

  await recordVoiceNote(device);
  await saveReviewForm();
  await screen.findByText(cannedResponses.summary.summary);
  await pressButton('Restaurants');
  await openTab('Advisor');
  await sendQuestion();
  await screen.findByText(cannedResponses.advisor.answer);
  return device;
}

function getFields({ body }: FakeApiServer['requests'][number]): [string, unknown][] {
  return body instanceof FormData ? [...body.entries()] : Object.entries(body as object);
}

describe.each([false, true])('in a session with syncEnabled=%s', (syncEnabled) => {
  let device: Awaited<ReturnType<typeof runSession>>;

  beforeEach(async () => {
    device = await runSession(syncEnabled);
  });

  test('requests go to the four API routes, with only the documented fields', () => {
    const fieldNamesByUrl = device.api.requests.map((request) => [
      `${request.config.baseURL}${request.config.url}`,
      [...new Set(getFields(request).map(([name]) => name))].sort(),
    ]);

    expect(fieldNamesByUrl).toEqual([
      ['https://api.test/transcribe', ['audio', 'vocabulary']],
      [
        'https://api.test/structure',
        ['knownDishes', 'knownRestaurants', 'recordingDate', 'transcript'],
      ],
      ['https://api.test/summary', ['context']],
      ['https://api.test/advisor', ['context', 'currentDate', 'question']],
    ]);
  });

  test('no request carries a UUID, a cookie or an identifying header', () => {
    expect(device.api.requests).toHaveLength(4);
    for (const request of device.api.requests) {
      const { config } = request;
      expect(JSON.stringify(getFields(request))).not.toMatch(UUID_PATTERN);
      expect(Object.keys(config.headers).sort()).toEqual(['Accept', 'Content-Type']);
      expect(config.withCredentials).toBe(false);
      expect(config.params).toBeUndefined();
      expect(config.auth).toBeUndefined();
    }
  });

  test(`the personal cloud is ${syncEnabled ? '' : 'not '}contacted`, async () => {
    await waitFor(() =>
      expect(device.services.syncStore.cloud.requestCounts.list > 0).toBe(syncEnabled),
    );
  });
});

import { expect, test, type Page, type Request } from '@playwright/test';

import { askQuestion } from './support/advisor';
import { getButton, getText, openApp, openTab } from './support/app';
import { saveReview } from './support/editor';
import { recordVoiceNote } from './support/recording';
import { createDriveAccount, turnSyncOn } from './support/sync';

const API_PATH = '/ai-stand-in/canned';

/** Leaves out the preview's own page, scripts, fonts and database engine. */
function listDataUrls(requests: Request[], page: Page): string[] {
  const previewUrl = new URL('.', page.url()).href;
  return requests
    .map((request) => request.url())
    .filter((url) => url.startsWith('http'))
    .filter((url) => url !== page.url() && !url.startsWith(`${previewUrl}assets/`));
}

test('the app contacts only the API and, once sync is on, the personal cloud', async ({
  page,
  context,
}) => {
  const requests: Request[] = [];
  context.on('request', (request) => requests.push(request));
  await openApp(page, { notebook: 'sample', ai: 'canned', driveAccount: createDriveAccount() });
  const { origin } = new URL(page.url());
  const apiUrls = ['transcribe', 'structure', 'summary', 'advisor'].map(
    (route) => `${origin}${API_PATH}/${route}`,
  );

  await recordVoiceNote(page);
  await saveReview(page);
  await expect(getText(page, /^Updated today/)).toBeVisible();
  await getButton(page, 'Restaurants').click();
  await openTab(page, 'Search');
  await openTab(page, 'Advisor');
  await askQuestion(page, 'Where should I eat tonight?');
  expect(listDataUrls(requests.splice(0), page)).toEqual(apiUrls);

  await turnSyncOn(page);
  await expect(getText(page, 'Up to date')).toBeVisible();
  const syncUrls = listDataUrls(requests, page);
  expect(syncUrls).not.toEqual([]);
  expect(syncUrls.filter((url) => !url.startsWith(`${origin}/drive/`))).toEqual([]);
});

import { expect, type Page } from '@playwright/test';

import { getButton, getText } from '../support/app';
import { defineScene } from '../support/defineScene';
import {
  confirmDeleteAllData,
  createDriveAccount,
  openDeleteAllData,
  setDriveControls,
  turnSyncOn,
} from '../support/sync';

function defineSyncScene(
  name: string,
  options: { driveAccess?: string; isLong?: boolean },
  arrangeState: (page: Page, driveAccount: string) => Promise<void>,
) {
  const driveAccount = createDriveAccount();
  defineScene(name, { notebook: 'sample', driveAccount, ...options }, (page) =>
    arrangeState(page, driveAccount),
  );
}

async function expectStatus(page: Page, status: string) {
  await turnSyncOn(page);
  await expect(getText(page, status)).toBeVisible();
}

defineSyncScene('sync-up-to-date', { isLong: true }, (page) => expectStatus(page, 'Up to date'));

defineSyncScene('sync-syncing', {}, async (page) => {
  await page.route('**/drive/**', () => {});
  await expectStatus(page, 'Syncing…');
});

defineSyncScene('sync-signed-out', { driveAccess: 'signedOut', isLong: true }, (page) =>
  expectStatus(page, 'Unavailable: not signed in to Google'),
);

defineSyncScene('sync-consent-refused', { driveAccess: 'refused' }, (page) =>
  expectStatus(page, 'Unavailable: access not allowed'),
);

defineSyncScene('sync-storage-full', {}, async (page, driveAccount) => {
  await setDriveControls(page, driveAccount, { isStorageFull: true });
  await expectStatus(page, 'Unavailable: storage is full');
});

for (const [name, fileText, status] of [
  ['sync-app-too-old', '{"schemaVersion":2}', 'Unavailable: this app is too old'],
  ['sync-invalid-file', '{"schemaVer', 'Partly up to date'],
] as const) {
  defineSyncScene(name, {}, async (page, driveAccount) => {
    const headers = { Authorization: `Bearer ${driveAccount}` };
    const session = await page.request.post('/drive/upload/drive/v3/files?uploadType=resumable', {
      headers,
      data: { name: 'device-other.json', parents: ['appDataFolder'] },
    });
    await page.request.put(`/drive${session.headers().location}`, { headers, data: fileText });
    await expectStatus(page, status);
  });
}

defineSyncScene('sync-offline-deletion-pending', {}, async (page) => {
  await expectStatus(page, 'Up to date');
  await page.context().setOffline(true);
  await openDeleteAllData(page);
  await confirmDeleteAllData(page);
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Unavailable: you’re offline')).toBeVisible();
});

defineSyncScene('delete-all-sync-off', { isLong: true }, async (page) => {
  await openDeleteAllData(page);
  await expect(getText(page, 'Any cloud copy remains')).toBeVisible();
});

defineSyncScene('delete-all-sync-on', {}, async (page) => {
  await expectStatus(page, 'Up to date');
  await openDeleteAllData(page);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
});

defineSyncScene('delete-all-done', {}, async (page) => {
  await openDeleteAllData(page);
  await confirmDeleteAllData(page);
});

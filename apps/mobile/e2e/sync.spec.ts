import { expect, test as baseTest, type Page } from '@playwright/test';

import { answerDialog, getButton, getText, getTextbox, openApp, openTab } from './support/app';
import {
  confirmDeleteAllData,
  createDriveAccount,
  openDeleteAllData,
  openSyncedDevice,
  setDriveControls,
  syncNow,
  waitForUpload,
} from './support/sync';

const LATEST_NOTES = 'Book the window table. It fills up by seven on Fridays.';

/** Device A has the sample notebook, and device B has received it through the Drive stand-in. */
const test = baseTest.extend<{ devices: { deviceA: Page; deviceB: Page; driveAccount: string } }>({
  devices: async ({ page: deviceA, browser }, provideFixture) => {
    const driveAccount = createDriveAccount();
    await setDriveControls(deviceA, driveAccount, { maxPageSize: 1 });
    await openSyncedDevice(deviceA, { notebook: 'sample', driveAccount });
    const contextB = await browser.newContext();
    const deviceB = await contextB.newPage();
    await openSyncedDevice(deviceB, { notebook: 'empty', driveAccount });
    await provideFixture({ deviceA, deviceB, driveAccount });
    await contextB.close();
  },
});

async function openBlueLanternReviews(page: Page) {
  await openTab(page, 'Restaurants');
  await getButton(page, /^Blue Lantern/).click();
  await page.getByRole('tab', { name: /^Reviews/ }).click();
}

async function deleteLatestReview(page: Page) {
  await openBlueLanternReviews(page);
  await getText(page, LATEST_NOTES).click();
  await getButton(page, 'Delete review').click();
  await Promise.all([waitForUpload(page), answerDialog(page, 'Delete')]);
}

/** Starts a sync without leaving the open screen. */
async function reconnectDevice(page: Page) {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}

test('acceptance 11: a review deleted on device A disappears on device B after sync', async ({
  devices: { deviceA, deviceB },
}) => {
  await openBlueLanternReviews(deviceB);
  await expect(getText(deviceB, LATEST_NOTES)).toBeVisible();

  await deleteLatestReview(deviceA);
  await reconnectDevice(deviceB);

  await expect(deviceB.getByRole('tab', { name: 'Reviews 2' })).toBeVisible();
  await expect(getText(deviceB, LATEST_NOTES)).toBeHidden();
});

test('an open edit survives the deletion of its review on another device', async ({
  devices: { deviceA, deviceB },
}) => {
  await openBlueLanternReviews(deviceB);
  await getText(deviceB, LATEST_NOTES).click();
  await getButton(deviceB, 'Edit').click();
  await getTextbox(deviceB, 'Notes').fill('Edited on B');
  await deleteLatestReview(deviceA);
  await Promise.all([waitForUpload(deviceB), reconnectDevice(deviceB)]);

  await Promise.all([waitForUpload(deviceB), getButton(deviceB, 'Save review').click()]);
  await reconnectDevice(deviceA);

  await expect(getText(deviceA, 'Edited on B')).toBeVisible();
});

test('a voice review from another device says where its recording is', async ({
  devices: { deviceB },
}) => {
  await openBlueLanternReviews(deviceB);

  await getText(deviceB, LATEST_NOTES).click();

  await expect(getText(deviceB, 'The recording is on the phone that made it.')).toBeVisible();
});

test('Delete all data with sync on empties the other device', async ({
  devices: { deviceA, deviceB },
}) => {
  await openDeleteAllData(deviceA);
  await Promise.all([waitForUpload(deviceA), confirmDeleteAllData(deviceA)]);

  await syncNow(deviceB);

  await openTab(deviceB, 'Restaurants');
  await expect(getText(deviceB, /^No restaurants yet/)).toBeVisible();
});

test('after Delete all data with sync off, turning sync on restores the notebook', async ({
  devices: { deviceB, driveAccount },
}) => {
  await deviceB.getByRole('switch', { name: 'Sync with Google Drive' }).click();
  await openDeleteAllData(deviceB);
  await confirmDeleteAllData(deviceB);
  await openApp(deviceB, { driveAccount });
  await expect(getText(deviceB, /^No restaurants yet/)).toBeVisible();

  await openSyncedDevice(deviceB, { driveAccount });

  await openTab(deviceB, 'Restaurants');
  await expect(getButton(deviceB, /^Blue Lantern/)).toBeVisible();
});

import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { AccountControls } from '../../dev/driveStandIn/accounts';
import { getButton, getText, openApp, openTab, type AppOptions } from './app';

/** A Drive stand-in account that no other test uses. */
export function createDriveAccount(): string {
  return randomUUID();
}

export async function setDriveControls(
  page: Page,
  driveAccount: string,
  controls: Partial<AccountControls>,
): Promise<void> {
  const headers = { Authorization: `Bearer ${driveAccount}` };
  await expect(await page.request.put('/drive/control', { headers, data: controls })).toBeOK();
}

export async function turnSyncOn(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Sync with Google Drive' }).click();
}

export async function openSyncedDevice(page: Page, options: AppOptions): Promise<void> {
  await openApp(page, options);
  await turnSyncOn(page);
  await expect(getText(page, 'Up to date')).toBeVisible();
}

export async function syncNow(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, 'Sync now').click();
}

/** Resolves when the next upload of the device's file has been stored. */
export async function waitForUpload(page: Page): Promise<void> {
  await page.waitForResponse((response) => response.url().includes('upload_id=') && response.ok());
}

export async function openDeleteAllData(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, /^Delete all data/).click();
}

export async function confirmDeleteAllData(page: Page): Promise<void> {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, /^Delete from/).click();
  await expect(getText(page, 'Your data is deleted')).toBeVisible();
}

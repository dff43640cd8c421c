import { expect, test } from '@playwright/test';

import { getButton, getText, openApp, openTab } from './support/app';
import { advanceToCard } from './support/onboarding';
import { createDriveAccount } from './support/sync';

test('acceptance 1: skipping onboarding shows the empty states', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'Skip').click();

  await expect(getText(page, 'No restaurants yet — record your first meal.')).toBeVisible();
  await openTab(page, 'Search');
  await expect(getText(page, 'Nothing to search yet')).toBeVisible();
  await openTab(page, 'Advisor');
  await expect(getText(page, 'Add a few reviews first.')).toBeVisible();
});

test('sync that is enabled in onboarding is running in Settings', async ({ page }) => {
  await openApp(page, { driveAccount: createDriveAccount() });
  await advanceToCard(page, 3);

  await page.getByRole('switch', { name: 'Enable sync?' }).click();
  await getButton(page, 'Get started').click();

  await openTab(page, 'Settings');
  await expect(getText(page, 'Up to date')).toBeVisible();
});

test('the sync toggle can be scrolled to at the largest text size', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { fontScale: 3.1 });
  await advanceToCard(page, 3);

  await page.getByRole('heading').hover();
  await page.mouse.wheel(0, 2000);

  await expect(page.getByRole('switch', { name: 'Enable sync?' })).toBeInViewport();
});

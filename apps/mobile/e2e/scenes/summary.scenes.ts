import { expect, type Page } from '@playwright/test';

import { getButton, getText, holdRequests } from '../support/app';
import { defineScene } from '../support/defineScene';
import { openRestaurant } from '../support/notebook';

async function openSummary(page: Page): Promise<void> {
  await openRestaurant(page, 'Blue Lantern');
  await expect(getText(page, /^Updated today/)).toBeVisible();
}

defineScene('summary-current', { notebook: 'sample', isLong: true }, openSummary);

defineScene('summary-first-generation', { notebook: 'sample' }, async (page) => {
  await holdRequests(page, 'summary');
  await openRestaurant(page, 'Blue Lantern');
  await expect(page.getByRole('progressbar', { name: 'Writing the summary' })).toBeVisible();
});

defineScene('summary-first-failure', { notebook: 'sample', ai: '503' }, async (page) => {
  await openRestaurant(page, 'Blue Lantern');
  await expect(getText(page, /didn’t send a summary/)).toBeVisible();
});

defineScene('summary-first-offline', { notebook: 'sample' }, async (page) => {
  await page.context().setOffline(true);
  await openRestaurant(page, 'Blue Lantern');
  await expect(getText(page, /no summary yet/)).toBeVisible();
});

defineScene('summary-generating', { notebook: 'sample' }, async (page) => {
  await openSummary(page);
  await holdRequests(page, 'summary');
  await getButton(page, 'Refresh summary').click();
  await expect(getText(page, 'Writing…')).toBeVisible();
});

defineScene('summary-failed', { notebook: 'sample' }, async (page) => {
  await openSummary(page);
  await page.route('**/summary', (route) => route.fulfill({ status: 503 }));
  await getButton(page, 'Refresh summary').click();
  await expect(getText(page, /^Couldn’t refresh/)).toBeVisible();
});

defineScene('summary-stale-offline', { notebook: 'sample' }, async (page) => {
  await openSummary(page);
  await page.context().setOffline(true);
  await getButton(page, 'More actions').click();
  await getButton(page, /^Mark.* closed/).click();
  await expect(getText(page, /^Out of date/)).toBeVisible();
});

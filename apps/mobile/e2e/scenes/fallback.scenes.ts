import { expect, type Page } from '@playwright/test';

import { getButton, getText } from '../support/app';
import { defineScene } from '../support/defineScene';
import { saveReview } from '../support/editor';
import { getRestaurantRow, openLatestReview, openRestaurant } from '../support/notebook';
import { recordVoiceNote } from '../support/recording';

const SAMPLE = { notebook: 'sample' } as const;

/** Runs `sql` without notifying the app, whose cached queries keep their old results. */
async function executeSql(page: Page, sql: string): Promise<void> {
  await page.evaluate((statement) => window.previewDatabase?.execute(statement, []), sql);
}

/** Waits for Home's list, runs `sql`, and opens the restaurant from the cached row. */
async function openRestaurantAfterSql(page: Page, sql: string): Promise<void> {
  const row = getRestaurantRow(page, 'Blue Lantern');
  await expect(row).toBeVisible();
  await executeSql(page, sql);
  await row.click();
}

defineScene('home-loading', { ...SAMPLE, storage: 'stalled' }, async (page) => {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScene('restaurant-query-failed', SAMPLE, async (page) => {
  await openRestaurantAfterSql(page, "UPDATE restaurantListing SET topDishes = 'not JSON'");
  await expect(getText(page, 'This didn’t load')).toBeVisible();
});

defineScene('restaurant-deleted', SAMPLE, async (page) => {
  await openRestaurantAfterSql(page, 'DELETE FROM restaurantListing');
  await expect(getText(page, 'This restaurant is gone')).toBeVisible();
});

defineScene('app-crashed', SAMPLE, async (page) => {
  await openRestaurantAfterSql(
    page,
    "UPDATE restaurant SET summary = 'Good', summaryStale = 0, summaryAt = 'not a date'",
  );
  await expect(getText(page, 'Something went wrong')).toBeVisible();
});

defineScene('editor-review-deleted', SAMPLE, async (page) => {
  await openRestaurant(page, 'Blue Lantern');
  await openLatestReview(page);
  await executeSql(page, 'UPDATE review SET deleted = 1');
  await getButton(page, 'Edit').click();
  await expect(getText(page, 'Nothing left to edit')).toBeVisible();
});

defineScene(
  'review-detail-audio-missing',
  { notebook: 'empty', ai: 'canned', microphone: 'synthetic' },
  async (page) => {
    await recordVoiceNote(page);
    await saveReview(page);
    await executeSql(page, "UPDATE review SET audioPath = 'missing.m4a'");
    await openLatestReview(page);
    await expect(getText(page, 'This recording is no longer on this phone.')).toBeVisible();
  },
);

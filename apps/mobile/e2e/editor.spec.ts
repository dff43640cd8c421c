import { expect, test } from '@playwright/test';

import { getButton, getText, getTextbox, openApp } from './support/app';
import { getOverallStar, saveReview } from './support/editor';

test('acceptance 10: a review without a rating shows an inline error and is not saved', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { notebook: 'empty' });
  await getButton(page, 'Type').click();
  await getTextbox(page, 'Restaurant').fill('Harbour Grill');
  await getTextbox(page, 'Notes').fill('Filling this in scrolls the stars out of view.');
  await expect(getOverallStar(page, 1)).not.toBeInViewport();

  await getButton(page, 'Save review').click();

  await expect(getText(page, 'Choose a rating from 1 to 5 stars.')).toBeInViewport();
  await openApp(page);
  await expect(page.getByText('No restaurants yet')).toBeVisible();
});

test('a repeat visit takes five taps and no keyboard', async ({ page }) => {
  await openApp(page, { notebook: 'sample', ai: 'canned' });

  await getButton(page, 'Type').click();
  await getButton(page, 'Blue Lantern').click();
  await getOverallStar(page, 5).click();
  await getButton(page, 'Add Dumplings, liked last time').click();
  await saveReview(page);

  await expect(getText(page, /4\sreviews/)).toBeVisible();
});

test('typed input is offered again after the app is killed', async ({ page }) => {
  await openApp(page, { notebook: 'sample' });
  await getButton(page, 'Type').click();
  await getTextbox(page, 'Notes').fill('Ask for the corner table');
  await getButton(page, 'Blue Lantern').click();
  // The dish chips appear after a database read that is queued behind the writes of the input.
  await expect(getButton(page, /^Add Dumplings/)).toBeVisible();

  await openApp(page);
  await getButton(page, 'Finish your review of Blue Lantern').click();

  await expect(getTextbox(page, 'Notes')).toHaveValue('Ask for the corner table');
});

test('swiping a dish row reveals Remove', async ({ page }) => {
  await openApp(page, { notebook: 'sample' });
  await getButton(page, 'Type').click();
  await getButton(page, 'Blue Lantern').click();
  await getButton(page, 'Add Dumplings, liked last time').click();
  const row = (await getButton(page, /^Dumplings, Liked/).boundingBox())!;

  await page.mouse.move(row.x + 190, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 60, row.y + 20, { steps: 12 });
  await page.mouse.up();
  await getButton(page, 'Remove').click();

  await expect(getText(page, 'Removed Dumplings')).toBeVisible();
});

import { expect, test } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import { getButton, openApp, openTab } from './support/app';
import { typeReview } from './support/editor';

test('acceptance 9: the exported CSV file keeps a note intact', async ({ page }) => {
  const restaurant = '鼎泰豐, Soho';
  const notes = 'Busy, loud, and "worth it".\n小籠包 were perfect 🥟\nCafé next door';
  await openApp(page, { notebook: 'empty' });
  await typeReview(page, {
    restaurant,
    rating: 5,
    dishes: { 小籠包: 'Liked', 'Fried rice': 'Disliked' },
    notes,
  });
  await getButton(page, 'Restaurants').click();
  await openTab(page, 'Settings');

  // The preview's share sheet downloads the file.
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, /^Export CSV/).click();
  const download = await pendingDownload;

  const bytes = await readFile(await download.path());
  expect(download.suggestedFilename()).toMatch(/^reviews-\d{4}-\d{2}-\d{2}\.csv$/);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(bytes, { bom: true, columns: true })).toMatchObject([
    { restaurant, rating: '5', notes, dish: '小籠包', verdict: 'liked' },
    { restaurant, rating: '5', notes, dish: 'Fried rice', verdict: 'disliked' },
  ]);
});

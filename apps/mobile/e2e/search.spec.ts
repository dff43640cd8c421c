import { expect, test } from '@playwright/test';

import { getButton, openApp } from './support/app';
import { typeReview } from './support/editor';
import { searchNotebook } from './support/search';

test('acceptance 8: a dish is found offline and opens its restaurant', async ({ page }) => {
  await openApp(page, { notebook: 'empty' });
  await typeReview(page, { restaurant: 'Siam Corner', rating: 4, dishes: { 'Pad Thai': 'Liked' } });
  await getButton(page, 'Restaurants').click();
  await page.context().setOffline(true);

  await searchNotebook(page, 'pad');
  await getButton(page, 'Pad Thai, Siam Corner · once, Liked').click();

  await expect(page.getByRole('heading', { name: 'Siam Corner' })).toBeVisible();
  await expect(getButton(page, 'Add review')).toBeVisible();
});

test('the search field keeps the focus as the results come and go', async ({ page }) => {
  await openApp(page, { notebook: 'sample' });
  await searchNotebook(page, 'pad');
  await expect(getButton(page, /^Pad Thai, Siam Corner/)).toBeVisible();

  await page.keyboard.type('zz');

  await expect(page.getByRole('heading', { name: 'Nothing for “padzz”' })).toBeVisible();
  await expect(page.getByRole('textbox')).toBeFocused();
});

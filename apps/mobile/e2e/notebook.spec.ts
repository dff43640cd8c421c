import { expect, test } from '@playwright/test';

import { answerDialog, getButton, getText, openApp } from './support/app';
import { typeReview } from './support/editor';
import { getRestaurantRow, swipeRestaurantRow } from './support/notebook';

test('acceptance 5: Detail shows the average and groups dishes by verdict', async ({ page }) => {
  const restaurant = 'Blue Lantern';
  await openApp(page, { notebook: 'empty' });
  await typeReview(page, { restaurant, rating: 5, dishes: { Dumplings: 'Liked', Tea: 'Neutral' } });
  await getButton(page, 'Restaurants').click();
  await typeReview(page, { restaurant, rating: 2, dishes: { Noodles: 'Disliked' } });
  await getButton(page, 'Restaurants').click();

  await getRestaurantRow(page, restaurant).click();

  await expect(page.getByRole('img', { name: 'Average rating 3.5 out of 5' })).toHaveText('3.5');
  const expectedRows = [
    getText(page, 'Order again · 1'),
    getButton(page, 'Dumplings, Liked 1'),
    getText(page, 'So-so · 1'),
    getButton(page, 'Tea, Neutral 1'),
    getText(page, 'Skip · 1'),
    getButton(page, 'Noodles, Disliked 1'),
  ];
  const offsets = await Promise.all(
    expectedRows.map((row) => row.evaluate((element) => element.getBoundingClientRect().top)),
  );
  expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
});

test('a swipe deletes a restaurant after a confirmation', async ({ page }) => {
  await openApp(page, { notebook: 'sample' });
  await swipeRestaurantRow(page, 'Casa Oaxaca');

  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete');

  await expect(page.getByRole('checkbox', { name: 'All 13' })).toBeVisible();
  await expect(getRestaurantRow(page, 'Casa Oaxaca')).toHaveCount(0);
});

import { expect, type Page } from '@playwright/test';

import { answerDialog, getButton, getText, openTab } from '../support/app';
import { defineScene } from '../support/defineScene';
import { saveReview, typeReview } from '../support/editor';
import {
  getRestaurantRow,
  openLatestReview,
  openRestaurant,
  swipeRestaurantRow,
} from '../support/notebook';
import { recordVoiceNote } from '../support/recording';

const SAMPLE = { notebook: 'sample' } as const;
const LONG_SAMPLE = { ...SAMPLE, isLong: true };

async function openMenuItem(page: Page, restaurantName: string, item: string): Promise<void> {
  await openRestaurant(page, restaurantName);
  await getButton(page, 'More actions').click();
  await getButton(page, item).click();
}

defineScene('home', LONG_SAMPLE, async (page) => {
  await expect(getText(page, 'Blue Lantern')).toBeVisible();
});

defineScene('home-empty', { notebook: 'empty' }, async (page) => {
  await expect(getText(page, 'No restaurants yet — record your first meal.')).toBeVisible();
});

defineScene('home-no-matches', { notebook: 'empty' }, async (page) => {
  await getButton(page, 'Add a restaurant').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Little Addis');
  await getButton(page, 'Save').click();
  await getButton(page, 'Restaurants').click();
  await page.getByRole('checkbox', { name: 'Takeaway 0' }).click();
  await expect(getText(page, 'No takeaways')).toBeVisible();
});

defineScene('home-sort', SAMPLE, async (page) => {
  await getButton(page, 'Sort').click();
});

defineScene('home-swipe', SAMPLE, async (page) => {
  await swipeRestaurantRow(page, 'Casa Oaxaca');
  await expect(getButton(page, 'Mark closed')).toBeVisible();
});

defineScene('home-row-menu', SAMPLE, async (page) => {
  await getRestaurantRow(page, 'Blue Lantern').click({ delay: 800 });
  await expect(getButton(page, 'Delete restaurant')).toBeVisible();
});

defineScene('restaurant-dishes', LONG_SAMPLE, (page) => openRestaurant(page, 'Blue Lantern'));

defineScene('restaurant-reviews', LONG_SAMPLE, async (page) => {
  await openRestaurant(page, 'Casa Oaxaca');
  await page.getByRole('tab', { name: 'Reviews 4' }).click();
});

defineScene('restaurant-statistics', LONG_SAMPLE, async (page) => {
  await openRestaurant(page, 'Joe’s Pizza');
  await page.getByRole('tab', { name: 'Statistics' }).click();
});

defineScene('restaurant-statistics-many', { notebook: 1000 }, async (page) => {
  await getButton(page, 'Sort').click();
  await page.getByRole('radio', { name: 'Most visited' }).click();
  await openRestaurant(page, 'Amber Anchor');
  await page.getByRole('tab', { name: 'Statistics' }).click();
  await expect(getText(page, 'Your last 50 visits')).toBeVisible();
});

defineScene('restaurant-no-dishes', { notebook: 'empty' }, async (page) => {
  await typeReview(page, { restaurant: 'Padella', rating: 4 });
  await expect(getText(page, 'No dishes yet')).toBeVisible();
});

defineScene('restaurant-long-name', SAMPLE, (page) => openRestaurant(page, 'The Copper Kettle'));

defineScene('restaurant-closed', SAMPLE, (page) => openRestaurant(page, 'Luigi’s'));

defineScene('restaurant-no-reviews', SAMPLE, (page) => openRestaurant(page, 'Little Addis'));

defineScene('restaurant-add-review', SAMPLE, async (page) => {
  await openRestaurant(page, 'Blue Lantern');
  await getButton(page, 'Add review').click();
});

defineScene('dish-history', SAMPLE, async (page) => {
  await openRestaurant(page, 'Blue Lantern');
  await getButton(page, /^Dumplings, /).click();
});

defineScene('dish-rename', SAMPLE, async (page) => {
  await openRestaurant(page, 'Blue Lantern');
  await getButton(page, /^Mapo tofu, /).click();
  await getButton(page, 'Rename dish').click();
  await page.getByRole('textbox', { name: 'Dish name' }).fill('dumplings');
});

defineScene('restaurant-editor', SAMPLE, (page) =>
  openMenuItem(page, 'Blue Lantern', 'Edit restaurant'),
);

defineScene('restaurant-editor-invalid', SAMPLE, async (page) => {
  await getButton(page, 'Add a restaurant').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Enter the restaurant’s name.')).toBeVisible();
});

defineScene('review-detail', LONG_SAMPLE, async (page) => {
  await openRestaurant(page, 'Blue Lantern');
  await openLatestReview(page);
});

defineScene('review-detail-typed', SAMPLE, async (page) => {
  await openRestaurant(page, 'The Copper Kettle');
  await openLatestReview(page);
});

defineScene(
  'review-detail-audio',
  { notebook: 'empty', ai: 'canned', microphone: 'synthetic', isLong: true },
  async (page) => {
    await recordVoiceNote(page);
    await saveReview(page);
    await openLatestReview(page);
    await expect(getButton(page, 'Play recording')).toBeVisible();
  },
);

defineScene('review-detail-deleted', SAMPLE, async (page) => {
  await openTab(page, 'Search');
  await page.getByRole('textbox').fill('window table');
  await getButton(page, /window table/).click();
  await getButton(page, 'Blue Lantern, open restaurant').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete restaurant').click();
  await answerDialog(page, 'Delete');
  await expect(getText(page, 'This review is gone')).toBeVisible();
});

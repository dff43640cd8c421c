import { expect, type Page } from '@playwright/test';

import { getButton, getText, getTextbox, openTab } from '../support/app';
import { defineScene } from '../support/defineScene';
import { getOverallStar, saveReview } from '../support/editor';
import { searchNotebook } from '../support/search';

async function openPerson(page: Page, name: string): Promise<void> {
  await openTab(page, 'Search');
  await getButton(page, name).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

defineScene('search-start', { notebook: 'sample' }, async (page) => {
  await openTab(page, 'Search');
  await expect(getText(page, 'Recent restaurants')).toBeVisible();
});

defineScene('search-results', { notebook: 'sample' }, async (page) => {
  await searchNotebook(page, 'pad');
  await expect(getText(page, /^Dishes · /)).toBeVisible();
});

defineScene('search-many-results', { notebook: 'sample', isLong: true }, async (page) => {
  await searchNotebook(page, 'm');
  await expect(getButton(page, /^Show more/).first()).toBeVisible();
});

defineScene('search-closed', { notebook: 'sample' }, async (page) => {
  await searchNotebook(page, 'luigi');
  await expect(getText(page, 'Restaurants · 1')).toBeVisible();
});

defineScene('search-no-results', { notebook: 'sample' }, async (page) => {
  await searchNotebook(page, 'bouillabaisse');
  await expect(getText(page, 'Nothing for “bouillabaisse”')).toBeVisible();
});

defineScene('search-empty', { notebook: 'empty' }, async (page) => {
  await openTab(page, 'Search');
  await expect(getText(page, 'Nothing to search yet')).toBeVisible();
});

defineScene('person-dishes', { notebook: 'sample' }, (page) => openPerson(page, 'Maya'));

defineScene('person-reviews', { notebook: 'sample' }, async (page) => {
  await openPerson(page, 'Maya');
  await page.getByRole('tab', { name: /Reviews$/ }).click();
  await expect(getButton(page, /^Blue Lantern, .* stars$/).first()).toBeVisible();
});

defineScene('person-empty-tab', { notebook: 'empty' }, async (page) => {
  const name = 'Great-aunt Wilhelmina from Aberystwyth';
  await getButton(page, 'Type').click();
  await getTextbox(page, 'Restaurant').fill('Blue Lantern');
  await page.keyboard.press('Enter');
  await getOverallStar(page, 4).click();
  await getButton(page, /^Someone else/).click();
  await getTextbox(page, 'Names, separated by commas').fill(name);
  await saveReview(page);
  await getButton(page, 'Restaurants').click();
  await openPerson(page, name);
  await page.getByRole('tab', { name: /Disliked$/ }).click();
});

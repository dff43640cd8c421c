import { expect, test } from '@playwright/test';

import { askQuestion } from './support/advisor';
import { getButton, getText, openApp, openTab } from './support/app';
import { typeReview } from './support/editor';
import { getRestaurantRow } from './support/notebook';

test('acceptance 7: a closed restaurant is not recommended, and is listed last', async ({
  page,
}) => {
  await openApp(page, { notebook: 'empty' });
  await typeReview(page, { restaurant: 'Blue Lantern', rating: 4, dishes: { Dumplings: 'Liked' } });
  await getButton(page, 'Restaurants').click();
  await typeReview(page, { restaurant: 'Casa Oaxaca', rating: 5, dishes: { Mole: 'Liked' } });
  await getButton(page, 'More actions').click();
  await getButton(page, 'Mark closed').click();
  await expect(getText(page, 'Closed')).toBeVisible();
  await getButton(page, 'Restaurants').click();

  await openTab(page, 'Advisor');
  const answer = await askQuestion(page, 'Where should I eat tonight?');

  expect(answer).not.toMatch(/Casa|Mole/);
  await expect(page.getByRole('link', { name: 'Blue Lantern' })).toBeVisible();

  await openTab(page, 'Restaurants');
  const closedRow = getRestaurantRow(page, 'Casa Oaxaca');
  await expect(getText(closedRow, 'Closed')).toBeVisible();
  const openRowBox = await getRestaurantRow(page, 'Blue Lantern').boundingBox();
  expect((await closedRow.boundingBox())?.y).toBeGreaterThan(openRowBox?.y ?? Infinity);
});

test('the server answers each suggested question with a citation', async ({ page }) => {
  await openApp(page, { notebook: 'sample' });
  await openTab(page, 'Advisor');
  await askQuestion(page, 'Hello');
  const questions = await getButton(page, /\?$/).allInnerTexts();
  expect(questions).toHaveLength(5);

  for (const question of questions) {
    const response = page.waitForResponse('**/advisor');
    await getButton(page, question).click();
    const body = (await (await response).json()) as {
      answer: string;
      citedRestaurantIds: string[];
    };
    expect(body.citedRestaurantIds, question).not.toEqual([]);
    await expect(getText(page, body.answer)).toBeInViewport();
  }
});

test('a long history opens at the newest answer', async ({ page }) => {
  await openApp(page, { notebook: 'sample' });
  await openTab(page, 'Advisor');
  for (const name of ['Casa Oaxaca', 'Padella', 'Siam Corner', 'Bar Norte']) {
    await askQuestion(page, `What should I reorder at ${name}?`);
    await askQuestion(page, `When did I last go to ${name}?`);
  }
  const newestAnswer = await askQuestion(page, 'What should I avoid at Blue Lantern?');

  await openApp(page);
  await openTab(page, 'Advisor');

  await expect(getText(page, newestAnswer)).toBeInViewport({ ratio: 1 });
});

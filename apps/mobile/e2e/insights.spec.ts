import { expect, test, type Route } from '@playwright/test';

import { askQuestion } from './support/advisor';
import { getButton, getText, openApp, openTab } from './support/app';
import { getOverallStar, typeReview } from './support/editor';
import { getRestaurantRow, openRestaurant } from './support/notebook';

test('acceptance 6: a summary is dated after an edit made during its generation', async ({
  page,
}) => {
  const heldRoutes: Route[] = [];
  await page.route('**/summary', (route) => void heldRoutes.push(route));
  await page.clock.install({ time: '2026-05-04T19:00:00' });
  await openApp(page, { notebook: 'empty' });
  await typeReview(page, { restaurant: 'Blue Lantern', rating: 5, dishes: { Dumplings: 'Liked' } });
  await expect(getText(page, 'Writing…')).toBeVisible();

  await page.clock.setSystemTime('2026-05-04T19:10:00');
  await getButton(page, /^Today, .*5 stars$/).click();
  await getButton(page, 'Edit').click();
  await getOverallStar(page, 2).click();
  await getButton(page, 'Save review').click();
  await expect(page.getByRole('img', { name: 'Average rating 2.0 out of 5' })).toBeVisible();
  expect(heldRoutes).toHaveLength(1);

  await page.clock.setSystemTime('2026-05-04T19:20:00');
  await heldRoutes[0]?.continue();
  await expect.poll(() => heldRoutes).toHaveLength(2);
  await heldRoutes[1]?.continue();

  await expect(getText(page, /^Updated today, 19:2\d$/)).toBeVisible();
  await expect(getText(page, /Dumplings.*(2|two) stars/)).toBeVisible();
});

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

test('the summary panel keeps its height while refreshing and after a failure', async ({
  page,
}) => {
  await openApp(page, { notebook: 'sample' });
  await openRestaurant(page, 'Blue Lantern');
  await expect(getText(page, /^Updated today/)).toBeVisible();
  const lastLine = getText(page, 'These reviews go to our AI service.');
  const expectedBox = await lastLine.boundingBox();
  const heldRoute = new Promise<Route>((resolve) => void page.route('**/summary', resolve));

  await getButton(page, 'Refresh summary').click();
  await expect(getText(page, 'Writing…')).toBeVisible();
  expect(await lastLine.boundingBox()).toEqual(expectedBox);

  await (await heldRoute).fulfill({ status: 503 });
  await expect(getText(page, /^Couldn’t refresh/)).toBeVisible();
  expect(await lastLine.boundingBox()).toEqual(expectedBox);
});

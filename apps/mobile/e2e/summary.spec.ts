import { expect, test, type Route } from '@playwright/test';

import { getButton, getText, openApp } from './support/app';
import { getOverallStar, typeReview } from './support/editor';
import { openRestaurant } from './support/notebook';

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

import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './app';

/** Finds a row on Home by the start of the restaurant's name. */
export function getRestaurantRow(page: Page, name: string): Locator {
  return getButton(page, new RegExp(`^${name}[^,]*, .*(Dine-in|Takeaway|Both)`));
}

/** Opens Restaurant Detail from Home, which renders only the rows near the viewport. */
export async function openRestaurant(page: Page, name: string): Promise<void> {
  const row = getRestaurantRow(page, name);
  await getRestaurantRow(page, '').first().hover();
  await expect(async () => {
    if (!(await row.isVisible())) {
      await page.mouse.wheel(0, 400);
    }
    await expect(row).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await row.click();
  await expect(getButton(page, 'Add review')).toBeVisible();
}

/** From Restaurant Detail, opens the newest review. */
export async function openLatestReview(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Reviews/ }).click();
  await getButton(page, /(Dine-in|Takeaway).*, \d stars?$/)
    .first()
    .click();
  await expect(getButton(page, 'Delete review')).toBeVisible();
}

export async function swipeRestaurantRow(page: Page, name: string): Promise<void> {
  const row = getRestaurantRow(page, name);
  await row.hover();
  const { y, height } = await row.evaluate((element) => {
    const { y, height } = element.getBoundingClientRect();
    return { y, height };
  });
  await page.mouse.down();
  await page.mouse.move(20, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

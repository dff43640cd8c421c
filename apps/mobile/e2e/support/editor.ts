import { expect, type Page } from '@playwright/test';

import { getButton, getTextbox } from './app';

export interface TypedReview {
  restaurant: string;
  rating: number;
  dishes?: Record<string, 'Liked' | 'Neutral' | 'Disliked'>;
  notes?: string;
}

export function getOverallStar(page: Page, rating: number) {
  return page
    .getByRole('radiogroup', { name: 'Overall rating' })
    .getByRole('radio')
    .nth(rating - 1);
}

/** Saves the open Editor, and waits for Restaurant Detail. */
export async function saveReview(page: Page): Promise<void> {
  await getButton(page, 'Save review').click();
  await expect(getButton(page, 'Add review')).toBeVisible();
}

/** Enters and saves a review, from Home to Restaurant Detail. */
export async function typeReview(page: Page, review: TypedReview): Promise<void> {
  await getButton(page, 'Type').click();
  await getTextbox(page, 'Restaurant').fill(review.restaurant);
  await page.keyboard.press('Enter');
  await getOverallStar(page, review.rating).click();
  for (const [name, verdict] of Object.entries(review.dishes ?? {})) {
    await getButton(page, 'Add a dish').click();
    await getTextbox(page, 'Dish').fill(name);
    await page.getByRole('radio', { name: `${verdict}, ${name}`, exact: true }).click();
    await getButton(page, 'Done with this dish').click();
  }
  await getTextbox(page, 'Notes').fill(review.notes ?? '');
  await saveReview(page);
}

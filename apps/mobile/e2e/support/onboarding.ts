import { expect, type Page } from '@playwright/test';

import { getButton } from './app';

/** From the first onboarding card, taps Next until card `cardNumber` (from 1) fills the screen. */
export async function advanceToCard(page: Page, cardNumber: number): Promise<void> {
  for (let nextNumber = 2; nextNumber <= cardNumber; nextNumber += 1) {
    await getButton(page, 'Next').click();
    await expect(page.getByRole('img', { name: `Page ${nextNumber} of 3` })).toBeVisible();
    await expect(page.getByRole('heading')).toBeInViewport({ ratio: 1 });
  }
}

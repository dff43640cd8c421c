import { expect, type Page } from '@playwright/test';

import { getButton } from './app';

/** Waits until the Record screen's timer shows at least `seconds`, which must be under ten. */
export async function waitForRecordedSeconds(page: Page, seconds: number): Promise<void> {
  await expect(page.getByRole('timer')).toHaveText(new RegExp(`0:(0[${seconds}-9]|[1-5]\\d)`));
}

/** From Home, taps Record, records for `seconds` and taps Stop. */
export async function recordVoiceNote(page: Page, seconds = 2): Promise<void> {
  await getButton(page, 'Record').click();
  await waitForRecordedSeconds(page, seconds);
  await getButton(page, 'Stop').click();
}

import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { getButton, getText, openApp } from './app';
import { buildLaunchOptions } from './chromium';
import { getOverallStar, saveReview } from './editor';
import { recordVoiceNote } from './recording';

interface ExpectedReview {
  restaurant: string;
  rating: number;
  likedDish: string;
  dislikedDish: string;
}

/**
 * Launch options belong to a whole spec file, so each fixture has its own. A fixture is made with
 * `flite -voice rms -t "<sentence>" -o <file>`.
 */
export function buildFixtureLaunchOptions(fileName: string) {
  return buildLaunchOptions(path.join(__dirname, '../fixtures', fileName));
}

export async function expectPrefilledEditor(page: Page, expected: ExpectedReview): Promise<void> {
  const getVerdict = (name: string) => page.getByRole('radio', { name, exact: true });
  await expect(getButton(page, 'Save review')).toBeVisible({ timeout: 90_000 });
  await expect(getText(page, expected.restaurant)).toBeVisible();
  await expect(getOverallStar(page, expected.rating)).toBeChecked();
  await expect(getVerdict(`Liked, ${expected.likedDish}`)).toBeChecked();
  await expect(getVerdict(`Disliked, ${expected.dislikedDish}`)).toBeChecked();
}

/** Records the fixture against the real server, saves the review and finds it after a relaunch. */
export async function verifyVoiceReview(
  page: Page,
  recordedSeconds: number,
  expected: ExpectedReview,
): Promise<void> {
  const averageLabel = page.getByLabel(`Average rating ${expected.rating.toFixed(1)} out of 5`, {
    exact: true,
  });
  await openApp(page, { notebook: 'empty' });
  await recordVoiceNote(page, recordedSeconds);
  await expectPrefilledEditor(page, expected);
  await saveReview(page);
  await expect(averageLabel).toBeVisible();

  await openApp(page);
  await getButton(page, new RegExp(`^${expected.restaurant}`)).click();
  await expect(averageLabel).toBeVisible();
}

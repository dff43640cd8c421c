import { expect, test } from '@playwright/test';

import { getButton, getText, getTextbox, openApp, openTab } from './support/app';
import { recordVoiceNote } from './support/recording';
import {
  buildFixtureLaunchOptions,
  expectPrefilledEditor,
  verifyVoiceReview,
} from './support/voiceReview';

// "Dinner at Blue Lantern, four stars, dumplings great, skip the noodles."
test.use({ launchOptions: buildFixtureLaunchOptions('blue-lantern.wav') });
const RECORDED_SECONDS = 6;
const expectedReview = {
  restaurant: 'Blue Lantern',
  rating: 4,
  likedDish: 'Dumplings',
  dislikedDish: 'Noodles',
};

test('acceptance 2: without the microphone, Type instead opens a blank Editor', async ({
  page,
}) => {
  await openApp(page, { notebook: 'empty', microphone: 'denied' });
  await getButton(page, 'Record').click();
  await expect(getText(page, /Aftertaste needs it to hear your review/)).toBeVisible();
  await getButton(page, 'Type instead').click();

  await expect(getTextbox(page, 'Restaurant')).toBeEmpty();
  await expect(
    page.getByRole('radiogroup', { name: 'Overall rating' }).getByRole('radio', { checked: true }),
  ).toHaveCount(0);
});

test('acceptance 3: a spoken review fills the Editor and is saved', async ({ page }) => {
  await verifyVoiceReview(page, RECORDED_SECONDS, expectedReview);
});

test('acceptance 4: an offline note waits in Settings and opens on reconnect', async ({
  page,
  context,
}) => {
  await openApp(page, { notebook: 'empty' });
  await context.setOffline(true);
  await recordVoiceNote(page, RECORDED_SECONDS);
  await expect(getText(page, 'Saved; will process when online.')).toBeVisible();
  await getButton(page, 'Close').click();
  await openTab(page, 'Settings');
  await expect(getText(page, 'Pending')).toBeVisible();

  await context.setOffline(false);
  await expectPrefilledEditor(page, expectedReview);
});

test('a note whose upload was cut off by a kill is processed at the next launch', async ({
  page,
}) => {
  await openApp(page, { notebook: 'empty' });
  await page.route('**/transcribe', () => undefined, { times: 1 });
  const upload = page.waitForRequest('**/transcribe');
  await recordVoiceNote(page, RECORDED_SECONDS);
  await upload;

  await openApp(page);
  await expectPrefilledEditor(page, expectedReview);
});

test('a draft’s recording plays and can be scrubbed', async ({ page }) => {
  await openApp(page, { notebook: 'empty', ai: '400' });
  await recordVoiceNote(page, RECORDED_SECONDS);
  const slider = page.getByRole('slider');
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuenow', /[2-4]/);

  await getButton(page, 'Play recording').click();
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await expect(getText(page, /wouldn’t play/)).toBeHidden();
});

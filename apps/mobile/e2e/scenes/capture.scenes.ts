import { expect, type Page } from '@playwright/test';

import { getButton, getText, holdRequests, openApp, openTab } from '../support/app';
import { defineScene } from '../support/defineScene';
import { recordVoiceNote, waitForRecordedSeconds } from '../support/recording';

const options = { notebook: 'sample', microphone: 'synthetic', ai: 'canned' } as const;
const PENDING_MESSAGE = 'Saved; will process when online.';

/** The preview's recorder takes its position from `Date.now`. */
async function advanceRecording(page: Page, seconds: number): Promise<void> {
  await page.evaluate((offsetMs) => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + offsetMs;
  }, seconds * 1000);
}

async function recordRefusedNote(page: Page): Promise<void> {
  await page.route(
    '**/transcribe',
    (route) => route.fulfill({ status: 422, json: { code: 'no_speech', detail: 'No speech.' } }),
    { times: 1 },
  );
  await recordVoiceNote(page);
  await expect(getText(page, 'Not written up yet')).toBeVisible();
}

async function recordOfflineNote(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await recordVoiceNote(page);
  await expect(getText(page, PENDING_MESSAGE)).toBeVisible();
}

defineScene('record', options, async (page) => {
  await getButton(page, 'Record').click();
  await waitForRecordedSeconds(page, 6);
});

defineScene('record-near-limit', options, async (page) => {
  await page.getByRole('button', { name: /^Blue Lantern/ }).click();
  await getButton(page, 'Add review').click();
  await page.getByRole('button', { name: /^Record/ }).click();
  await waitForRecordedSeconds(page, 2);
  await advanceRecording(page, 268);
  await expect(getText(page, /seconds left/)).toBeVisible();
});

defineScene('record-silent', { ...options, microphone: 'silent' }, async (page) => {
  await getButton(page, 'Record').click();
  await expect(getText(page, /Can’t hear you/)).toBeVisible();
});

defineScene('record-permission-denied', { ...options, microphone: 'denied' }, async (page) => {
  await getButton(page, 'Record').click();
  await expect(getButton(page, 'Type instead')).toBeVisible();
});

defineScene('record-permission-granted', { ...options, microphone: 'denied' }, async (page) => {
  await getButton(page, 'Record').click();
  await getButton(page, 'Open Settings').click();
  await expect(page.getByRole('timer')).toBeVisible();
});

defineScene('record-disk-full', { ...options, storage: 'full' }, async (page) => {
  await getButton(page, 'Record').click();
  await expect(getText(page, 'Your phone is full')).toBeVisible();
});

defineScene('processing-time-limit', options, async (page) => {
  await holdRequests(page, 'transcribe');
  await getButton(page, 'Record').click();
  await waitForRecordedSeconds(page, 1);
  await advanceRecording(page, 300);
  await expect(getText(page, '5 minutes of audio')).toBeVisible();
});

defineScene('processing-structuring', { ...options, isLong: true }, async (page) => {
  await holdRequests(page, 'structure');
  await recordVoiceNote(page);
  await expect(getText(page, /“Dinner at Blue Lantern/)).toBeVisible();
});

defineScene('processing-offline', options, recordOfflineNote);

defineScene('processing-retrying', options, async (page) => {
  await page.route('**/structure', (route) =>
    route.fulfill({ status: 503, headers: { 'Retry-After': '300' } }),
  );
  await recordVoiceNote(page);
  await expect(getText(page, PENDING_MESSAGE)).toBeVisible();
});

defineScene('processing-failed', options, recordRefusedNote);

defineScene('drafts-banner', options, async (page) => {
  await recordOfflineNote(page);
  await getButton(page, 'Close').click();
  await expect(getButton(page, '1 voice note waiting for a connection')).toBeVisible();
});

defineScene('drafts-in-settings', options, async (page) => {
  await recordOfflineNote(page);
  await getButton(page, 'Close').click();
  await openTab(page, 'Settings');
  await getText(page, 'Pending').scrollIntoViewIfNeeded();
});

defineScene('drafts', { ...options, isLong: true }, async (page) => {
  await recordRefusedNote(page);
  await getButton(page, 'Close').click();
  await recordVoiceNote(page);
  await expect(getButton(page, 'Save review')).toBeVisible();
  await openApp(page, options);
  await recordOfflineNote(page);
  await getButton(page, 'Close').click();
  await getButton(page, '1 voice note ready to check').click();
  await expect(getText(page, 'Ready')).toBeVisible();
});

defineScene('drafts-empty', options, async (page) => {
  await openTab(page, 'Settings');
  await getButton(page, /^All drafts/).click();
  await expect(getText(page, 'No drafts waiting')).toBeVisible();
});

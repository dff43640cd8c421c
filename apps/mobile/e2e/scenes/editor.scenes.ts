import { expect, type Page } from '@playwright/test';

import { getButton, getText, getTextbox, openApp } from '../support/app';
import { defineScene } from '../support/defineScene';
import { getOverallStar } from '../support/editor';

const voiceOptions = { ai: 'canned', microphone: 'synthetic' } as const;

async function openVoiceReview(page: Page) {
  await getButton(page, 'Record').click();
  await expect(getText(page, '0:02')).toBeVisible();
  await getButton(page, /^Stop/).click();
  await expect(getButton(page, 'Save review')).toBeVisible();
}

async function openRepeatVisit(page: Page) {
  await getButton(page, 'Type').click();
  await getButton(page, 'Blue Lantern').click();
  await getOverallStar(page, 5).click();
  await getButton(page, /^Add Dumplings/).click();
}

defineScene('editor-voice', { notebook: 'sample', isLong: true, ...voiceOptions }, openVoiceReview);

defineScene('editor-transcript', { notebook: 'empty', ...voiceOptions }, async (page) => {
  await openVoiceReview(page);
  await getButton(page, /Transcript$/).click();
});

defineScene('editor-blank', { notebook: 'sample' }, async (page) => {
  await getButton(page, 'Type').click();
  await expect(getButton(page, 'Blue Lantern')).toBeVisible();
});

defineScene('editor-restaurant-search', { notebook: 'sample' }, async (page) => {
  await getButton(page, 'Type').click();
  await getTextbox(page, 'Restaurant').fill('ca');
  await expect(getButton(page, /^Add “ca”/)).toBeVisible();
});

defineScene('editor-new-restaurant', { notebook: 'sample' }, async (page) => {
  await getButton(page, 'Type').click();
  await getTextbox(page, 'Restaurant').fill('Blue Lantren');
  await page.keyboard.press('Enter');
  await getButton(page, 'Add area and type').click();
});

defineScene('editor-dish-details', { notebook: 'sample', isLong: true }, async (page) => {
  await openRepeatVisit(page);
  await getButton(page, /^Dumplings, Liked/).click();
  await getTextbox(page, 'Note on this dish').fill('The pork and chive ones');
  await getButton(page, 'Someone else…').click();
});

defineScene('editor-errors', { notebook: 'empty', isLong: true }, async (page) => {
  await getButton(page, 'Type').click();
  await getButton(page, 'Add a dish').click();
  await getButton(page, 'Save review').click();
  await expect(getText(page, 'Name this dish.')).toBeVisible();
});

defineScene('editor-date', { notebook: 'sample' }, async (page) => {
  await openRepeatVisit(page);
  await getButton(page, /change the date$/).click();
});

defineScene('editor-discard', { notebook: 'sample' }, async (page) => {
  await openRepeatVisit(page);
  await getButton(page, 'Cancel').click();
});

defineScene('editor-restored', { notebook: 'sample' }, async (page) => {
  await openRepeatVisit(page);
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Finish later/).click();
  await expect(getButton(page, /^Finish your review/)).toBeVisible();
  await openApp(page);
  await getButton(page, /^Finish your review/).click();
});

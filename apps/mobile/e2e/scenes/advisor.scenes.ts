import { expect, type Page } from '@playwright/test';

import { askQuestion, getQuestionInput, sendQuestion } from '../support/advisor';
import { answerDialog, getButton, getText, holdRequests, openTab } from '../support/app';
import { defineScene } from '../support/defineScene';

const TONIGHT_QUESTION = 'Where should I eat tonight?';

async function openConversation(page: Page): Promise<void> {
  await openTab(page, 'Advisor');
  await askQuestion(page, 'What should I avoid at Blue Lantern?');
}

defineScene('advisor-empty', { notebook: 'empty' }, async (page) => {
  await openTab(page, 'Advisor');
  await expect(getText(page, 'Add a few reviews first.')).toBeVisible();
});

defineScene('advisor-welcome', { notebook: 'sample' }, async (page) => {
  await openTab(page, 'Advisor');
  await expect(getButton(page, TONIGHT_QUESTION)).toBeVisible();
});

defineScene('advisor-conversation', { notebook: 'sample', isLong: true }, async (page) => {
  await openConversation(page);
  await askQuestion(page, TONIGHT_QUESTION);
});

defineScene('advisor-pending', { notebook: 'sample' }, async (page) => {
  await openConversation(page);
  await holdRequests(page, 'advisor');
  await sendQuestion(page, TONIGHT_QUESTION);
  await expect(getText(page, 'Reading your reviews…')).toBeVisible();
});

defineScene('advisor-failed', { notebook: 'sample', ai: '503' }, async (page) => {
  await openTab(page, 'Advisor');
  await sendQuestion(page, TONIGHT_QUESTION);
  await expect(getButton(page, 'Try again')).toBeVisible();
});

defineScene('advisor-offline', { notebook: 'sample' }, async (page) => {
  await openConversation(page);
  await page.context().setOffline(true);
  await expect(getQuestionInput(page)).not.toBeEditable();
});

defineScene('advisor-too-long', { notebook: 'sample' }, async (page) => {
  await openConversation(page);
  await getQuestionInput(page).fill('Where could we all go for a birthday dinner? '.repeat(12));
  await expect(getText(page, 'Too long to send')).toBeVisible();
});

defineScene('advisor-trimmed', { notebook: 260 }, async (page) => {
  await openTab(page, 'Advisor');
  await askQuestion(page, 'What are my top 3 places?');
});

defineScene('advisor-deleted-citation', { notebook: 'sample' }, async (page) => {
  await openConversation(page);
  await page.getByRole('link', { name: 'Blue Lantern' }).click();
  await getButton(page, 'More actions').click();
  await getButton(page, /^Delete restaurant/).click();
  await answerDialog(page, 'Delete');
  await expect(getQuestionInput(page)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Blue Lantern' })).toBeHidden();
});

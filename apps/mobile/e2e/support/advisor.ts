import { expect, type Page } from '@playwright/test';

import { getButton, getText, getTextbox } from './app';

export function getQuestionInput(page: Page) {
  return getTextbox(page, 'Ask about your meals');
}

export async function sendQuestion(page: Page, question: string): Promise<void> {
  await getQuestionInput(page).fill(question);
  await getButton(page, 'Send').click();
}

/** Sends `question`, and returns the server's answer once it is on the screen. */
export async function askQuestion(page: Page, question: string): Promise<string> {
  const response = page.waitForResponse('**/advisor');
  await sendQuestion(page, question);
  const { answer } = (await (await response).json()) as { answer: string };
  await expect(getText(page, answer)).toBeInViewport();
  return answer;
}

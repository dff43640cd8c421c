import type { Page } from '@playwright/test';

import { getTextbox, openTab } from './app';

export async function searchNotebook(page: Page, text: string): Promise<void> {
  await openTab(page, 'Search');
  await getTextbox(page, 'Search your notebook').fill(text);
}

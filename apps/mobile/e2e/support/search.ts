import type { Page } from '@playwright/test';

import { openTab } from './app';
import { getTextbox } from './editor';

export async function searchNotebook(page: Page, text: string): Promise<void> {
  await openTab(page, 'Search');
  await getTextbox(page, 'Search your notebook').fill(text);
}

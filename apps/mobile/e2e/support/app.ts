import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/previewOptions';

export type AppOptions = Partial<PreviewOptions> & { driveAccount?: string; driveAccess?: string };

/** Launches the app, or relaunches it with the data that this browser context already holds. */
export async function openApp(page: Page, options: AppOptions = {}): Promise<void> {
  const entries = Object.entries(options).map(([name, value]) => [name, String(value)]);
  await page.goto(`phone.html?${new URLSearchParams(entries)}`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Finds text on the front screen. Screens lower in the stack stay in the page, hidden. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(
  page: Page,
  name: 'Restaurants' | 'Advisor' | 'Search' | 'Settings',
): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function answerDialog(page: Page, buttonLabel: string): Promise<void> {
  await getButton(page.getByRole('alertdialog'), buttonLabel).click();
}

/** Leaves every later request to the API's `route` without a response. */
export async function holdRequests(
  page: Page,
  route: 'transcribe' | 'structure' | 'summary' | 'advisor',
): Promise<void> {
  await page.route(`**/${route}`, () => undefined);
}

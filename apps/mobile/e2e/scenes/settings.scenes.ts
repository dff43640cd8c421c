import { expect, type Page } from '@playwright/test';

import { getButton, getText, openTab } from '../support/app';
import { defineScene } from '../support/defineScene';

async function openSettingsPage(page: Page, title: string): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, new RegExp(`^${title}`)).click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

defineScene('settings', { notebook: 'sample', isLong: true }, async (page) => {
  await openTab(page, 'Settings');
  await expect(getText(page, /^\d+ reviews/)).toBeVisible();
});

defineScene('settings-empty', { notebook: 'empty' }, async (page) => {
  await openTab(page, 'Settings');
  await expect(getText(page, 'Nothing to export')).toBeVisible();
});

defineScene('settings-export-failed', { notebook: 'sample' }, async (page) => {
  await openTab(page, 'Settings');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('The share sheet did not open.');
    };
  });
  await getButton(page, /^Export CSV/).click();
  await expect(getText(page, /^Couldn’t export/)).toBeVisible();
});

defineScene('privacy', { notebook: 'empty', isLong: true }, (page) =>
  openSettingsPage(page, 'Privacy'),
);

defineScene('licences', { notebook: 'empty' }, (page) => openSettingsPage(page, 'Licences'));

defineScene('licences-expanded', { notebook: 'empty' }, async (page) => {
  await openSettingsPage(page, 'Licences');
  await getButton(page, /^Font Awesome/).click();
  await expect(getText(page, /CC BY 4\.0 License/)).toBeVisible();
});

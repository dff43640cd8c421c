import { expect } from '@playwright/test';

import { getText } from '../support/app';
import { defineScene } from '../support/defineScene';
import { advanceToCard } from '../support/onboarding';
import { createDriveAccount } from '../support/sync';

defineScene('onboarding-voice', {}, (page) => advanceToCard(page, 1));

defineScene('onboarding-advisor', {}, (page) => advanceToCard(page, 2));

defineScene('onboarding-privacy', {}, (page) => advanceToCard(page, 3));

defineScene(
  'onboarding-sync-unavailable',
  { driveAccount: createDriveAccount(), driveAccess: 'refused' },
  async (page) => {
    await advanceToCard(page, 3);
    await page.getByRole('switch', { name: 'Enable sync?' }).click();
    await expect(getText(page, /^Sync is unavailable/)).toBeVisible();
  },
);

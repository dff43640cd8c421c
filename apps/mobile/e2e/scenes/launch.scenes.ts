import { expect } from '@playwright/test';

import { getText } from '../support/app';
import { defineScene } from '../support/defineScene';

defineScene('launch-failed', { storage: 'unreadable' }, async (page) => {
  await expect(getText(page, 'Your notebook didn’t open')).toBeVisible();
});

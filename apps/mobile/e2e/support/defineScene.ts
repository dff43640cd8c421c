import { expect, test, type Page } from '@playwright/test';

import { openApp, type AppOptions } from './app';
import { auditScene } from './auditScene';
import { captureScene } from './captureScene';
import { applySafeArea } from './sceneVariants';

interface SceneOptions extends AppOptions {
  /** Also captures the scene on a stretched screen. */
  isLong?: boolean;
}

/**
 * Declares one state of one screen. `arrangeState` starts from the launched app. The `screenshots`
 * project then captures the state, and the `accessibility` project audits it.
 */
export function defineScene(
  name: string,
  { isLong = false, ...appOptions }: SceneOptions,
  arrangeState: (page: Page) => Promise<void>,
): void {
  test(name, async ({ page }, testInfo) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await applySafeArea(page, 390);
    await openApp(page, appOptions);
    await arrangeState(page);

    if (testInfo.project.name === 'screenshots') {
      await captureScene(page, name, isLong);
    } else {
      await auditScene(page);
    }
    expect(pageErrors).toEqual([]);
  });
}

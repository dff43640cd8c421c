import { expect, test, type Locator, type Page } from '@playwright/test';

import { sendQuestion } from './support/advisor';
import { getButton, getText, openApp, openTab } from './support/app';
import { openLatestReview, openRestaurant } from './support/notebook';
import { recordVoiceNote, waitForRecordedSeconds } from './support/recording';

interface FocusStop {
  name: string;
  left: number;
  top: number;
  bottom: number;
}

const MAX_FOCUS_STOP_COUNT = 100;
const SAMPLED_FRAME_COUNT = 10;

/** Returns the focused control with its position, or null if the focus is on no control. */
function getFocusStop(page: Page): Promise<FocusStop | null> {
  return page.evaluate(() => {
    const control = document.activeElement;
    if (!control?.matches('[role], input, textarea, button, a')) return null;
    const { left, top, bottom } = control.getBoundingClientRect();
    return { name: control.ariaLabel ?? control.textContent, left, top, bottom };
  });
}

/** Presses Tab from `firstControl` until the focus leaves the page or returns to its start. */
async function listFocusStops(page: Page, firstControl: Locator): Promise<FocusStop[]> {
  const stops: FocusStop[] = [];
  await firstControl.focus();
  for (let index = 0; index < MAX_FOCUS_STOP_COUNT; index += 1) {
    const stop = await getFocusStop(page);
    if (stop === null || stop.name === stops[0]?.name) break;
    stops.push(stop);
    await page.keyboard.press('Tab');
  }
  return stops;
}

function isReadAfter(stop: FocusStop, previousStop: FocusStop): boolean {
  const isBelow = stop.top >= (previousStop.top + previousStop.bottom) / 2;
  const isToTheRight = stop.bottom > previousStop.top && stop.left > previousStop.left;
  return isBelow || isToTheRight;
}

async function expectReadingOrder(page: Page, firstControl: Locator, lastName: string) {
  const stops = await listFocusStops(page, firstControl);
  const misorderedStops = stops.filter(
    (stop, index) => index > 0 && !isReadAfter(stop, stops[index - 1]!),
  );
  expect(misorderedStops).toEqual([]);
  expect(stops.at(-1)?.name).toBe(lastName);
}

test.describe('keyboard focus follows reading order', () => {
  // Nothing scrolls vertically at this height, so positions are comparable.
  test.use({ viewport: { width: 600, height: 2400 } });
  test.beforeEach(({ page }) => openApp(page, { notebook: 'sample', ai: 'canned' }));

  test('on Home', async ({ page }) => {
    await expect(getText(page, 'Luigi’s')).toBeVisible();
    await expectReadingOrder(page, getButton(page, 'Add a restaurant'), 'Settings');
  });

  test('in the Review Editor', async ({ page }) => {
    await getButton(page, 'Type').click();
    await expect(getButton(page, 'Casa Oaxaca')).toBeVisible();
    await expectReadingOrder(page, getButton(page, 'Cancel'), 'Save review');
  });

  test('on Restaurant Detail', async ({ page }) => {
    await openRestaurant(page, 'Blue Lantern');
    await expect(getText(page, /^Updated today/)).toBeVisible();
    await expectReadingOrder(page, getButton(page, 'Restaurants'), 'Add review');
  });

  test('on Review Detail', async ({ page }) => {
    await openRestaurant(page, 'Blue Lantern');
    await openLatestReview(page);
    await expectReadingOrder(page, getButton(page, 'Back'), 'Delete review');
  });

  test('in Settings', async ({ page }) => {
    await openTab(page, 'Settings');
    await expectReadingOrder(page, page.getByRole('switch'), 'Settings');
  });
});

/** Whether a transform or an opacity inside `scope` changes over several animation frames. */
function detectMotion(scope: Locator): Promise<boolean> {
  return scope.evaluate(async (root, frameCount) => {
    const samples = new Set<string>();
    for (let index = 0; index < frameCount; index += 1) {
      await new Promise(requestAnimationFrame);
      const styles = [...root.querySelectorAll('*')].map((element) => getComputedStyle(element));
      samples.add(styles.map(({ transform, opacity }) => `${transform} ${opacity}`).join());
    }
    return samples.size > 1;
  }, SAMPLED_FRAME_COUNT);
}

const loopingAnimations: Record<string, (page: Page) => Promise<Locator>> = {
  'the pulse on Stop': async (page) => {
    await getButton(page, 'Record').click();
    await waitForRecordedSeconds(page, 1);
    return getButton(page, 'Stop');
  },
  'the Processing spinner': async (page) => {
    await page.route('**/transcribe', () => {});
    await recordVoiceNote(page);
    await expect(getText(page, 'Writing up your meal')).toBeVisible();
    return page.locator('body');
  },
  'the pulse of a pending answer': async (page) => {
    await page.route('**/advisor', () => {});
    await openTab(page, 'Advisor');
    await sendQuestion(page, 'Where should I eat tonight?');
    return page.getByRole('progressbar');
  },
};

for (const [name, startAnimation] of Object.entries(loopingAnimations)) {
  for (const reducedMotion of ['no-preference', 'reduce'] as const) {
    const expectsMotion = reducedMotion === 'no-preference';
    test(`${name} ${expectsMotion ? 'runs by default' : 'stops under Reduce Motion'}`, async ({
      page,
    }) => {
      await page.emulateMedia({ reducedMotion });
      await openApp(page, { notebook: 'sample', microphone: 'synthetic' });
      const scope = await startAnimation(page);
      await expect.poll(() => detectMotion(scope)).toBe(expectsMotion);
    });
  }
}

import type { Page } from '@playwright/test';

export interface SceneVariant {
  colorScheme: 'light' | 'dark';
  width: 320 | 390;
  fontScale: number;
  /** Stretches the screen, to show content that would need scrolling. */
  isTall?: boolean;
}

const DEVICES = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
};
const TALL_HEIGHT = 1900;

export const ALL_VARIANTS: SceneVariant[] = (['light', 'dark'] as const).flatMap((colorScheme) =>
  ([390, 320] as const).flatMap((width) =>
    [1, 2, 3.1].map((fontScale) => ({ colorScheme, width, fontScale })),
  ),
);

/** The variants that stand side by side in a scene's overview image. */
export const OVERVIEW_VARIANTS: SceneVariant[] = [
  { colorScheme: 'light', width: 390, fontScale: 1 },
  { colorScheme: 'dark', width: 390, fontScale: 1 },
  { colorScheme: 'light', width: 320, fontScale: 1 },
  { colorScheme: 'dark', width: 390, fontScale: 2 },
  { colorScheme: 'light', width: 320, fontScale: 3.1 },
];

export const TALL_VARIANTS: SceneVariant[] = [
  { colorScheme: 'light', width: 390, fontScale: 1, isTall: true },
  { colorScheme: 'dark', width: 390, fontScale: 2, isTall: true },
  { colorScheme: 'light', width: 320, fontScale: 3.1, isTall: true },
];

export function formatVariant({ colorScheme, width, fontScale, isTall }: SceneVariant): string {
  return `${colorScheme}-${width}-${fontScale}${isTall ? '-tall' : ''}`;
}

/** Sets the safe area. The app measures it at launch and when the window is resized. */
export async function applySafeArea(page: Page, width: SceneVariant['width']): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: DEVICES[width].insets });
}

/** Changes the running app to `variant`, and waits for its layout to follow. */
export async function applyVariant(page: Page, variant: SceneVariant): Promise<void> {
  const { colorScheme, width, fontScale, isTall } = variant;
  await applySafeArea(page, width);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height: isTall ? TALL_HEIGHT : DEVICES[width].height });
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('fontscale', { detail })),
    fontScale,
  );
  await page.waitForTimeout(450);
}

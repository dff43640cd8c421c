import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/theme/metrics';
import { applyVariant } from './sceneVariants';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// Switches are left out, because each platform draws its own at its own size.
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'tab', 'textbox', 'slider'] as const;

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

async function findSmallTouchTargets(page: Page): Promise<string[]> {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((left, right) =>
    left.or(right),
  );
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => `${element.ariaLabel}: ${element.offsetWidth}×${element.offsetHeight}`),
    MIN_TOUCH_SIZE,
  );
}

/** Checks the current screen against WCAG in both schemes, and the size of its touch targets. */
export async function auditScene(page: Page): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await applyVariant(page, { colorScheme, width: 390, fontScale: 1 });
    expect(await findAxeViolations(page), `axe violations in ${colorScheme}`).toEqual([]);
  }
  expect(await findSmallTouchTargets(page), 'touch targets under 44 pt').toEqual([]);
}

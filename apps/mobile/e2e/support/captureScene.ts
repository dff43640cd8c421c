import type { Page } from '@playwright/test';
import path from 'node:path';

import {
  ALL_VARIANTS,
  applyVariant,
  formatVariant,
  OVERVIEW_VARIANTS,
  TALL_VARIANTS,
  type SceneVariant,
} from './sceneVariants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

async function saveContactSheet(page: Page, images: Buffer[], fileName: string): Promise<void> {
  const sheet = await page.context().newPage();
  const imageTags = images.map(
    (image) =>
      `<img style="border-radius:28px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setContent(
    `<main style="display:flex;align-items:start;gap:16px;padding:16px;width:max-content;background:#c9cad2">${imageTags.join('')}</main>`,
  );
  await sheet.locator('main').screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  await sheet.close();
}

/** Saves each variant in `screenshots/<name>/`, and contact sheets beside that directory. */
export async function captureScene(page: Page, name: string, isLong: boolean): Promise<void> {
  const capturedImages = new Map<string, Buffer>();

  async function captureVariants(variants: SceneVariant[]): Promise<Buffer[]> {
    const images: Buffer[] = [];
    for (const variant of variants) {
      const variantName = formatVariant(variant);
      let image = capturedImages.get(variantName);
      if (image === undefined) {
        await applyVariant(page, variant);
        image = await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, name, `${variantName}.png`),
        });
        capturedImages.set(variantName, image);
      }
      images.push(image);
    }
    return images;
  }

  const overviewImages = await captureVariants(OVERVIEW_VARIANTS);
  const tallImages = isLong ? await captureVariants(TALL_VARIANTS) : null;
  if (process.env.OVERVIEW_ONLY === undefined) {
    await captureVariants(ALL_VARIANTS);
  }
  await saveContactSheet(page, overviewImages, `${name}.png`);
  if (tallImages !== null) {
    await saveContactSheet(page, tallImages, `${name}.tall.png`);
  }
}

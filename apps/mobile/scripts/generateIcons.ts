/** Renders every app icon and launch logo from the two SVG layers in branding/. */
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const IOS_ASSETS = 'ios/Aftertaste/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// The layers are 108 units wide, as in an Android adaptive icon. The central 72 are visible.
const FULL_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';
// Android's launch image is 288 dp wide. This padding gives the logo 112 dp, as on iOS.
const ANDROID_LAUNCH_VIEW_BOX = '-38.5 -38.5 185 185';

function readLayer(name: string): string {
  const svg = readFileSync(path.join(APP_DIRECTORY, 'branding', `${name}.svg`), 'utf8');
  return svg.replace('<svg ', '<svg width="108" height="108" ');
}

const background = readLayer('background');
const foreground = readLayer('foreground');
const squareIcon = background + foreground;
const roundedIcon = `
  <clipPath id="corners"><rect x="18" y="18" width="72" height="72" rx="16"/></clipPath>
  <g clip-path="url(#corners)">${squareIcon}</g>`;

function renderSvg(content: string, size: number, viewBox = VISIBLE_VIEW_BOX): sharp.Sharp {
  const attributes = `width="${size}" height="${size}" viewBox="${viewBox}"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`),
  );
}

async function writePng(relativePath: string, image: sharp.Sharp): Promise<void> {
  const outputPath = path.join(APP_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeIosImages(): Promise<void> {
  const iconSet = `${IOS_ASSETS}/AppIcon.appiconset`;
  // The App Store rejects a default icon that has an alpha channel.
  await writePng(`${iconSet}/AppIcon.png`, renderSvg(squareIcon, 1024).removeAlpha());
  await writePng(`${iconSet}/AppIconDark.png`, renderSvg(foreground, 1024));
  for (const scale of [2, 3]) {
    const logoPath = `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
    await writePng(logoPath, renderSvg(roundedIcon, 112 * scale));
  }
}

async function writeAndroidImages(): Promise<void> {
  await writePng('branding/play-store-icon.png', renderSvg(squareIcon, 512));
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const icon = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    await writePng(`${icon}.png`, renderSvg(roundedIcon, 48 * scale));
    await writePng(`${icon}_background.png`, renderSvg(background, 108 * scale, FULL_VIEW_BOX));
    await writePng(`${icon}_foreground.png`, renderSvg(foreground, 108 * scale, FULL_VIEW_BOX));
    await writePng(
      `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      renderSvg(roundedIcon, 288 * scale, ANDROID_LAUNCH_VIEW_BOX),
    );
  }
}

void Promise.all([writeIosImages(), writeAndroidImages()]);

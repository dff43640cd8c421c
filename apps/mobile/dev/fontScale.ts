import { Dimensions } from 'react-native';

import { textPresets } from '../src/theme';

/** Builds the CSS that scales each text preset as a phone does, up to the preset's limit. */
function buildScaledTextCss(fontScale: number): string {
  return Object.values(textPresets)
    .map(({ style: { fontFamily, fontSize, lineHeight }, maxScale }) => {
      const scale = Math.min(fontScale, maxScale);
      const fontSelector = `[style*="${fontFamily}"][style*="font-size: ${fontSize}px"]`;
      const lineSelector = `[style*="line-height: ${lineHeight}px"]`;
      return `${fontSelector}:is(input, textarea, ${lineSelector}) {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight * scale}px !important;
      }`;
    })
    .join('\n');
}

/** Simulates the system font scale. A `fontscale` event on `window` changes it while running. */
export function installFontScale(initialScale: number): void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  let fontScale = initialScale;

  function applyFontScale() {
    Dimensions.get('window').fontScale = fontScale;
    styleElement.textContent = buildScaledTextCss(fontScale);
  }

  applyFontScale();
  // Registered before the app's listeners, so that they read the simulated scale.
  Dimensions.addEventListener('change', applyFontScale);
  window.addEventListener('fontscale', (event) => {
    fontScale = (event as CustomEvent<number>).detail;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}

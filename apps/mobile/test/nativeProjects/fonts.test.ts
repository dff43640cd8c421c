import { readFileSync } from 'node:fs';
import path from 'node:path';

import { fonts } from '../../src/theme/typography';
import { fontFileNames, resolveAppPath } from './projectFiles';

// Android selects a font by its file name, and iOS by its PostScript name.

test('the bundled fonts are the font families of the theme', () => {
  const expectedFileNames = Object.values(fonts).map((fontFamily) => `${fontFamily}.ttf`);

  expect(fontFileNames).toEqual(expectedFileNames.sort());
});

test.each(fontFileNames)('the name table of %s holds its file name', (fileName) => {
  const utf16BigEndianName = Buffer.from(path.parse(fileName).name, 'utf16le').swap16();

  const font = readFileSync(resolveAppPath('assets/fonts', fileName));

  expect(font.includes(utf16BigEndianName)).toBe(true);
});

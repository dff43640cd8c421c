import { dependencies } from '../../package.json';
import { buildLicenceList, reflowText } from '../../scripts/licenceList';
import licences from '../../src/screens/Licences/generated/licences.json';

const packageNames = licences.packages.map((notice) => notice.name);

test('licences.json is the output of `npm run generate:licences`', () => {
  expect(licences).toEqual(buildLicenceList());
});

test('every dependency is listed, with the icon package among the assets', () => {
  const unlistedNames = Object.keys(dependencies).filter((name) => !packageNames.includes(name));

  expect(unlistedNames).toEqual(['@fortawesome/free-solid-svg-icons']);
  expect(licences.assets.map(({ name, licence }) => [name, licence])).toEqual([
    ['Font Awesome Free icons', 'CC-BY-4.0'],
    ['Fraunces', 'OFL-1.1'],
    ['Inter', 'OFL-1.1'],
  ]);
});

test('indirect dependencies are listed, and build tools are not', () => {
  expect(packageNames).toContain('immer');
  expect(packageNames).not.toContain('@babel/traverse');
});

test('reflowText keeps paragraphs, and removes rule lines and hard line breaks', () => {
  const text = '# MIT\r\n\r\n-----\r\n\r\nPermission is\r\n  granted.\r\n';

  expect(reflowText(text)).toBe('MIT\n\nPermission is granted.');
});

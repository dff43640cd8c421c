import { Appearance } from 'react-native';

import { systemAppearance } from '../../src/native/systemAppearance';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the scheme %s sets the override %s', (scheme, expectedOverride) => {
  systemAppearance.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedOverride);
});

import { keepAwake } from '../../src/native/keepAwake';

let mockIsAwake = false;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsAwake = true),
  deactivateKeepAwake: () => (mockIsAwake = false),
}));

test.each([true, false])('setKeepAwake(%s) sets the screen flag', (isEnabled) => {
  mockIsAwake = !isEnabled;

  keepAwake.setKeepAwake(isEnabled);

  expect(mockIsAwake).toBe(isEnabled);
});

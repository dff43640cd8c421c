import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';

import { createMicrophonePermission } from '../../src/native/microphonePermission';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
] as const)('on %s it requests %s', async (platform, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createMicrophonePermission().requestPermission();

  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

describe.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('the status %s', (status, isGranted) => {
  test(`resolves a request with ${isGranted}`, async () => {
    jest.mocked(request).mockResolvedValueOnce(status);

    expect(await createMicrophonePermission().requestPermission()).toBe(isGranted);
  });

  test(`resolves a check with ${isGranted}`, async () => {
    jest.mocked(check).mockResolvedValueOnce(status);

    expect(await createMicrophonePermission().checkPermission()).toBe(isGranted);
  });
});

test("opens the app's page in Settings", async () => {
  await createMicrophonePermission().openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});

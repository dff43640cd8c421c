import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '../../src/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['impact', 'impactMedium'],
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('%s triggers %s', (kind, expectedType) => {
  haptics.triggerFeedback(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});

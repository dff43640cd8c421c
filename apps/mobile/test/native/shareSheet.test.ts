import Share, { type ShareOptions } from 'react-native-share';

import { shareSheet } from '../../src/native/shareSheet';

// The user dismisses the sheet, which rejects unless failOnCancel is false.
jest.mock('react-native-share', () => ({
  open: jest.fn(({ failOnCancel = true }: ShareOptions) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : Promise.resolve({ success: false, dismissedAction: true }),
  ),
}));

test('shares a file URL without a message, which iOS would share as a second item', async () => {
  await shareSheet.shareFile('/caches/reviews.csv', 'text/csv');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/reviews.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('resolves when the sheet is dismissed', async () => {
  await expect(shareSheet.shareFile('/caches/reviews.csv', 'text/csv')).resolves.toBeUndefined();
});

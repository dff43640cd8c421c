import { Alert } from 'react-native';

import { dialogs } from '../../src/native/dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

const request = {
  title: 'Delete this review?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
  isDestructive: true,
};

function findButton(label: string) {
  return alert.mock.lastCall?.[2]?.find((button) => button.text === label);
}

const pressButton = (label: string) => findButton(label)?.onPress?.();
const dismissDialog = () => alert.mock.lastCall?.[3]?.onDismiss?.();

test.each([
  ['confirming', () => pressButton('Delete'), true],
  ['cancelling', () => pressButton('Keep'), false],
  ['dismissing', dismissDialog, false],
])('%s a confirmation resolves it', async (_name, closeDialog, expectedResult) => {
  const result = dialogs.requestConfirmation(request);

  closeDialog();

  expect(await result).toBe(expectedResult);
});

test.each([
  [true, 'destructive'],
  [false, 'default'],
])('isDestructive %s gives the button style %s', (isDestructive, expectedStyle) => {
  void dialogs.requestConfirmation({ ...request, isDestructive });

  expect(findButton('Delete')?.style).toBe(expectedStyle);
});

test.each([
  ['acknowledging', () => pressButton('OK')],
  ['dismissing', dismissDialog],
])('%s a message resolves it', async (_name, closeDialog) => {
  const result = dialogs.showMessage('Storage is full', 'Free some space and try again.');

  closeDialog();

  await expect(result).resolves.toBeUndefined();
});

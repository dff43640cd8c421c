import { fireEvent, screen } from '@testing-library/react-native';

import { countReviews } from '../../../src/database/reviewQueries';
import { updateSettings } from '../../../src/database/settings';
import { updateSyncState } from '../../../src/sync/syncState';
import { createTestDevice } from '../../support/renderApp';
import { addReview } from '../../support/reviewBuilders';
import { launchOnTab, pressButton } from '../../support/userActions';

async function openDeleteAllData(syncEnabled: boolean, deleteAllAt: string | null = null) {
  const device = await createTestDevice();
  await updateSettings(device.database, { syncEnabled });
  await updateSyncState(device.database, { deleteAllAt });
  await addReview(device.database);
  await launchOnTab(device, 'Settings');
  await pressButton(/^Delete all data/);
  await screen.findByLabelText('Type DELETE to confirm');
  return device;
}

function getDeleteButton() {
  return screen.getByRole('button', { name: /^Delete from/ });
}

function typeConfirmation(text: string) {
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

test('the button stays disabled for another word', async () => {
  await openDeleteAllData(false);

  typeConfirmation('DELET');

  expect(getDeleteButton()).toBeDisabled();
});

test.each(['DELETE', 'delete '])(
  'typing "%s" and confirming empties the notebook',
  async (text) => {
    const { database } = await openDeleteAllData(false);

    typeConfirmation(text);
    fireEvent.press(getDeleteButton());

    expect(await screen.findByText('Your data is deleted')).toBeOnTheScreen();
    expect(await countReviews(database)).toBe(0);
  },
);

test.each([
  [true, 'This affects every device'],
  [false, 'Any cloud copy remains'],
])('with syncEnabled %s it says "%s"', async (syncEnabled, expectedText) => {
  await openDeleteAllData(syncEnabled);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('with sync off, it promises no cloud copy while an earlier deletion is pending', async () => {
  await openDeleteAllData(false, new Date().toISOString());

  expect(await screen.findByText('The cloud copy is waiting to be deleted')).toBeOnTheScreen();
});

test('a failure is shown, and the reviews stay', async () => {
  const { services, database } = await openDeleteAllData(false);
  jest.spyOn(services.files, 'listFiles').mockRejectedValue(new Error('EIO'));

  typeConfirmation('DELETE');
  fireEvent.press(getDeleteButton());

  expect(await screen.findByText('Couldn’t delete everything. Try again.')).toBeOnTheScreen();
  expect(await countReviews(database)).toBe(1);
});

test('Settings says that the cloud is still to be emptied when it is unreachable', async () => {
  const { services } = await openDeleteAllData(true);
  services.syncStore.cloud.status = 'unreachable';
  typeConfirmation('DELETE');
  fireEvent.press(getDeleteButton());

  await pressButton('Done');

  expect(await screen.findByText(/will be deleted from Google Drive/)).toBeOnTheScreen();
});

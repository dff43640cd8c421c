import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSettings, updateSettings } from '../../../src/database/settings';
import type { CloudStatus } from '../../../src/sync/SyncStore';
import { FakeSyncStore } from '../../fakes/FakeSyncStore';
import { createTestDevice, renderApp, type TestDevice } from '../../support/renderApp';
import { addReview } from '../../support/reviewBuilders';
import { launchOnTab } from '../../support/userActions';
import { getCloudText, SyncDevice } from '../../sync/support/SyncDevice';

async function createDeviceWithSyncOn() {
  const device = await createTestDevice();
  await updateSettings(device.database, { syncEnabled: true });
  return { ...device, cloud: device.services.syncStore.cloud };
}

async function openSettings(device: TestDevice) {
  await launchOnTab(device, 'Settings');
  await screen.findByRole('heading', { name: 'Sync' });
}

function setSyncSwitch(isOn: boolean) {
  fireEvent(screen.getByRole('switch', { name: 'Sync with Google Drive' }), 'valueChange', isOn);
}

test('sync is off at first and makes no request', async () => {
  const device = await createTestDevice();

  await openSettings(device);

  expect(screen.getByText('Off')).toBeOnTheScreen();
  expect(device.services.syncStore.cloud.requestCounts.list).toBe(0);
});

test('turning sync on asks for access, uploads and shows the time', async () => {
  const device = await createTestDevice();
  const { cloud } = device.services.syncStore;
  cloud.status = 'notSignedIn';
  await addReview(device.database);
  await openSettings(device);

  setSyncSwitch(true);

  expect(await screen.findByText(/^Last synced today/)).toBeOnTheScreen();
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(getCloudText(cloud.account)).toContain('Blue Lantern');
});

test('turning sync off is stored', async () => {
  const device = await createDeviceWithSyncOn();
  await openSettings(device);

  setSyncSwitch(false);

  expect(await screen.findByText('Off')).toBeOnTheScreen();
  await waitFor(async () => expect((await getSettings(device.database)).syncEnabled).toBe(false));
});

test('a refused consent can be given later', async () => {
  const device = await createTestDevice();
  const { cloud } = device.services.syncStore;
  cloud.statusAfterRequest = 'consentRefused';
  await openSettings(device);
  setSyncSwitch(true);
  await screen.findByText('Unavailable: access not allowed');

  cloud.statusAfterRequest = 'available';
  fireEvent.press(screen.getByRole('button', { name: 'Allow access' }));

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test.each<[CloudStatus, string]>([
  ['notSignedIn', 'Unavailable: not signed in to Google'],
  ['storageFull', 'Unavailable: storage is full'],
  ['accessDenied', 'Unavailable: blocked by Google Drive'],
  ['unreachable', 'Unavailable: can’t reach Google Drive'],
])('shows the cause of %s', async (status, expectedText) => {
  const device = await createDeviceWithSyncOn();
  device.cloud.status = status;

  await openSettings(device);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('on an iPhone, says how to sign in to iCloud', async () => {
  const device = await createDeviceWithSyncOn();
  Object.assign(device.services.syncStore, { provider: 'iCloud' });
  device.cloud.status = 'notSignedIn';

  await openSettings(device);

  expect(await screen.findByText('Unavailable: not signed in to iCloud')).toBeOnTheScreen();
  expect(screen.getByText(/turn on iCloud Drive/)).toBeOnTheScreen();
});

test('asks for an update when another device has a newer file format', async () => {
  const device = await createDeviceWithSyncOn();
  const text = '{"schemaVersion":2}';
  device.cloud.account.set('1', { id: '1', name: 'device-1.json', version: '1', text });

  await openSettings(device);

  expect(await screen.findByText('Unavailable: this app is too old')).toBeOnTheScreen();
});

test('Home shows a restaurant that arrives while it is open', async () => {
  const device = await createDeviceWithSyncOn();
  await renderApp(device);
  await screen.findByText(/No restaurants yet/);
  const otherDevice = await SyncDevice.create(new FakeSyncStore(device.cloud.account));
  await otherDevice.addReview({ restaurantName: 'Casa Oaxaca' });
  await otherDevice.sync();

  act(() => device.services.connectivity.setOnline(false));
  act(() => device.services.connectivity.setOnline(true));

  expect(await screen.findByText('Casa Oaxaca')).toBeOnTheScreen();
});

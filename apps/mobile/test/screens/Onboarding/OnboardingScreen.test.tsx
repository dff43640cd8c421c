import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';
import { BackHandler, Dimensions, ScrollView } from 'react-native';

import { getSettings, updateSettings } from '../../../src/database/settings';
import { createTestDevice, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const HOME_EMPTY_STATE = 'No restaurants yet — record your first meal.';
const PAGE_WIDTH = Dimensions.get('window').width;

async function launchFreshInstall() {
  const device = await createTestDevice();
  await updateSettings(device.database, { onboardingDone: false });
  await renderApp(device);
  return device;
}

function swipeToPage(pageIndex: number): void {
  fireEvent.scroll(screen.getByTestId('onboardingPager'), {
    nativeEvent: { contentOffset: { x: pageIndex * PAGE_WIDTH, y: 0 } },
  });
}

function turnSyncOn(): void {
  fireEvent(screen.getByRole('switch', { name: 'Enable sync?' }), 'valueChange', true);
}

function spyOnScrollTo() {
  return jest.spyOn(ScrollView.prototype, 'scrollTo');
}

test('only the current card is exposed to screen readers', async () => {
  await launchFreshInstall();

  swipeToPage(1);

  expect(screen.getByRole('heading')).toHaveTextContent('Know what to order next time');
  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test('Next scrolls to the following card', async () => {
  await launchFreshInstall();
  const scrollTo = spyOnScrollTo();

  await pressButton('Next');

  expect(scrollTo).toHaveBeenLastCalledWith({ x: PAGE_WIDTH, animated: true });
});

test('the Android back button scrolls to the previous card', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchFreshInstall();
  const scrollTo = spyOnScrollTo();
  swipeToPage(2);

  act(() => void addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(scrollTo).toHaveBeenLastCalledWith({ x: PAGE_WIDTH, animated: true });
});

test('the privacy card says that audio and text go to the AI service', async () => {
  await launchFreshInstall();

  swipeToPage(2);

  expect(screen.getByText(/Audio and text go to our AI service/)).toBeOnTheScreen();
});

test('Skip leads to Home with sync off', async () => {
  const device = await launchFreshInstall();

  await pressButton('Skip');

  expect(await screen.findByText(HOME_EMPTY_STATE)).toBeOnTheScreen();
  expect(await getSettings(device.database)).toMatchObject({ syncEnabled: false });
});

test('finished onboarding is not shown at the next launch', async () => {
  const device = await launchFreshInstall();
  swipeToPage(2);
  await pressButton('Get started');
  await screen.findByText(HOME_EMPTY_STATE);

  screen.unmount();
  await renderApp(device);

  expect(await screen.findByText(HOME_EMPTY_STATE)).toBeOnTheScreen();
});

test('the sync toggle stores the setting and reads the cloud', async () => {
  const { database, services } = await launchFreshInstall();
  swipeToPage(2);

  turnSyncOn();

  await waitFor(() => expect(services.syncStore.cloud.requestCounts.list).toBeGreaterThan(0));
  expect(await getSettings(database)).toMatchObject({ syncEnabled: true });
});

test('sync that cannot start shows the cause', async () => {
  const { services } = await launchFreshInstall();
  act(() => services.connectivity.setOnline(false));
  swipeToPage(2);

  turnSyncOn();

  expect(await screen.findByText(/^Sync is unavailable: you’re offline/)).toBeOnTheScreen();
});

test('a failure to store the setting is shown', async () => {
  const { database, services } = await launchFreshInstall();
  await sql`PRAGMA query_only = ON`.execute(database);

  await pressButton('Skip');

  await waitFor(() =>
    expect(services.dialogs.showMessage).toHaveBeenCalledWith(
      'Couldn’t get started',
      expect.any(String),
    ),
  );
});

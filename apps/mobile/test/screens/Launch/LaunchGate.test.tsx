import { fireEvent, screen } from '@testing-library/react-native';

import { updateSettings } from '../../../src/database/settings';
import { createTestDevice, renderApp } from '../../support/renderApp';

test('opens on the four tabs', async () => {
  await renderApp(await createTestDevice());

  for (const name of ['Restaurants', 'Advisor', 'Search', 'Settings']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('opens the notebook on a retry after the database failed to open', async () => {
  const device = await createTestDevice();
  device.services.openDatabase.mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(device);
  expect(screen.getByText('Your notebook didn’t open')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Restaurants' })).toBeOnTheScreen();
});

test('applies the saved appearance to the system', async () => {
  const device = await createTestDevice();
  await updateSettings(device.database, { appearance: 'dark' });

  await renderApp(device);

  expect(device.services.systemAppearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

import { screen, waitFor } from '@testing-library/react-native';

import { countRestaurants } from '../../../src/database/restaurantQueries';
import { chooseRestaurantAction, openRestaurant } from '../../support/notebookActions';
import { createTestDevice, renderApp } from '../../support/renderApp';
import { addReview } from '../../support/reviewBuilders';
import { pressButton, pressControl, typeText } from '../../support/userActions';

async function launchWithTwoSpellings() {
  const device = await createTestDevice();
  await addReview(device.database, { rating: 5 });
  await addReview(device.database, { restaurantName: 'Blue Lanturn', rating: 2 });
  await renderApp(device);
  return device;
}

async function addRestaurant(name: string) {
  await pressButton('Add a restaurant');
  await typeText('Name', name);
}

async function renameMisspelledRestaurant(name: string) {
  await openRestaurant('Blue Lanturn');
  await chooseRestaurantAction('Edit restaurant');
  await typeText('Name', name);
}

test('a restaurant is added without a review', async () => {
  await renderApp(await createTestDevice());
  await addRestaurant('Padella');
  await typeText('Area (optional)', 'Borough');
  await pressControl('radio', 'Takeaway');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Padella' })).toBeOnTheScreen();
  expect(screen.getByText('Takeaway · Borough')).toBeOnTheScreen();
});

test.each([
  ['blank', '  ', 'Enter the restaurant’s name.'],
  ['too long', 'a'.repeat(81), 'Keep this to 80 characters or fewer.'],
])('a name that is %s is refused', async (_description, name, expectedError) => {
  await renderApp(await createTestDevice());
  await addRestaurant(name);

  await pressButton('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('adding a name that exists opens that restaurant', async () => {
  await launchWithTwoSpellings();
  await addRestaurant('blue lantern');

  await pressButton('Save');

  expect(await screen.findByLabelText('Average rating 5.0 out of 5')).toBeOnTheScreen();
});

test('an edit returns to the updated Detail without a question', async () => {
  const device = await launchWithTwoSpellings();
  await renameMisspelledRestaurant('Red Lantern');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Red Lantern' })).toBeOnTheScreen();
  expect(device.services.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

test('a confirmed merge shows one restaurant with the reviews of both', async () => {
  await launchWithTwoSpellings();
  await renameMisspelledRestaurant('BLUE LANTERN');

  await pressButton('Save');

  expect(await screen.findByLabelText('Average rating 3.5 out of 5')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restaurants' })).toBeOnTheScreen();
});

test('a declined merge keeps both restaurants', async () => {
  const device = await launchWithTwoSpellings();
  const { requestConfirmation } = device.services.dialogs;
  requestConfirmation.mockResolvedValue(false);
  await renameMisspelledRestaurant('Blue Lantern');

  await pressButton('Save');

  await waitFor(() =>
    expect(requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Merge with Blue Lantern?' }),
    ),
  );
  expect((await countRestaurants(device.database, false)).total).toBe(2);
});

test('Cancel keeps the typed text if the user declines to discard it', async () => {
  const device = await createTestDevice();
  const { requestConfirmation } = device.services.dialogs;
  requestConfirmation.mockResolvedValue(false);
  await renderApp(device);
  await addRestaurant('Padella');

  await pressButton('Cancel');

  await waitFor(() => expect(requestConfirmation).toHaveBeenCalled());
  expect(screen.getByDisplayValue('Padella')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the typed text', async () => {
  const device = await createTestDevice();
  await renderApp(device);
  await addRestaurant('Padella');
  await (await device.services.openDatabase()).execute('PRAGMA query_only = ON', []);

  await pressButton('Save');

  await waitFor(() => expect(device.services.dialogs.showMessage).toHaveBeenCalled());
  expect(screen.getByDisplayValue('Padella')).toBeOnTheScreen();
});

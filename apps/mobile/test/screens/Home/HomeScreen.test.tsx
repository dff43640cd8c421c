import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadGeneratedNotebook } from '../../../dev/sampleData/loadGeneratedNotebook';
import { setRestaurantClosed } from '../../../src/database/restaurantWrites';
import { countReviews } from '../../../src/database/reviewQueries';
import { getSettings } from '../../../src/database/settings';
import { getDateDaysAgo } from '../../../src/domain/dates';
import { findRestaurantRow, getRowTitles } from '../../support/notebookActions';
import { createTestDevice, renderApp } from '../../support/renderApp';
import { addReview, buildDish } from '../../support/reviewBuilders';
import { pressButton, pressControl } from '../../support/userActions';

const RATED_ROW_LABEL = /, \d\.\d, /;

/** From the latest visit to the oldest: Luigi’s (closed), Siam Corner (takeaway), Blue Lantern. */
async function createDeviceWithRestaurants() {
  const device = await createTestDevice();
  const { database } = device;
  await addReview(database, { rating: 4, visitDate: getDateDaysAgo(3) });
  await addReview(database, { rating: 5, visitDate: getDateDaysAgo(2) });
  await addReview(database, {
    restaurantName: 'Siam Corner',
    mode: 'takeaway',
    rating: 3,
    visitDate: getDateDaysAgo(1),
  });
  const { restaurantId } = await addReview(database, { restaurantName: 'Luigi’s', rating: 5 });
  await setRestaurantClosed(database, { restaurantId, closed: true });
  return device;
}

function waitForRows(expectedNames: string[]) {
  return waitFor(() => expect(getRowTitles(RATED_ROW_LABEL)).toEqual(expectedNames));
}

async function chooseRowAction(name: string, title: string) {
  fireEvent(await findRestaurantRow(name), 'longPress');
  await pressButton(title);
}

test('an empty notebook asks for the first meal', async () => {
  await renderApp(await createTestDevice());

  expect(await screen.findByText('No restaurants yet — record your first meal.')).toBeOnTheScreen();
});

test('a row shows the type, area, last visit, average and the dishes to order and skip', async () => {
  const device = await createTestDevice();
  await addReview(device.database, {
    restaurantArea: 'Old Town',
    visitDate: getDateDaysAgo(1),
    dishes: [buildDish('Dumplings'), buildDish('Tea', 'neutral'), buildDish('Noodles', 'disliked')],
  });

  await renderApp(device);

  expect(await findRestaurantRow('Blue Lantern')).toHaveTextContent(
    'Blue Lantern4.0Dine-in · Old Town · YesterdayDumplingsNoodles',
  );
});

test('a closed restaurant is last and has the Closed chip', async () => {
  await renderApp(await createDeviceWithRestaurants());

  await waitForRows(['Siam Corner', 'Blue Lantern', 'Luigi’s']);
  expect(await findRestaurantRow('Luigi’s')).toHaveTextContent(/Closed/);
});

test('"Hide closed" removes closed restaurants from the rows and the counts', async () => {
  await renderApp(await createDeviceWithRestaurants());

  await pressControl('checkbox', 'Hide closed');

  await waitForRows(['Siam Corner', 'Blue Lantern']);
  expect(await screen.findByRole('checkbox', { name: 'All 2' })).toBeChecked();
});

test('the filter and the sort are remembered after a relaunch', async () => {
  const device = await createDeviceWithRestaurants();
  await addReview(device.database, { restaurantName: 'Padella', rating: 2 });
  await renderApp(device);
  await pressControl('checkbox', 'Dine-in 3');
  await pressButton('Sort');
  await pressControl('radio', 'Highest rated');
  await waitFor(async () => expect((await getSettings(device.database)).homeSort).toBe('rating'));

  screen.unmount();
  await renderApp(device);

  await waitForRows(['Blue Lantern', 'Padella', 'Luigi’s']);
});

test('a filter without matches offers to show everything', async () => {
  const device = await createTestDevice();
  await addReview(device.database);
  await renderApp(device);
  await pressControl('checkbox', 'Takeaway 0');
  await screen.findByText('No takeaways');

  await pressButton('Show all restaurants');

  await waitForRows(['Blue Lantern']);
});

test('deleting from the long-press menu confirms with the review count', async () => {
  const device = await createDeviceWithRestaurants();
  await renderApp(device);

  await chooseRowAction('Blue Lantern', 'Delete restaurant');

  await waitForRows(['Siam Corner', 'Luigi’s']);
  const [request] = device.services.dialogs.requestConfirmation.mock.lastCall ?? [];
  expect(request?.message).toContain('2 reviews');
});

test('a declined deletion keeps every review', async () => {
  const device = await createDeviceWithRestaurants();
  const { requestConfirmation } = device.services.dialogs;
  requestConfirmation.mockResolvedValue(false);
  await renderApp(device);

  await chooseRowAction('Blue Lantern', 'Delete restaurant');

  await waitFor(() => expect(requestConfirmation).toHaveBeenCalled());
  expect(await countReviews(device.database)).toBe(4);
});

test('a screen reader action reopens a restaurant', async () => {
  await renderApp(await createDeviceWithRestaurants());

  fireEvent(await findRestaurantRow('Luigi’s'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Reopen' },
  });

  await waitForRows(['Luigi’s', 'Siam Corner', 'Blue Lantern']);
});

test('a failed write is reported', async () => {
  const device = await createDeviceWithRestaurants();
  await renderApp(device);
  await findRestaurantRow('Blue Lantern');
  await (await device.services.openDatabase()).execute('PRAGMA query_only = ON', []);

  await chooseRowAction('Blue Lantern', 'Mark closed');

  await waitFor(() =>
    expect(device.services.dialogs.showMessage).toHaveBeenCalledWith(
      'That didn’t save',
      'Blue Lantern is unchanged. Try again.',
    ),
  );
});

test('a list that failed to load can be retried', async () => {
  const device = await createDeviceWithRestaurants();
  const connection = await device.services.openDatabase();
  const { execute } = connection;
  const executeSpy = jest
    .spyOn(connection, 'execute')
    .mockImplementation((sql, parameters) =>
      sql.startsWith('select * from "restaurantListing"')
        ? Promise.reject(new Error('disk I/O error'))
        : execute(sql, parameters),
    );
  await renderApp(device);
  await screen.findByText('This didn’t load');
  executeSpy.mockRestore();

  await pressButton('Try again');

  await waitForRows(['Siam Corner', 'Blue Lantern', 'Luigi’s']);
});

describe('a large notebook', () => {
  async function launchWithReviews(reviewCount: number) {
    const device = await createTestDevice();
    await loadGeneratedNotebook(device.database, reviewCount);
    const executeSpy = jest.spyOn(await device.services.openDatabase(), 'execute');
    await renderApp(device);
    const rows = await screen.findAllByLabelText(RATED_ROW_LABEL);
    screen.unmount();
    const queries = executeSpy.mock.calls.filter(([sql]) => /restaurant|review|dish/i.test(sql));
    return { rowCount: rows.length, queryCount: queries.length };
  }

  test('runs no query per row', async () => {
    const small = await launchWithReviews(8);
    const large = await launchWithReviews(800);

    expect(large.rowCount).toBeGreaterThan(small.rowCount);
    expect(large.queryCount).toBe(small.queryCount);
  });

  test('renders only the rows near the viewport', async () => {
    const { rowCount } = await launchWithReviews(800);

    expect(rowCount).toBeLessThan(20);
  });
});

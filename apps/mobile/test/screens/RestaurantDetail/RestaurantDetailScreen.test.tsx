import { screen, waitFor } from '@testing-library/react-native';

import { deleteRestaurant, saveRestaurant } from '../../../src/database/restaurantWrites';
import { getDateDaysAgo } from '../../../src/domain/dates';
import {
  chooseRestaurantAction,
  getRowTitles,
  openRestaurant,
} from '../../support/notebookActions';
import { pairSecondPhone } from '../../support/remoteChanges';
import { createTestDevice, renderApp } from '../../support/renderApp';
import { addReview, buildDish } from '../../support/reviewBuilders';
import { pressButton, pressControl, typeText } from '../../support/userActions';

/** Opens Blue Lantern with five stars from Maya yesterday and two stars from Tom today. */
async function openReviewedRestaurant() {
  const device = await createTestDevice();
  await addReview(device.database, {
    rating: 5,
    forWhom: 'Maya',
    visitDate: getDateDaysAgo(1),
    dishes: [
      buildDish('Dumplings', 'liked', { rating: 5, note: 'Pork and chive' }),
      buildDish('Noodles', 'liked'),
    ],
  });
  await addReview(device.database, {
    rating: 2,
    forWhom: 'Tom',
    dishes: [
      buildDish('Dumplings', 'liked', { rating: 4 }),
      buildDish('Noodles', 'disliked'),
      buildDish('Gyoza', 'neutral'),
    ],
  });
  await renderApp(device);
  await openRestaurant('Blue Lantern');
  return device;
}

function waitForReviews(expectedDates: string[]) {
  return waitFor(() =>
    expect(getRowTitles(/(Dine-in|Takeaway).*, \d stars?$/)).toEqual(expectedDates),
  );
}

async function typeDishName(dishName: string, newName: string) {
  await pressButton(new RegExp(`^${dishName}, `));
  await pressButton('Rename dish');
  await typeText('Dish name', newName);
}

test('the header shows the average and the review count', async () => {
  await openReviewedRestaurant();

  expect(await screen.findByLabelText('Average rating 3.5 out of 5')).toBeOnTheScreen();
  expect(screen.getByText('Dine-in · 2 reviews')).toBeOnTheScreen();
});

describe('Dishes', () => {
  test('are grouped by their latest verdict', async () => {
    await openReviewedRestaurant();
    await screen.findByText('Order again · 1');

    const texts = screen.getAllByText(/^(Order again|So-so|Skip) · |^(Dumplings|Gyoza|Noodles)$/);

    expect(texts.slice(0, 6).map((text) => text.children[0])).toEqual([
      'Order again · 1',
      'Dumplings',
      'So-so · 1',
      'Gyoza',
      'Skip · 1',
      'Noodles',
    ]);
  });

  test('show their counts, mean rating and last note', async () => {
    await openReviewedRestaurant();

    expect(await screen.findByRole('button', { name: /^Dumplings, / })).toHaveTextContent(
      'DumplingsLiked 2 · 4.5 stars“Pork and chive”',
    );
  });

  test('are followed by the latest reviews, newest first', async () => {
    await openReviewedRestaurant();

    await waitForReviews(['Today', 'Yesterday']);
  });

  test('a visit in a dish’s history opens its review', async () => {
    await openReviewedRestaurant();
    await pressButton(/^Noodles, /);

    await pressButton('Yesterday · Maya, Liked');

    await screen.findByRole('button', { name: 'Delete review' });
    expect(screen.getByRole('button', { name: 'Maya' })).toBeOnTheScreen();
  });

  test('a rename applies to every review of the dish', async () => {
    await openReviewedRestaurant();
    await typeDishName('Noodles', 'Dan dan noodles');

    await pressButton('Rename');

    expect(await screen.findByLabelText('Dan dan noodles, Liked 1 · Disliked 1')).toBeOnTheScreen();
  });

  test('a rename to another dish’s name merges the two under its spelling', async () => {
    await openReviewedRestaurant();
    await typeDishName('Gyoza', ' DUMPLINGS');

    await pressButton('Merge dishes');

    await screen.findByRole('tab', { name: 'Dishes 2' });
    expect(screen.getByRole('button', { name: /^Dumplings, / })).toBeOnTheScreen();
  });

  test('a blank name is refused', async () => {
    await openReviewedRestaurant();
    await typeDishName('Gyoza', '  ');

    await pressButton('Rename');

    expect(await screen.findByText('Name this dish.')).toBeOnTheScreen();
  });
});

describe('Reviews', () => {
  test.each([
    ['5 stars', 'Yesterday'],
    ['Tom', 'Today'],
  ])('are filtered by the chip "%s"', async (chipLabel, expectedDate) => {
    await openReviewedRestaurant();
    await pressControl('tab', 'Reviews 2');

    await pressControl('checkbox', chipLabel);

    await waitForReviews([expectedDate]);
  });

  test('a selection without matches can be cleared', async () => {
    await openReviewedRestaurant();
    await pressControl('tab', 'Reviews 2');
    await pressControl('checkbox', '5 stars');
    await pressControl('checkbox', 'Tom');

    await pressButton('Show all reviews');

    await waitForReviews(['Today', 'Yesterday']);
  });
});

test('Statistics show the ratings over time and the share of liked dishes', async () => {
  await openReviewedRestaurant();

  await pressControl('tab', 'Statistics');

  expect(await screen.findByLabelText('Ratings, oldest first: 5, 2')).toBeOnTheScreen();
  expect(screen.getByText('You liked 3 of the 5 dishes you ordered')).toBeOnTheScreen();
});

test('"Type a review" opens the Editor with this restaurant', async () => {
  await openReviewedRestaurant();
  await pressButton('Add review');

  await pressButton('Type a review');

  await screen.findByRole('button', { name: 'Cancel' });
  expect(await screen.findByText('Blue Lantern')).toBeOnTheScreen();
});

test('"Mark closed" shows the Closed chip', async () => {
  await openReviewedRestaurant();

  await chooseRestaurantAction('Mark closed');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('deleting returns to Home', async () => {
  await openReviewedRestaurant();

  await chooseRestaurantAction('Delete restaurant');

  expect(await screen.findByText(/^No restaurants yet/)).toBeOnTheScreen();
});

test('a restaurant without reviews asks for one', async () => {
  const device = await createTestDevice();
  await saveRestaurant(device.database, { values: { name: 'Padella', kind: 'dineIn', area: '' } });
  await renderApp(device);

  await openRestaurant('Padella');

  expect(screen.getByRole('heading', { name: 'No reviews yet' })).toBeOnTheScreen();
});

test('a restaurant that is deleted on another phone while open says so', async () => {
  const device = await createTestDevice();
  const applyRemoteChange = await pairSecondPhone(device);
  const { restaurantId } = await applyRemoteChange(addReview);
  await renderApp(device);
  await openRestaurant('Blue Lantern');

  await applyRemoteChange((database) => deleteRestaurant(database, restaurantId));

  expect(await screen.findByText('This restaurant is gone')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import type { ReviewValues } from '../../../src/domain/validation';
import { getRowTitles } from '../../support/notebookActions';
import { createTestDevice } from '../../support/renderApp';
import { addReview, buildDish } from '../../support/reviewBuilders';
import { launchOnTab, pressButton, pressControl } from '../../support/userActions';

const MAYA_REVIEW = {
  forWhom: 'Maya',
  dishes: [buildDish('Noodles', 'disliked'), buildDish('Dumplings', 'liked')],
};
const TOM_REVIEW = { restaurantName: 'Padella', forWhom: 'Tom', dishes: [buildDish('Pici')] };

async function openMaya(...reviews: Partial<ReviewValues>[]): Promise<void> {
  const device = await createTestDevice();
  for (const review of reviews) {
    await addReview(device.database, review);
  }
  await launchOnTab(device, 'Search');
  await pressButton('Maya');
  await screen.findByRole('heading', { name: 'Maya' });
}

test('the person’s own liked dishes are shown first', async () => {
  await openMaya(MAYA_REVIEW, TOM_REVIEW);

  expect(getRowTitles(/ · once, /)).toEqual(['Dumplings']);
});

test('Disliked lists what the person disliked', async () => {
  await openMaya(MAYA_REVIEW);

  await pressControl('tab', '1 Disliked');

  expect(getRowTitles(/ · once, /)).toEqual(['Noodles']);
});

test('a verdict without dishes has an empty state', async () => {
  await openMaya(MAYA_REVIEW);

  await pressControl('tab', '0 Neutral');

  expect(screen.getByText('Nothing so-so')).toBeOnTheScreen();
});

test('a dish opens its restaurant', async () => {
  await openMaya(MAYA_REVIEW);

  await pressButton(/^Dumplings, Blue Lantern/);

  expect(await screen.findByRole('heading', { name: 'Blue Lantern' })).toBeOnTheScreen();
});

test('Reviews lists only the person’s reviews', async () => {
  await openMaya(MAYA_REVIEW, TOM_REVIEW);

  await pressControl('tab', '1 Reviews');

  await screen.findByLabelText(/, 4 stars/);
  expect(getRowTitles(/, 4 stars/)).toEqual(['Blue Lantern']);
});

test('a person without dishes opens on Reviews', async () => {
  await openMaya({ forWhom: 'Maya' });

  expect(screen.getByRole('tab', { name: '1 Reviews' })).toBeSelected();
});

test('deleting the person’s last review is explained', async () => {
  await openMaya(MAYA_REVIEW);
  await pressControl('tab', '1 Reviews');
  await pressButton(/^Blue Lantern, Today/);

  await pressButton(/^Delete/);

  expect(await screen.findByText('No reviews left')).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { sql } from 'kysely';

import type { ReviewValues } from '../../../src/domain/validation';
import { lightColors } from '../../../src/theme';
import { chooseRestaurantAction, getRowTitles } from '../../support/notebookActions';
import { createTestDevice } from '../../support/renderApp';
import { addReview, buildDish } from '../../support/reviewBuilders';
import { launchOnTab, pressButton } from '../../support/userActions';

const SIAM_CORNER = { restaurantName: 'Siam Corner', dishes: [buildDish('Pad Thai')] };

function typeSearchText(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Search your notebook'), text);
}

async function openSearch(...reviews: Partial<ReviewValues>[]) {
  const device = await createTestDevice();
  for (const review of reviews) {
    await addReview(device.database, review);
  }
  await launchOnTab(device, 'Search');
  return device;
}

describe('before typing', () => {
  test('an empty notebook invites the first review', async () => {
    await openSearch();

    expect(await screen.findByText('Nothing to search yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record a meal' })).toBeOnTheScreen();
  });

  test('a suggested dish is searched for', async () => {
    await openSearch(SIAM_CORNER);

    await pressButton('Pad Thai');

    expect(await screen.findByText('Dishes · 1')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Pad Thai')).toBeOnTheScreen();
  });

  test('suggestions without items have no heading', async () => {
    await openSearch({ restaurantName: 'Padella' });

    await screen.findByText('Recent restaurants');

    expect(screen.queryByText('Who likes what')).toBeNull();
  });
});

describe('results', () => {
  test('are grouped by kind, with counts', async () => {
    await openSearch(SIAM_CORNER, { restaurantName: 'Padella', forWhom: 'Paddy', notes: 'Padded' });

    typeSearchText('pad');

    const headings = await screen.findAllByRole('heading', { name: / · \d+$/ });
    expect(headings).toHaveLength(4);
    ['Restaurants', 'Dishes', 'People', 'Notes'].forEach((title, index) =>
      expect(headings[index]).toHaveTextContent(`${title} · 1`),
    );
  });

  test('highlight the match in its original spelling', async () => {
    await openSearch({ dishes: [buildDish('Hot Padrón peppers')] });

    typeSearchText('PADRO');

    const row = within(await screen.findByRole('button', { name: /^Hot Padrón peppers, / }));
    expect(row.getByText('Padró')).toHaveStyle({ backgroundColor: lightColors.primaryTint });
    expect(row.getByText('Hot Padrón peppers')).toBeOnTheScreen();
  });

  test('a dish shows its verdict and restaurant, and opens the restaurant', async () => {
    await openSearch(SIAM_CORNER, SIAM_CORNER);
    typeSearchText('pad');

    await pressButton('Pad Thai, Siam Corner · twice, Liked');

    expect(await screen.findByRole('heading', { name: 'Siam Corner' })).toBeOnTheScreen();
  });

  test('a note opens its review', async () => {
    await openSearch({ notes: 'Ask for extra lime', worked: 'The terrace' });
    typeSearchText('lime');

    await pressButton(/^Ask for extra lime/);

    expect(await screen.findByText('The terrace')).toBeOnTheScreen();
  });

  test('a note says that it is about what to skip', async () => {
    await openSearch({ notes: 'Quiet', skip: 'The noodles' });

    typeSearchText('noodles');

    expect(await screen.findByText('What to skip · Blue Lantern · Today')).toBeOnTheScreen();
  });

  test('a dish note is shown without the notes of other dishes', async () => {
    await openSearch({
      dishes: [
        buildDish('Tortilla', 'liked', { note: 'Runny' }),
        buildDish('Peppers', 'disliked', { note: 'Burnt' }),
      ],
    });

    typeSearchText('runny');

    expect(await screen.findByLabelText(/^Runny, Dish note/)).toBeOnTheScreen();
  });

  test('a person opens the Person screen', async () => {
    await openSearch({ forWhom: 'Maya and me' });
    typeSearchText('may');

    await pressButton('Maya, 1 review');

    expect(await screen.findByRole('heading', { name: 'Maya' })).toBeOnTheScreen();
  });

  test('follow a change that was made in an opened result', async () => {
    await openSearch(SIAM_CORNER);
    typeSearchText('pad');
    await pressButton(/^Pad Thai, Siam Corner/);
    await chooseRestaurantAction('Mark closed');

    await pressButton('Search');

    expect(await screen.findByText('Siam Corner (closed) · once')).toBeOnTheScreen();
  });
});

describe('a long group', () => {
  const dishes = [...'ABCDEFG'].map((letter) => buildDish(`Taco ${letter}`));

  test('is completed by Show more', async () => {
    await openSearch({ dishes });
    typeSearchText('taco');

    await pressButton('Show more, 2 dishes left');

    await waitFor(() => expect(getRowTitles(/^Taco ., /)).toHaveLength(7));
    expect(screen.queryByText('Show more')).toBeNull();
  });

  test('is shortened again when the text changes', async () => {
    await openSearch({ dishes });
    typeSearchText('tac');
    await pressButton(/^Show more/);

    typeSearchText('taco');

    await waitFor(() => expect(getRowTitles(/^Taco ., /)).toHaveLength(5));
  });
});

describe('without results', () => {
  test('the text is quoted and can be cleared', async () => {
    await openSearch(SIAM_CORNER);
    typeSearchText(' "sushi" OR ');
    await screen.findByText('Nothing for “"sushi" OR”');

    await pressButton('Clear search');

    expect(await screen.findByText('Recent restaurants')).toBeOnTheScreen();
  });

  test('the suggestions stay while the first results load', async () => {
    await openSearch(SIAM_CORNER);
    await screen.findByText('Recent restaurants');

    typeSearchText('p');

    expect(screen.getByText('Recent restaurants')).toBeOnTheScreen();
    expect(await screen.findByText('Dishes · 1')).toBeOnTheScreen();
  });

  test('a failed search can be retried', async () => {
    const { database } = await openSearch(SIAM_CORNER);
    await screen.findByText('Recent restaurants');
    await sql`ALTER TABLE reviewNote RENAME TO hiddenReviewNote`.execute(database);
    typeSearchText('pad');
    await screen.findByText('This didn’t load');
    await sql`ALTER TABLE hiddenReviewNote RENAME TO reviewNote`.execute(database);

    await pressButton('Try again');

    expect(await screen.findByText('Dishes · 1')).toBeOnTheScreen();
  });
});

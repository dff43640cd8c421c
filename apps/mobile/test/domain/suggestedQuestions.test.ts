import { getAdvisorContext } from '../../src/database/advisor';
import { setRestaurantClosed } from '../../src/database/restaurantWrites';
import type { Database } from '../../src/database/schema';
import { getDateDaysAgo } from '../../src/domain/dates';
import { addReview, buildDish } from '../support/reviewBuilders';
import { openTestDatabase } from '../support/testDatabase';

const dishes = [buildDish('Dumplings'), buildDish('Noodles', 'disliked')];

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function getQuestions(): Promise<string[]> {
  return (await getAdvisorContext(database)).suggestedQuestions;
}

test('the questions name the user’s own restaurants and people', async () => {
  await addReview(database, { dishes, forWhom: 'me and Maya' });

  expect(await getQuestions()).toEqual([
    'Where should I eat tonight?',
    'What should I reorder at Blue Lantern?',
    'What did Maya like?',
    'What should I avoid at Blue Lantern?',
  ]);
});

test('a closed restaurant gives no question', async () => {
  const { restaurantId } = await addReview(database, { dishes, forWhom: 'Maya' });
  await setRestaurantClosed(database, { restaurantId, closed: true });

  expect(await getQuestions()).toEqual([]);
});

test('only the latest rating and the latest verdict count', async () => {
  await addReview(database, { dishes: [buildDish('Soup')], visitDate: getDateDaysAgo(5) });
  await addReview(database, { dishes: [buildDish('Soup', 'disliked')], rating: 2 });

  expect(await getQuestions()).toEqual(['What should I avoid at Blue Lantern?']);
});

test('a group’s name is lowercase inside the question', async () => {
  await addReview(database, { dishes, forWhom: 'The kids' });

  expect(await getQuestions()).toContain('What did the kids like?');
});

test('a good takeaway gives a takeaway question', async () => {
  await addReview(database, { mode: 'takeaway' });

  expect(await getQuestions()).toContain('What’s my best takeaway?');
});

test('a good restaurant last visited long ago gives a question', async () => {
  await addReview(database, { visitDate: getDateDaysAgo(120) });

  expect(await getQuestions()).toContain('Where haven’t I been in a while?');
});

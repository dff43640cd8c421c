import { loadGeneratedNotebook } from '../../dev/sampleData/loadGeneratedNotebook';
import {
  getAdvisorContext,
  insertAdvisorMessage,
  listAdvisorMessages,
} from '../../src/database/advisor';
import { deleteRestaurant } from '../../src/database/restaurantWrites';
import { listReviews } from '../../src/database/reviewQueries';
import type { Database } from '../../src/database/schema';
import { buildReviewContext, resolveCitations } from '../../src/domain/reviewContext';
import { addReview, buildDish } from '../support/reviewBuilders';
import { openTestDatabase } from '../support/testDatabase';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

test('the context holds only the fields that the privacy text lists', async () => {
  await addReview(database, {
    restaurantArea: 'Old Town',
    visitDate: '2026-12-28',
    forWhom: 'Maya',
    worked: 'Private',
    skip: 'Noodles',
    notes: 'Private',
    dishes: [buildDish('Dumplings', 'liked', { rating: 5, note: 'Private' })],
  });
  expect(JSON.parse((await getAdvisorContext(database)).text)).toEqual([
    {
      restaurantId: 'r1',
      restaurant: 'Blue Lantern',
      closed: false,
      date: '2026-12-28',
      mode: 'dineIn',
      rating: 4,
      dishes: [{ name: 'Dumplings', verdict: 'liked' }],
      skip: 'Noodles',
      area: 'Old Town',
      forWhom: 'Maya',
    },
  ]);
});

test('aliases are numbered from the newest review', async () => {
  await addReview(database, { visitDate: '2026-01-01' });
  await addReview(database, { visitDate: '2026-03-01' });
  await addReview(database, { visitDate: '2026-02-01', restaurantName: 'Other' });
  expect(JSON.parse((await getAdvisorContext(database)).text)).toMatchObject([
    { restaurantId: 'r1', date: '2026-03-01' },
    { restaurantId: 'r2', date: '2026-02-01' },
    { restaurantId: 'r1', date: '2026-01-01' },
  ]);
});

test.each([
  [200, false],
  [201, true],
])('of %i reviews the context holds 200, and isTrimmed is %s', async (count, isTrimmed) => {
  await loadGeneratedNotebook(database, count);
  expect(await getAdvisorContext(database)).toMatchObject({ reviewCount: 200, isTrimmed });
});

test('very long reviews are trimmed to a million characters', async () => {
  await addReview(database, { notes: 'x'.repeat(4000), skip: 'x'.repeat(1000) });
  const review = await listReviews(database, {});
  const reviews = Array.from({ length: 200 }, () => review).flat();
  const context = buildReviewContext(reviews, reviews.length, 'summary');
  expect(context.text.length).toBeLessThanOrEqual(1_000_000);
  expect(context.isTrimmed).toBe(true);
});

test('citations map known aliases back, with the dishes that the answer mentions', async () => {
  const dishes = [buildDish('Dumplings'), buildDish('Noodles')];
  const { restaurantId } = await addReview(database, { dishes });
  const context = await getAdvisorContext(database);
  expect(resolveCitations(context, 'Get the dumplings.', ['r1', 'r1', 'r9'])).toEqual([
    { restaurantId, restaurantName: 'Blue Lantern', dishNames: ['Dumplings'] },
  ]);
});

test('a citation loses its restaurant once that is deleted', async () => {
  const deleted = await addReview(database, { visitDate: '2026-02-01' });
  await addReview(database, { visitDate: '2026-01-01', restaurantName: 'Other' });
  const citations = resolveCitations(await getAdvisorContext(database), 'Either.', ['r1', 'r2']);
  await insertAdvisorMessage(database, {
    id: 'm1',
    question: 'Where?',
    answer: 'Either.',
    citations,
  });

  await deleteRestaurant(database, deleted.restaurantId);

  expect((await listAdvisorMessages(database))[0]?.citations).toMatchObject([
    { restaurantName: 'Blue Lantern', restaurant: null },
    { restaurant: { name: 'Other' } },
  ]);
});

test('a message is not stored in a notebook without reviews', async () => {
  const emptyDatabase = await openTestDatabase();
  const message = { id: 'm1', question: 'Where?', answer: 'Here.', citations: [] };

  await insertAdvisorMessage(emptyDatabase, message);

  expect(await listAdvisorMessages(emptyDatabase)).toEqual([]);
});

import { loadGeneratedNotebook } from '../../dev/sampleData/loadGeneratedNotebook';
import { loadSampleNotebook } from '../../dev/sampleData/loadSampleNotebook';
import { listDishSummaries } from '../../src/database/dishQueries';
import { getPerson, listPeople } from '../../src/database/people';
import {
  countRestaurants,
  findRestaurantMatches,
  getRestaurant,
  listRestaurants,
} from '../../src/database/restaurantQueries';
import { listReviews } from '../../src/database/reviewQueries';
import type { Database } from '../../src/database/schema';
import { getRestaurantStatistics } from '../../src/database/statistics';
import { getVocabulary } from '../../src/database/vocabulary';
import type { HomeSort, HomeView } from '../../src/domain/types';
import { addReview } from '../support/reviewBuilders';
import { openTestDatabase } from '../support/testDatabase';

const BLUE_LANTERN_ID = 'sample-blue-lantern';

let database: Database;

beforeAll(async () => {
  database = await openTestDatabase();
  await loadSampleNotebook(database);
});

async function listNames(overrides: Partial<HomeView>): Promise<string[]> {
  const view = { homeFilter: 'all', homeSort: 'recent', hideClosed: false, ...overrides } as const;
  const restaurants = await listRestaurants(database, view, { offset: 0, limit: 100 });
  return restaurants.map((restaurant) => restaurant.name);
}

describe('Home', () => {
  test.each<[HomeSort, string[]]>([
    ['recent', ['Blue Lantern', 'Casa Oaxaca', 'Siam Corner']],
    ['rating', ['Casa Oaxaca', 'Padella', 'Phở Sen']],
    ['mostVisited', ['Joe’s Pizza', 'Casa Oaxaca', 'Siam Corner']],
    ['name', ['Bar Norte', 'Blue Lantern', 'Café Élan']],
  ])('sorts by %s, with closed restaurants last', async (homeSort, expectedFirstNames) => {
    const names = await listNames({ homeSort });
    expect(names.slice(0, 3)).toEqual(expectedFirstNames);
    expect(names.at(-1)).toBe('Luigi’s');
  });

  test('hides closed restaurants', async () => {
    expect(await listNames({ hideClosed: true })).not.toContain('Luigi’s');
  });

  test('the takeaway filter includes restaurants of both kinds', async () => {
    const names = await listNames({ homeFilter: 'takeaway' });
    expect(names.slice(0, 3)).toEqual(['Casa Oaxaca', 'Siam Corner', 'Joe’s Pizza']);
  });

  test('counts the visible restaurants of each filter', async () => {
    const expected = { all: 13, dineIn: 10, takeaway: 7, closed: 1, total: 14 };
    expect(await countRestaurants(database, true)).toEqual(expected);
  });

  test('shows the top dish to order and the top dish to skip', async () => {
    expect((await getRestaurant(database, BLUE_LANTERN_ID))?.topDishes).toEqual([
      { name: 'Dumplings', verdict: 'liked' },
      { name: 'Noodles', verdict: 'disliked' },
    ]);
  });
});

describe('Restaurant Detail', () => {
  test('rounds an average of 4.35 up', async () => {
    const ownDatabase = await openTestDatabase();
    const ratings = Array.from({ length: 20 }, (_, index) => (index < 7 ? 5 : 4));
    await Promise.all(ratings.slice(1).map((rating) => addReview(ownDatabase, { rating })));
    const { restaurantId } = await addReview(ownDatabase, { rating: ratings[0] });
    expect((await getRestaurant(ownDatabase, restaurantId))?.averageRating).toBe(4.4);
  });

  test('summarizes each dish under its latest verdict', async () => {
    expect(await listDishSummaries(database, BLUE_LANTERN_ID)).toMatchObject([
      { name: 'Dumplings', meanRating: 4.7, lastNote: 'Pork and chive are the ones' },
      { name: 'Mapo tofu', latestVerdict: 'liked', verdictCounts: { liked: 1, neutral: 1 } },
      { name: 'Spring rolls', latestVerdict: 'neutral', meanRating: null },
      { name: 'Noodles', latestVerdict: 'disliked', entryCount: 2 },
    ]);
  });

  test.each([
    [{}, [1, 2, 3]],
    [{ rating: 4 }, [1, 3]],
    [{ personKey: 'tom' }, [3]],
    [{ dishKey: 'mapo tofu' }, [2, 3]],
  ])('lists the reviews for %j newest first', async (filter, expectedNumbers) => {
    const reviews = await listReviews(database, { restaurantId: BLUE_LANTERN_ID, ...filter });
    expect(reviews.map((review) => review.id)).toEqual(
      expectedNumbers.map((number) => `${BLUE_LANTERN_ID}-${number}`),
    );
  });

  test('computes the statistics', async () => {
    expect(await getRestaurantStatistics(database, 'sample-casa-oaxaca')).toMatchObject({
      ratingHistory: [{ rating: 5 }, { rating: 4 }, { rating: 5 }, { rating: 5 }],
      ratingCounts: [
        { rating: 5, reviewCount: 3 },
        { rating: 4, reviewCount: 1 },
      ],
      modeCounts: { dineIn: 3, takeaway: 1 },
      verdictCounts: { liked: 8, neutral: 1, disliked: 0 },
      people: [{ name: 'Me', reviewCount: 2 }, { name: 'Maya' }, { name: 'The kids' }],
    });
  });
});

describe('people', () => {
  test('are listed by review count', async () => {
    expect(await listPeople(database, 2)).toMatchObject([{ name: 'Me' }, { name: 'Maya' }]);
  });

  test('have the verdicts of their own reviews only', async () => {
    const tom = await getPerson(database, 'tom');
    expect(tom?.dishes.find((dish) => dish.name === 'Mapo tofu')).toMatchObject({
      restaurantName: 'Blue Lantern',
      latestVerdict: 'neutral',
      entryCount: 1,
    });
  });
});

describe('the restaurant picker', () => {
  test('finds the exact match despite case and accents', async () => {
    const { exactMatch } = await findRestaurantMatches(database, 'CAFE elan');
    expect(exactMatch).toMatchObject({ name: 'Café Élan', area: 'Old Town' });
  });

  test('finds part of a name', async () => {
    const { partialMatches } = await findRestaurantMatches(database, 'lant');
    expect(partialMatches).toMatchObject([{ name: 'Blue Lantern' }]);
  });

  test.each(['Blue Lanturn', 'bluelantern', 'The Blue Lantern', 'Blue Lantern Bar', 'blu lanten'])(
    'suggests Blue Lantern for %j',
    async (name) => {
      expect(await findRestaurantMatches(database, name)).toMatchObject({
        exactMatch: null,
        nearMatches: [{ name: 'Blue Lantern' }],
      });
    },
  );

  test('suggests nothing for an unrelated name', async () => {
    const expected = { exactMatch: null, partialMatches: [], nearMatches: [] };
    expect(await findRestaurantMatches(database, 'Red Dragon')).toEqual(expected);
  });
});

test('the vocabulary has at most 500 names, of restaurants and of dishes', async () => {
  const ownDatabase = await openTestDatabase();
  await loadGeneratedNotebook(ownDatabase, 1000);
  const { allNames, restaurantNames, dishNames } = await getVocabulary(ownDatabase);
  expect(dishNames).toHaveLength(500);
  expect(allNames).toHaveLength(500);
  expect(allNames).toEqual(expect.arrayContaining([...restaurantNames, dishNames[0]]));
});

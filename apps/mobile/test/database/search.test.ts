import { saveRestaurant, setRestaurantClosed } from '../../src/database/restaurantWrites';
import { deleteReview, saveReview } from '../../src/database/reviewWrites';
import type { Database } from '../../src/database/schema';
import { searchNotebook } from '../../src/database/search/searchNotebook';
import type { HighlightedText } from '../../src/domain/highlight';
import { addReview, buildDish, buildReviewValues } from '../support/reviewBuilders';
import { openTestDatabase } from '../support/testDatabase';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function markRanges({ text, ranges }: HighlightedText): string {
  return ranges.reduceRight(
    (marked, { start, end }) =>
      `${marked.slice(0, start)}[${marked.slice(start, end)}]${marked.slice(end)}`,
    text,
  );
}

/** The titles of all groups, with each highlight in square brackets. */
async function searchTitles(query: string): Promise<string[]> {
  const { restaurants, dishes, people, notes } = await searchNotebook(database, query, 10);
  return [restaurants, dishes, people, notes].flatMap((group) =>
    group.items.map((item) => markRanges(item.title)),
  );
}

test.each([
  ['pad', '[Pad] Thai'],
  ['THAI pa', '[Pa]d [Thai]'],
  ['creme brul', '[Crème] [brûl]ée'],
  ['phở', '[Pho] bo'],
  ['cafe', '[Cafe\u0301] latte'],
  ['weiss', '[Weiß]wurst'],
  ["shepherd's", '[Shepherd’s] pie'],
  ['shepherds', '[Shepherd’s] pie'],
  ['fry', 'Stir-[fry]'],
  ['ラーメン', '味噌[ラーメン]'],
  ['ﾗｰﾒﾝ', '味噌[ラーメン]'],
  ['鸭', '北京烤[鸭]'],
  ['烤鸭 北京', '[北京烤鸭]'],
  ['빔바', '비[빔밥]'],
  ['ไทย', 'ผัด[ไทย]'],
  ['ยำ', 'ต้ม[ยำ]กุ้ง'],
  ['ПЕЛЬ', '[Пель]мени'],
  ['🌶', 'Wings [🌶]️'],
  ['"pad" OR', '[Pad] [or] rice'],
  ['NOT -spicy*', '[Not] [spicy]'],
  ['near(sea)', '[Near] the [sea]'],
])('%j finds %s', async (query, expectedTitle) => {
  await addReview(database, { dishes: [buildDish(expectedTitle.replace(/[[\]]/g, ''))] });
  expect(await searchTitles(query)).toEqual([expectedTitle]);
});

test.each(['', '  ', '"', '*', '%', "'", 'pad OR soup', 'hai', '鸭烤', 'searchText:pad'])(
  '%j finds nothing',
  async (query) => {
    await addReview(database, { dishes: [buildDish('Pad Thai'), buildDish('北京烤鸭')] });
    expect(await searchTitles(query)).toEqual([]);
  },
);

test('groups the results by kind', async () => {
  await addReview(database, {
    restaurantName: 'Padella',
    forWhom: 'Paddy and Tom',
    notes: 'Skip the paddle board.',
    dishes: [buildDish('Pad Thai', 'disliked')],
  });
  expect(await searchNotebook(database, 'pad', 10)).toMatchObject({
    restaurants: { items: [{ name: 'Padella', averageRating: 4 }] },
    dishes: { items: [{ restaurantName: 'Padella', latestVerdict: 'disliked' }] },
    people: { items: [{ personKey: 'paddy' }] },
    notes: { items: [{ restaurantName: 'Padella' }] },
  });
});

test('counts the matches beyond the limit and returns the newest notes', async () => {
  for (const visitDate of ['2025-03-01', '2026-01-01', '2024-01-01']) {
    await addReview(database, { visitDate, notes: 'Noisy' });
  }
  expect((await searchNotebook(database, 'noisy', 2)).notes).toMatchObject({
    totalCount: 3,
    items: [{ visitDate: '2026-01-01' }, { visitDate: '2025-03-01' }],
  });
});

test('ranks a name that starts with the query first', async () => {
  await addReview(database, { dishes: [buildDish('Fried rice'), buildDish('Rice pudding')] });
  expect(await searchTitles('rice')).toEqual(['[Rice] pudding', 'Fried [rice]']);
});

test('finds a restaurant by its area', async () => {
  await addReview(database, { restaurantArea: 'Old Town' });
  expect(await searchTitles('town')).toEqual(['Blue Lantern']);
});

test('finds a name that is typed without its punctuation', async () => {
  await addReview(database, { restaurantName: 'B.B.Q. Shack' });
  expect(await searchTitles('bbq')).toEqual(['B.B.Q. Shack']);
});

test('finds the note of a dish', async () => {
  await addReview(database, { dishes: [buildDish('Noodles', 'disliked', { note: 'Too greasy' })] });
  expect(await searchTitles('greas')).toEqual(['Too [greas]y']);
});

test('cuts a long note around its match', async () => {
  await addReview(database, { notes: `${'before '.repeat(50)}lime ${'after '.repeat(50)}` });
  const [title] = await searchTitles('lime');
  expect(title).toMatch(/^…(before ){1,5}\[lime\]( after){1,30}…$/);
});

test('finds a closed restaurant', async () => {
  const { restaurantId } = await addReview(database);
  await setRestaurantClosed(database, { restaurantId, closed: true });
  expect(await searchTitles('blue')).toEqual(['[Blue] Lantern']);
});

test('follows a renamed restaurant', async () => {
  const { restaurantId } = await addReview(database);
  const values = { name: 'Red Lantern', kind: 'dineIn', area: '' } as const;
  await saveRestaurant(database, { restaurantId, values });
  expect(await searchTitles('blue')).toEqual([]);
  expect(await searchTitles('red')).toEqual(['[Red] Lantern']);
});

describe('after a review with a dish, a person and a note', () => {
  let reviewId: string;

  beforeEach(async () => {
    const values = { forWhom: 'Mango', notes: 'Mango', dishes: [buildDish('Mango')] };
    ({ reviewId } = await addReview(database, values));
  });

  test('an edit replaces what is found', async () => {
    await saveReview(database, { reviewId, values: buildReviewValues({ notes: 'Mandarin' }) });
    expect(await searchTitles('man')).toEqual(['[Man]darin']);
  });

  test('a deletion leaves nothing to find', async () => {
    await deleteReview(database, reviewId);
    expect(await searchTitles('man')).toEqual([]);
  });
});

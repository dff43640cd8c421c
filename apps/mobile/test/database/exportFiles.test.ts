import { parse } from 'csv-parse/sync';

import { writeExport } from '../../src/database/exportFiles';
import { deleteReview } from '../../src/database/reviewWrites';
import type { Database } from '../../src/database/schema';
import { getToday } from '../../src/domain/dates';
import { FakeFileSystem } from '../fakes/FakeFileSystem';
import { addReview, buildDish } from '../support/reviewBuilders';
import { openTestDatabase } from '../support/testDatabase';

let database: Database;
let files: FakeFileSystem;

beforeEach(async () => {
  database = await openTestDatabase();
  files = new FakeFileSystem();
});

async function exportText(): Promise<string> {
  return files.readTextFile(await writeExport(database, files));
}

async function exportRecords() {
  return parse<Record<string, string>>(await exportText(), { bom: true, columns: true });
}

test('has a byte order mark, the header and one row for each dish', async () => {
  await addReview(database, {
    visitDate: '2026-12-28',
    forWhom: 'Maya',
    worked: 'Broth',
    skip: 'Queue',
    notes: 'Cosy',
    dishes: [buildDish('Soup', 'liked', { rating: 5 }), buildDish('Noodles', 'disliked')],
  });
  expect((await exportText()).split('\r\n')).toEqual([
    '\ufeffrestaurant,kind,closed,visit_date,mode,rating,for_whom,worked,skip,notes,dish,verdict,dish_rating',
    'Blue Lantern,dineIn,false,2026-12-28,dineIn,4,Maya,Broth,Queue,Cosy,Soup,liked,5',
    'Blue Lantern,dineIn,false,2026-12-28,dineIn,4,Maya,Broth,Queue,Cosy,Noodles,disliked,',
  ]);
});

test('has one row for a review without dishes', async () => {
  await addReview(database);
  expect(await exportRecords()).toMatchObject([{ rating: '4', dish: '', verdict: '' }]);
});

test('leaves deleted reviews out', async () => {
  await addReview(database, { rating: 5 });
  await deleteReview(database, (await addReview(database, { rating: 1 })).reviewId);
  expect(await exportRecords()).toMatchObject([{ rating: '5' }]);
});

test.each(['one, two', 'a "quoted" word', 'first\nsecond\r\nthird', '美味しい ผัดไทย 👩‍🍳'])(
  'another parser reads %j back intact',
  async (notes) => {
    await addReview(database, { notes });
    expect(await exportRecords()).toMatchObject([{ notes }]);
  },
);

test.each(['=1+1', '+44 20', '- too salty', '@maya', '=A1\nsecond line'])(
  '%j stays text in a spreadsheet',
  async (notes) => {
    await addReview(database, { notes });
    expect(await exportRecords()).toMatchObject([{ notes: `'${notes}` }]);
  },
);

test('replaces earlier exports with a file named after today', async () => {
  await files.writeTextFile('/exports/reviews-2020-01-01.csv', 'old');
  await exportText();
  expect([...files.contents.keys()]).toEqual([`/exports/reviews-${getToday()}.csv`]);
});

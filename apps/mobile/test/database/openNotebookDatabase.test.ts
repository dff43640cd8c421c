import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getDraft, insertDraft } from '../../src/database/drafts';
import { NewerDatabaseError } from '../../src/database/migrations/runMigrations';
import { openNotebookDatabase } from '../../src/database/openNotebookDatabase';
import { countReviews } from '../../src/database/reviewQueries';
import { saveReview } from '../../src/database/reviewWrites';
import { getSettings, updateSettings } from '../../src/database/settings';
import { addReview, buildDish, buildReviewValues } from '../support/reviewBuilders';
import { openTestConnection, openTestDatabase } from '../support/testDatabase';

test('a reopened file holds its reviews', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'notebook-'));
  const path = join(directory, 'notebook.sqlite');
  const firstConnection = openTestConnection(path);
  await addReview(await openNotebookDatabase(firstConnection));
  firstConnection.close();

  const secondConnection = openTestConnection(path);
  const reviewCount = await countReviews(await openNotebookDatabase(secondConnection));
  secondConnection.close();
  rmSync(directory, { recursive: true });

  expect(reviewCount).toBe(1);
});

test('temporary storage is in memory', async () => {
  const connection = openTestConnection();
  await openNotebookDatabase(connection);

  expect(await connection.execute('PRAGMA temp_store', [])).toEqual([{ temp_store: 2 }]);
});

test('a database from a newer release is refused and keeps its rows', async () => {
  const connection = openTestConnection();
  await addReview(await openNotebookDatabase(connection));
  await connection.execute('PRAGMA user_version = 99', []);

  await expect(openNotebookDatabase(connection)).rejects.toThrow(NewerDatabaseError);
  expect(await connection.execute('SELECT id FROM review', [])).toHaveLength(1);
});

test('a save during a transaction that rolls back is kept', async () => {
  const database = await openTestDatabase();
  const failingTransaction = database.transaction().execute(async () => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    throw new Error('merge failed');
  });

  await Promise.allSettled([
    failingTransaction,
    updateSettings(database, { appearance: 'dark' }),
    addReview(database),
  ]);

  expect((await getSettings(database)).appearance).toBe('dark');
  expect(await countReviews(database)).toBe(1);
});

test('a save that fails at its last statement changes nothing', async () => {
  let isCommitFailing = false;
  const connection = openTestConnection();
  const database = await openNotebookDatabase({
    execute: (sql, parameters) =>
      sql === 'COMMIT' && isCommitFailing
        ? Promise.reject(new Error('disk I/O error'))
        : connection.execute(sql, parameters),
  });
  await insertDraft(database, { id: 'draft', audioPath: 'draft.m4a', durationSec: 5 });
  isCommitFailing = true;
  const values = buildReviewValues({ dishes: [buildDish('Dumplings')] });

  await expect(saveReview(database, { reviewId: 'a', values, draftId: 'draft' })).rejects.toThrow();

  expect(await database.selectFrom('restaurant').selectAll().execute()).toEqual([]);
  expect(await database.selectFrom('dishEntry').selectAll().execute()).toEqual([]);
  expect(await getDraft(database, 'draft')).not.toBeNull();
});

test('a full disk is reported as such, and the next save works', async () => {
  const connection = openTestConnection();
  const database = await openNotebookDatabase(connection);
  await connection.execute('PRAGMA max_page_count = 1', []);

  await expect(addReview(database, { notes: '語'.repeat(4000) })).rejects.toThrow(/disk is full/);

  await connection.execute('PRAGMA max_page_count = 100000', []);
  await addReview(database);
  expect(await countReviews(database)).toBe(1);
});

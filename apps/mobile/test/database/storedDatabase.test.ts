import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listAdvisorMessages } from '../../src/database/advisor';
import { listDishSummaries } from '../../src/database/dishQueries';
import { listDrafts } from '../../src/database/drafts';
import { loadEditorSession } from '../../src/database/editorSession';
import { openNotebookDatabase } from '../../src/database/openNotebookDatabase';
import { getRestaurant, listRestaurants } from '../../src/database/restaurantQueries';
import { getReview } from '../../src/database/reviewQueries';
import type { Database } from '../../src/database/schema';
import { searchNotebook } from '../../src/database/search/searchNotebook';
import { getSettings } from '../../src/database/settings';
import { exportRecords } from '../../src/sync/exportRecords';
import { getSyncState } from '../../src/sync/syncState';
import { addReview } from '../support/reviewBuilders';
import { openTestConnection, type TestConnection } from '../support/testDatabase';

// Users' phones hold files like this fixture. Later releases must open it unchanged.
const FIXTURE_PATH = join(__dirname, '../fixtures/notebook-v1.sqlite');

let directory: string;
let connection: TestConnection;
let database: Database;

async function getVoiceReview() {
  return (await getReview(database, 'voice-review'))!;
}

async function listSchemaStatements(source: TestConnection) {
  const rows = await source.execute('SELECT sql FROM sqlite_schema ORDER BY name', []);
  return rows.map(({ sql }) => String(sql).replace(/\s+/g, ' '));
}

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'notebook-'));
  const path = join(directory, 'notebook.sqlite');
  copyFileSync(FIXTURE_PATH, path);
  connection = openTestConnection(path);
  database = await openNotebookDatabase(connection);
});

afterEach(() => {
  connection.close();
  rmSync(directory, { recursive: true });
});

describe('a version 1 database', () => {
  test('migrates to the schema of a new database', async () => {
    const newConnection = openTestConnection();
    await openNotebookDatabase(newConnection);

    expect(await listSchemaStatements(connection)).toEqual(
      await listSchemaStatements(newConnection),
    );
  });

  test('keeps its restaurants', async () => {
    const view = { homeFilter: 'all', homeSort: 'name', hideClosed: false } as const;

    expect(await listRestaurants(database, view, { offset: 0, limit: 10 })).toMatchObject([
      { name: 'Blue Lantern', kind: 'both', area: 'Old Town', reviewCount: 2, averageRating: 3.5 },
      { name: 'Café ส้มตำ', closed: true, reviewCount: 1, averageRating: 4 },
    ]);
  });

  test('keeps every field of a review', async () => {
    expect(await getVoiceReview()).toMatchObject({
      restaurantName: 'Blue Lantern',
      visitDate: '2026-01-09',
      mode: 'dineIn',
      rating: 5,
      forWhom: 'Maya and me',
      worked: 'The dumplings',
      skip: 'The noodles',
      notes: 'Window table, "quiet"\n餃子 🥟',
      source: 'voice',
      transcript: 'Dinner at Blue Lantern, five stars.',
      audioPath: 'voice-review.m4a',
      audioDurationSec: 14,
      dishes: [
        { name: 'Dumplings', verdict: 'liked', rating: 5, note: 'Extra chilli oil' },
        { name: 'Noodles', verdict: 'disliked', rating: null, note: null },
      ],
    });
  });

  test('keeps its dish summaries', async () => {
    const { restaurantId } = await getVoiceReview();

    expect(await listDishSummaries(database, restaurantId)).toMatchObject([
      { name: 'Dumplings', verdictCounts: { liked: 1, neutral: 1, disliked: 0 } },
      { name: 'Noodles', latestVerdict: 'disliked' },
    ]);
  });

  test('keeps a restaurant’s summary', async () => {
    const { restaurantId } = await getVoiceReview();

    expect(await getRestaurant(database, restaurantId)).toMatchObject({
      summary: 'Order the dumplings.',
      summaryStale: false,
    });
  });

  test.each([
    ['restaurants', 'cafe'],
    ['dishes', 'dump'],
    ['people', 'maya'],
    ['notes', '餃子'],
  ] as const)('keeps its search index of %s', async (group, query) => {
    expect((await searchNotebook(database, query, 10))[group].totalCount).toBe(1);
  });

  test('keeps its drafts', async () => {
    expect(await listDrafts(database)).toMatchObject([
      { id: 'pending-draft', status: 'pending', audioPath: 'pending-draft.m4a', durationSec: 9 },
      { id: 'failed-draft', status: 'failed', attempts: 3, errorCode: 'timeout' },
      { id: 'done-draft', status: 'done', transcript: 'Wok Box, three stars, good rice.' },
    ]);
  });

  test('fills the Editor from its finished draft', async () => {
    const session = await loadEditorSession(database, { kind: 'draft', draftId: 'done-draft' });

    expect(session?.initialValues).toMatchObject({
      restaurantName: 'Wok Box',
      rating: 3,
      dishes: [{ name: 'Rice', verdict: 'liked' }],
    });
  });

  test.each([
    [{ kind: 'new', reviewId: 'unsaved-review' }, 'Half a thought'],
    [{ kind: 'saved', reviewId: 'typed-review' }, 'Half an edit'],
  ] as const)('restores the unsaved input of %j', async (target, notes) => {
    expect((await loadEditorSession(database, target))?.restoredValues).toMatchObject({ notes });
  });

  test('keeps its Advisor messages', async () => {
    expect(await listAdvisorMessages(database)).toMatchObject([
      {
        question: 'What should I reorder?',
        answer: 'The Dumplings at Blue Lantern.',
        citations: [{ dishNames: ['Dumplings'], restaurant: { name: 'Blue Lantern' } }],
      },
    ]);
  });

  test('keeps its settings', async () => {
    expect(await getSettings(database)).toEqual({
      onboardingDone: true,
      syncEnabled: true,
      lastSyncAt: '2026-01-10T08:00:00.000Z',
      appearance: 'dark',
      homeFilter: 'takeaway',
      homeSort: 'rating',
      hideClosed: true,
    });
  });

  test('keeps its sync state, with nothing left to upload', async () => {
    const { cursor, revision, pushedRevision } = await getSyncState(database);

    expect(cursor).not.toBeNull();
    expect(pushedRevision).toBe(revision);
  });

  test('passes on its tombstone and its marker', async () => {
    const { records } = await exportRecords(database, 'installation');

    const deletedIds = records.filter(({ deleted }) => deleted).map(({ id }) => id);
    expect(deletedIds.sort()).toEqual(['deleted-review', 'purged-review']);
  });

  test('accepts a new review', async () => {
    const { restaurantId } = await addReview(database, { rating: 2 });

    expect(await getRestaurant(database, restaurantId)).toMatchObject({ averageRating: 3 });
  });
});

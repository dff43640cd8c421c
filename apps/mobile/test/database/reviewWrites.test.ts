import { listDishSummaries } from '../../src/database/dishQueries';
import { renameDish } from '../../src/database/dishWrites';
import { insertDraft, listDrafts, updateDraft } from '../../src/database/drafts';
import { getRestaurant } from '../../src/database/restaurantQueries';
import { deleteRestaurant } from '../../src/database/restaurantWrites';
import { countReviews, getReview } from '../../src/database/reviewQueries';
import { deleteReview, saveReview } from '../../src/database/reviewWrites';
import type { Database } from '../../src/database/schema';
import { listUnsavedInputs, writeUnsavedInput } from '../../src/database/unsavedInput';
import { addReview, buildDish, buildReviewValues } from '../support/reviewBuilders';
import { openTestDatabase } from '../support/testDatabase';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function saveVoiceReview() {
  await insertDraft(database, { id: 'draft', audioPath: 'note.m4a', durationSec: 9 });
  await updateDraft(database, 'draft', { transcript: 'Four stars.' });
  const values = buildReviewValues({ notes: 'Window table', dishes: [buildDish('Dumplings')] });
  const request = { reviewId: 'review', values, draftId: 'draft' };
  return { request, ...(await saveReview(database, request)) };
}

describe('saveReview', () => {
  test('stores text as typed and blank fields as null', async () => {
    const notes = `[1] "quoted" '); DROP TABLE review; -- \\ 寿司 🍣\nsecond line`;
    const { reviewId } = await addReview(database, { notes, worked: '  ', skip: '007' });
    expect(await getReview(database, reviewId)).toMatchObject({ notes, worked: null, skip: '007' });
  });

  test('saves nothing if the values are invalid', async () => {
    await expect(addReview(database, { rating: null })).rejects.toThrow(/rating/);
    expect(await database.selectFrom('restaurant').selectAll().execute()).toEqual([]);
  });

  test('matches a restaurant by name key', async () => {
    const first = await addReview(database, { restaurantName: "Joe's Café" });
    const second = await addReview(database, { restaurantName: 'JOE’S  cafe' });
    expect(second.restaurantId).toBe(first.restaurantId);
  });

  test('never merges a near match', async () => {
    const first = await addReview(database, { restaurantName: 'Blue Lantern' });
    const second = await addReview(database, { restaurantName: 'Blue Lanterns' });
    expect(second.restaurantId).not.toBe(first.restaurantId);
  });

  test('makes the kind both when a review has the other mode', async () => {
    await addReview(database, { mode: 'dineIn' });
    const { restaurantId } = await addReview(database, { mode: 'takeaway' });
    expect((await getRestaurant(database, restaurantId))?.kind).toBe('both');
  });

  test('keeps the area of an existing restaurant', async () => {
    await addReview(database, { restaurantArea: 'Old Town' });
    const { restaurantId } = await addReview(database, { restaurantArea: 'Harbour' });
    expect((await getRestaurant(database, restaurantId))?.area).toBe('Old Town');
  });

  test('merges duplicate dishes into the first row', async () => {
    const { reviewId } = await addReview(database, {
      dishes: [
        buildDish('Phở', 'liked', { rating: 4, note: 'Rich' }),
        buildDish('Rolls'),
        buildDish('pho', 'neutral', { note: 'Salty' }),
      ],
    });
    expect((await getReview(database, reviewId))?.dishes).toMatchObject([
      { name: 'Phở', verdict: 'neutral', rating: 4, note: 'Rich; Salty' },
      { name: 'Rolls' },
    ]);
  });

  test('moves the audio and transcript from the draft to the review', async () => {
    const { reviewId } = await saveVoiceReview();
    expect(await listDrafts(database)).toEqual([]);
    expect(await getReview(database, reviewId)).toMatchObject({
      source: 'voice',
      audioPath: 'note.m4a',
      transcript: 'Four stars.',
    });
  });

  test('removes only its own unsaved input', async () => {
    await writeUnsavedInput(database, 'own', {});
    await writeUnsavedInput(database, 'other', { notes: 'Unfinished' });
    const values = buildReviewValues();
    await saveReview(database, { reviewId: 'review', values, unsavedInputKey: 'own' });
    expect(await listUnsavedInputs(database)).toMatchObject([
      { key: 'other', input: { notes: 'Unfinished' } },
    ]);
  });

  test('adds no duplicate and keeps the audio when it is repeated', async () => {
    const { request, reviewId } = await saveVoiceReview();
    await Promise.all([saveReview(database, request), saveReview(database, request)]);
    expect(await countReviews(database)).toBe(1);
    expect((await getReview(database, reviewId))?.audioPath).toBe('note.m4a');
  });

  test('updates both restaurants when an edit moves a review', async () => {
    const { reviewId, restaurantId } = await addReview(database, { dishes: [buildDish('Soup')] });
    await saveReview(database, {
      reviewId,
      values: buildReviewValues({ restaurantName: 'Other' }),
    });
    expect(await getRestaurant(database, restaurantId)).toMatchObject({
      reviewCount: 0,
      averageRating: null,
      topDishes: [],
    });
    expect((await getReview(database, reviewId))?.restaurantName).toBe('Other');
  });

  test('writes a later updatedAt even if the clock is behind', async () => {
    const { reviewId } = await addReview(database);
    await database.updateTable('review').set({ updatedAt: '2999-01-01T00:00:00.000Z' }).execute();
    await saveReview(database, { reviewId, values: buildReviewValues() });
    expect((await getReview(database, reviewId))?.updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });

  test.each<[string, (restaurantId: string) => Promise<unknown>]>([
    ['deleted', () => deleteReview(database, 'review')],
    ['deleted with its restaurant', (restaurantId) => deleteRestaurant(database, restaurantId)],
    ['purged', () => database.deleteFrom('review').execute()],
  ])('keeps the edit of a review that was %s meanwhile', async (_, removeReview) => {
    const { reviewId, restaurantId } = await saveVoiceReview();
    const editedReview = (await getReview(database, reviewId)) ?? undefined;
    await removeReview(restaurantId);

    const values = buildReviewValues({ rating: 2 });
    const saved = await saveReview(database, { reviewId, values, editedReview });

    expect(await getReview(database, saved.reviewId)).toMatchObject({
      restaurantName: 'Blue Lantern',
      rating: 2,
      transcript: 'Four stars.',
    });
  });
});

describe('deleteReview', () => {
  test('leaves a tombstone without text', async () => {
    const { reviewId } = await saveVoiceReview();
    await deleteReview(database, reviewId);
    expect(await database.selectFrom('review').selectAll().execute()).toMatchObject([
      { deleted: 1, notes: null, transcript: null, audioPath: null },
    ]);
    expect(await database.selectFrom('dishEntry').selectAll().execute()).toEqual([]);
  });

  test('removes the rating from the average', async () => {
    const { restaurantId } = await addReview(database, { rating: 5 });
    await deleteReview(database, (await addReview(database, { rating: 1 })).reviewId);
    expect((await getRestaurant(database, restaurantId))?.averageRating).toBe(5);
  });
});

describe('renameDish', () => {
  test('merges two spellings across reviews', async () => {
    await addReview(database, { dishes: [buildDish('Padthai')] });
    const { restaurantId } = await addReview(database, { dishes: [buildDish('pad thai')] });
    await renameDish(database, { restaurantId, nameKey: 'padthai', newName: 'Pad Thai' });
    expect(await listDishSummaries(database, restaurantId)).toMatchObject([
      { name: 'Pad Thai', entryCount: 2 },
    ]);
  });

  test('merges two spellings within one review', async () => {
    const dishes = [buildDish('Padthai'), buildDish('Pad Thai', 'disliked')];
    const { restaurantId, reviewId } = await addReview(database, { dishes });
    await renameDish(database, { restaurantId, nameKey: 'padthai', newName: 'Pad Thai' });
    expect((await getReview(database, reviewId))?.dishes).toMatchObject([
      { name: 'Pad Thai', verdict: 'disliked' },
    ]);
  });

  test('leaves the dish of another restaurant alone', async () => {
    const dishes = [buildDish('Soup')];
    const { restaurantId } = await addReview(database, { dishes });
    const other = await addReview(database, { restaurantName: 'Other', dishes });
    await renameDish(database, { restaurantId, nameKey: 'soup', newName: 'Broth' });
    expect((await getReview(database, other.reviewId))?.dishes).toMatchObject([{ name: 'Soup' }]);
  });
});

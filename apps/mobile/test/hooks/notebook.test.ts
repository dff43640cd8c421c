import { act, renderHook, waitFor } from '@testing-library/react-native';

import { loadGeneratedNotebook } from '../../dev/sampleData/loadGeneratedNotebook';
import { insertDraft } from '../../src/database/drafts';
import { saveReview } from '../../src/database/reviewWrites';
import type { Database } from '../../src/database/schema';
import { getToday } from '../../src/domain/dates';
import { useExportCsv } from '../../src/hooks/csvExport';
import { useDeleteDraft, useDrafts } from '../../src/hooks/drafts';
import { useDeleteRestaurant, useRestaurantList } from '../../src/hooks/restaurants';
import { useDeleteReview, useSaveReview } from '../../src/hooks/reviews';
import { useSettings, useUpdateSettings } from '../../src/hooks/settings';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createHookWrapper } from '../support/createHookWrapper';
import { addReview, buildReviewValues } from '../support/reviewBuilders';
import { openTestDatabase } from '../support/testDatabase';

const VIEW = { homeFilter: 'all', homeSort: 'rating', hideClosed: false } as const;
const AUDIO_PATH = '/recordings/draft.m4a';
const VOICE_REVIEW = { reviewId: 'review', draftId: 'draft', values: buildReviewValues() };

let database: Database;
let services: FakeServices;

beforeEach(async () => {
  database = await openTestDatabase();
  services = createFakeServices();
  await services.files.writeTextFile(AUDIO_PATH, 'audio');
  await insertDraft(database, { id: 'draft', audioPath: 'draft.m4a', durationSec: 9 });
});

function renderDataHook<Result>(useHook: () => Result) {
  return renderHook(useHook, { wrapper: createHookWrapper(database, services) }).result;
}

async function runMutation<Variables>(
  useHook: () => { mutate(variables: Variables): void; isSuccess: boolean },
  variables: Variables,
): Promise<void> {
  const mutation = renderDataHook(useHook);
  act(() => mutation.current.mutate(variables));
  await waitFor(() => expect(mutation.current.isSuccess).toBe(true));
}

test('a save refreshes the restaurants and the drafts', async () => {
  const result = renderDataHook(() => ({
    restaurants: useRestaurantList(VIEW).data,
    drafts: useDrafts().data,
    saving: useSaveReview(),
  }));
  await waitFor(() => expect(result.current.drafts).toHaveLength(1));

  act(() => result.current.saving.mutate(VOICE_REVIEW));

  await waitFor(() => expect(result.current.saving.isSuccess).toBe(true));
  expect(result.current).toMatchObject({ restaurants: [{ name: 'Blue Lantern' }], drafts: [] });
});

test('the pages of the restaurant list hold each restaurant once', async () => {
  await loadGeneratedNotebook(database, 400);
  const list = renderDataHook(() => useRestaurantList(VIEW));
  await waitFor(() => expect(list.current.data).toHaveLength(30));

  act(() => void list.current.fetchNextPage());

  await waitFor(() => expect(list.current.hasNextPage).toBe(false));
  expect(new Set(list.current.data?.map((restaurant) => restaurant.id)).size).toBe(50);
});

test('deleting a review deletes its audio', async () => {
  const { reviewId } = await saveReview(database, VOICE_REVIEW);
  await runMutation(useDeleteReview, reviewId);
  expect(await services.files.fileExists(AUDIO_PATH)).toBe(false);
});

test('deleting a restaurant deletes the audio of its reviews', async () => {
  const { restaurantId } = await saveReview(database, VOICE_REVIEW);
  await runMutation(useDeleteRestaurant, restaurantId);
  expect(await services.files.fileExists(AUDIO_PATH)).toBe(false);
});

test('deleting a draft deletes its audio', async () => {
  await runMutation(useDeleteDraft, 'draft');
  expect(await services.files.fileExists(AUDIO_PATH)).toBe(false);
});

test('deleting a draft that was saved meanwhile keeps the audio', async () => {
  await saveReview(database, VOICE_REVIEW);
  await runMutation(useDeleteDraft, 'draft');
  expect(await services.files.fileExists(AUDIO_PATH)).toBe(true);
});

test('an export opens the share sheet with the file', async () => {
  await addReview(database);
  await runMutation(useExportCsv, undefined);
  const expectedPath = `/exports/reviews-${getToday()}.csv`;
  expect(services.shareSheet.shareFile).toHaveBeenCalledWith(expectedPath, 'text/csv');
});

test('an updated setting is read back beside the defaults', async () => {
  await runMutation(useUpdateSettings, { homeSort: 'name' as const });
  const settings = renderDataHook(useSettings);
  await waitFor(() =>
    expect(settings.current.data).toMatchObject({ homeSort: 'name', appearance: 'system' }),
  );
});

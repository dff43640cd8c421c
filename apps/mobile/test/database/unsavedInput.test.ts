import { loadEditorSession } from '../../src/database/editorSession';
import { deleteRestaurant, saveRestaurant } from '../../src/database/restaurantWrites';
import { deleteReview } from '../../src/database/reviewWrites';
import { listUnsavedInputs, writeUnsavedInput } from '../../src/database/unsavedInput';
import { buildInputKey, type EditorTarget } from '../../src/domain/editorSession';
import { parseStructuredReview } from '../../src/domain/structuredReview';
import { discardDraft } from '../../src/drafts/recordings';
import { addDraft, DRAFT_ID } from '../support/draftBuilders';
import { createTestDevice, type TestDevice } from '../support/renderApp';
import { addReview, buildReviewValues } from '../support/reviewBuilders';

const NEW_TARGET: EditorTarget = { kind: 'new', reviewId: 'review-1' };
const DRAFT_TARGET: EditorTarget = { kind: 'draft', draftId: DRAFT_ID };

let device: TestDevice;
let reviewId: string;
let restaurantId: string;

function storeInput(target: EditorTarget, restaurantName = 'blue lantern') {
  const values = buildReviewValues({ restaurantName, notes: 'Half a thought' });
  const input = { target, reviewId: 'review-1', values };
  return writeUnsavedInput(device.database, buildInputKey(target), input);
}

async function getRestoredValues(target: EditorTarget) {
  return (await loadEditorSession(device.database, target))?.restoredValues;
}

function renameRestaurant(name: string) {
  const values = { name, kind: 'dineIn', area: '' } as const;
  return saveRestaurant(device.database, { restaurantId, values, allowsMerge: true });
}

beforeEach(async () => {
  device = await createTestDevice();
  ({ reviewId, restaurantId } = await addReview(device.database));
});

test('follows a rename of its restaurant', async () => {
  await storeInput(NEW_TARGET);

  await renameRestaurant('Red Lantern');

  expect(await getRestoredValues(NEW_TARGET)).toMatchObject({ restaurantName: 'Red Lantern' });
});

test('follows a merge of its restaurant', async () => {
  await addReview(device.database, { restaurantName: 'Café Rouge' });
  await storeInput(NEW_TARGET);

  await renameRestaurant('cafe rouge');

  expect(await getRestoredValues(NEW_TARGET)).toMatchObject({ restaurantName: 'Café Rouge' });
});

test('ignores a rename of another restaurant', async () => {
  await storeInput(NEW_TARGET, 'Wok Box');

  await renameRestaurant('Red Lantern');

  expect(await getRestoredValues(NEW_TARGET)).toMatchObject({ restaurantName: 'Wok Box' });
});

test('of a new review outlives its restaurant', async () => {
  const target: EditorTarget = { kind: 'new', restaurantId };
  await storeInput(target);

  await deleteRestaurant(device.database, restaurantId);

  expect(await getRestoredValues(target)).toMatchObject({ notes: 'Half a thought' });
});

test.each([
  ['review', () => deleteReview(device.database, reviewId)],
  ['restaurant', () => deleteRestaurant(device.database, restaurantId)],
])('of an edit is deleted with its %s', async (_, deleteRecord) => {
  await storeInput({ kind: 'saved', reviewId });

  await deleteRecord();

  expect(await listUnsavedInputs(device.database)).toEqual([]);
});

test('of a draft is deleted with the draft', async () => {
  await addDraft(device);
  await storeInput(DRAFT_TARGET);

  await discardDraft({ database: device.database, files: device.services.files }, DRAFT_ID);

  expect(await listUnsavedInputs(device.database)).toEqual([]);
});

test('that was typed before its draft finished is not attributed to the voice note', async () => {
  await storeInput(DRAFT_TARGET);
  await addDraft(device, {
    status: 'done',
    structuredReview: parseStructuredReview({ rating: 2 }),
  });

  const session = await loadEditorSession(device.database, DRAFT_TARGET);

  expect(session?.voiceNote).toMatchObject({ hasFilledForm: false });
});

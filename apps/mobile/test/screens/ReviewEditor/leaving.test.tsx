import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { listDrafts } from '../../../src/database/drafts';
import { listUnsavedInputs } from '../../../src/database/unsavedInput';
import { createTestDevice, renderApp, type TestDevice } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/userActions';
import {
  DRAFT_AUDIO_PATH,
  openBlankEditor,
  openFinishedDraft,
  openValidEditor,
  saveReviewForm,
} from './editorActions';

let device: TestDevice;
const waitForHome = () => screen.findByRole('heading', { name: 'Restaurants' });

async function relaunchApp() {
  screen.unmount();
  await renderApp(device);
}

beforeEach(async () => {
  device = await createTestDevice();
});

test('Cancel leaves an untouched form without asking', async () => {
  await openBlankEditor(device);

  await pressButton('Cancel');

  expect(await waitForHome()).toBeOnTheScreen();
});

test('Keep editing returns to the input', async () => {
  await openValidEditor(device);
  await pressButton('Cancel');

  await pressButton('Keep editing');

  await waitFor(() => expect(screen.queryByText('Discard this review?')).toBeNull());
  expect(screen.getByLabelText('Restaurant')).toHaveDisplayValue('Harbour Grill');
});

test('the back button asks before discarding', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openValidEditor(device);

  act(() => void addListener.mock.calls.at(-1)![1]({} as never));

  expect(await screen.findByText('Discard this review?')).toBeOnTheScreen();
});

test('Discard deletes the stored input', async () => {
  await openValidEditor(device);
  await pressButton('Cancel');

  await pressButton(/^Discard/);

  await waitForHome();
  expect(await listUnsavedInputs(device.database)).toEqual([]);
});

test('Discard on a voice review deletes its draft and audio', async () => {
  await openFinishedDraft(device, {});
  await pressButton('Cancel');

  await pressButton(/^Discard/);

  await waitForHome();
  expect(await listDrafts(device.database)).toEqual([]);
  expect(await device.services.files.fileExists(DRAFT_AUDIO_PATH)).toBe(false);
});

test('Finish later offers the input on Home', async () => {
  await openValidEditor(device);
  await pressButton('Cancel');

  await pressButton(/^Finish later/);

  expect(await screen.findByText('Finish your review of Harbour Grill')).toBeOnTheScreen();
});

test('typed input survives a kill', async () => {
  await openBlankEditor(device);
  await typeText('Notes', 'Half a thought');

  await relaunchApp();
  await pressButton('Finish your review');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Half a thought');
});

test('a correction to a voice review survives a kill', async () => {
  await openFinishedDraft(device, { notes: 'Misheard' });
  await typeText('Notes', 'Corrected');

  await relaunchApp();
  await pressButton(/ready to check/);

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Corrected');
});

test('input that was typed and erased is not offered again', async () => {
  await openBlankEditor(device);

  await typeText('Notes', 'a');
  await typeText('Notes', '');

  await waitFor(async () => expect(await listUnsavedInputs(device.database)).toEqual([]));
});

test('Save leaves no stored input', async () => {
  await openValidEditor(device);

  await saveReviewForm();

  expect(await listUnsavedInputs(device.database)).toEqual([]);
});

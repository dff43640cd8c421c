import { screen, waitFor } from '@testing-library/react-native';

import { resolveRecordingPath } from '../../../src/database/recordingFiles';
import { countReviews } from '../../../src/database/reviewQueries';
import { deleteReview } from '../../../src/database/reviewWrites';
import { openRestaurant } from '../../support/notebookActions';
import { pairSecondPhone } from '../../support/remoteChanges';
import { createTestDevice, renderApp, type TestDevice } from '../../support/renderApp';
import { addReview, buildDish } from '../../support/reviewBuilders';
import { pressButton } from '../../support/userActions';

const TRANSCRIPT = 'Dinner at Blue Lantern, four stars.';
const AUDIO_FILE_NAME = 'note.m4a';

async function createDeviceWithVoiceReview(audioPath: string | null = AUDIO_FILE_NAME) {
  const device = await createTestDevice();
  await addReview(device.database);
  await device.database
    .updateTable('review')
    .set({ source: 'voice', transcript: TRANSCRIPT, audioPath, audioDurationSec: 74 })
    .execute();
  const recordingPath = resolveRecordingPath(device.services.files, AUDIO_FILE_NAME);
  if (audioPath === AUDIO_FILE_NAME) {
    await device.services.files.writeTextFile(recordingPath, 'audio');
  }
  return { ...device, recordingPath };
}

async function openReview(device: TestDevice) {
  await renderApp(device);
  await openRestaurant('Blue Lantern');
  await pressButton(/, 4 stars$/);
  await screen.findByRole('button', { name: 'Delete review' });
}

test('shows every field', async () => {
  const device = await createTestDevice();
  await addReview(device.database, {
    visitDate: '2026-01-09',
    mode: 'takeaway',
    forWhom: 'Maya and Tom',
    worked: 'Arrived hot',
    skip: 'The soup',
    notes: 'Order before seven',
    dishes: [buildDish('Noodles', 'disliked', { rating: 2, note: 'Too greasy' })],
  });

  await openReview(device);

  const expectedTexts = [
    ...['Blue Lantern', 'Takeaway · Friday 9 January 2026', 'Maya', 'Tom'],
    ...['Arrived hot', 'The soup', 'Order before seven', 'Noodles', 'Disliked', '“Too greasy”'],
  ];
  for (const text of expectedTexts) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('4 out of 5 stars')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 out of 5 stars')).toBeOnTheScreen();
});

test('plays the recording of a voice review', async () => {
  const device = await createDeviceWithVoiceReview();
  await openReview(device);

  await pressButton('Play recording');

  await waitFor(() =>
    expect(device.services.player.startPlayback.mock.lastCall?.[0]).toBe(device.recordingPath),
  );
});

test('shows the duration of the recording before it plays', async () => {
  await openReview(await createDeviceWithVoiceReview());

  expect(screen.getByText('1:14')).toBeOnTheScreen();
});

test('keeps the transcript when the audio file is missing', async () => {
  await openReview(await createDeviceWithVoiceReview('missing.m4a'));

  expect(await screen.findByText('This recording is no longer on this phone.')).toBeOnTheScreen();
  expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
});

test('says where the recording of a synced review is', async () => {
  await openReview(await createDeviceWithVoiceReview(null));

  expect(screen.getByText('The recording is on the phone that made it.')).toBeOnTheScreen();
});

test('Edit opens the review in the Editor', async () => {
  const device = await createTestDevice();
  await addReview(device.database, { notes: 'Order before seven' });
  await openReview(device);

  await pressButton('Edit');

  expect(await screen.findByDisplayValue('Order before seven')).toBeOnTheScreen();
});

test('deleting removes the recording and returns to the restaurant', async () => {
  const device = await createDeviceWithVoiceReview();
  await openReview(device);

  await pressButton('Delete review');

  expect(await screen.findByRole('heading', { name: 'No reviews yet' })).toBeOnTheScreen();
  expect(await device.services.files.fileExists(device.recordingPath)).toBe(false);
});

test('a declined deletion keeps the review', async () => {
  const device = await createDeviceWithVoiceReview();
  const { requestConfirmation } = device.services.dialogs;
  requestConfirmation.mockResolvedValue(false);
  await openReview(device);

  await pressButton('Delete review');

  await waitFor(() => expect(requestConfirmation).toHaveBeenCalled());
  expect(await countReviews(device.database)).toBe(1);
});

test('a review that is deleted on another phone while open says so', async () => {
  const device = await createTestDevice();
  const applyRemoteChange = await pairSecondPhone(device);
  const { reviewId } = await applyRemoteChange(addReview);
  await openReview(device);

  await applyRemoteChange((database) => deleteReview(database, reviewId));

  expect(await screen.findByText('This review is gone')).toBeOnTheScreen();
});

import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { cannedResponses } from '../../../dev/aiStandIn/cannedResponses';
import { listDrafts } from '../../../src/database/drafts';
import { listReviews } from '../../../src/database/reviewQueries';
import { recordVoiceNote } from '../../support/captureActions';
import { buildClientErrorReply, listRecordingNames } from '../../support/draftBuilders';
import { createTestDevice, renderApp, type TestDevice } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const PENDING_MESSAGE = 'Saved; will process when online.';

let device: TestDevice;

async function openProcessingScreen() {
  await renderApp(device);
  await recordVoiceNote(device);
}

const findSaveButton = () => screen.findByRole('button', { name: 'Save review' });

beforeEach(async () => {
  device = await createTestDevice();
});

it('saves a voice review in three taps: Record, Stop, Save', async () => {
  await openProcessingScreen();
  await pressButton('Save review');

  await screen.findByRole('button', { name: 'Add review' });
  const [audioPath] = await listRecordingNames(device);
  expect(await listReviews(device.database, {})).toMatchObject([
    { restaurantName: 'Blue Lantern', rating: 4, source: 'voice', audioPath },
  ]);
});

it('shows the transcript while structuring', async () => {
  device.api.setReply('structure', 'noResponse');
  await openProcessingScreen();

  expect(await screen.findByText(`“${cannedResponses.transcribe.text}”`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Transcribing, done. 14 seconds of audio')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Structuring, in progress/)).toBeOnTheScreen();
});

it('says that the note is saved when offline', async () => {
  device.services.connectivity.setOnline(false);
  await openProcessingScreen();

  expect(await screen.findByText(PENDING_MESSAGE)).toBeOnTheScreen();
});

it('explains a Retry that cannot run offline', async () => {
  device.services.connectivity.setOnline(false);
  await openProcessingScreen();
  await pressButton('Retry');

  await waitFor(() =>
    expect(device.services.dialogs.showMessage).toHaveBeenCalledWith(
      'You’re still offline',
      expect.any(String),
    ),
  );
});

it('opens the Editor after a Retry succeeds', async () => {
  device.api.setReply('transcribe', { status: 503, body: {}, headers: { 'retry-after': '300' } });
  await openProcessingScreen();
  await screen.findByText(PENDING_MESSAGE);
  device.api.restoreReply('transcribe');
  await pressButton('Retry');

  expect(await findSaveButton()).toBeOnTheScreen();
});

it.each([
  ['no_speech', 'We couldn’t hear any words in this recording.'],
  ['new_code', 'The AI service turned this recording down: Refused.'],
])('words a refusal with the code %s', async (code, expectedMessage) => {
  device.api.setReply('transcribe', buildClientErrorReply(code));
  await openProcessingScreen();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('offers to record again when no speech was heard', async () => {
  device.api.setReply('transcribe', buildClientErrorReply('no_speech'));
  await openProcessingScreen();
  await pressButton('Record again');

  expect(await screen.findByText('Recording')).toBeOnTheScreen();
});

it('keeps the audio and the transcript in a review that is typed manually', async () => {
  device.api.setReply('structure', 'noResponse');
  await openProcessingScreen();
  await screen.findByLabelText(/^Structuring, in progress/);
  await pressButton('Type manually');
  const restaurantInput = await screen.findByLabelText('Restaurant');
  await fireEventAsync.changeText(restaurantInput, 'Casa Lupe');
  await fireEventAsync(restaurantInput, 'submitEditing');
  await fireEventAsync.press(await screen.findByRole('radio', { name: /^5 stars/ }));
  await pressButton('Save review');

  await screen.findByRole('button', { name: 'Add review' });
  const [audioPath] = await listRecordingNames(device);
  expect(await listReviews(device.database, {})).toMatchObject([
    { restaurantName: 'Casa Lupe', transcript: cannedResponses.transcribe.text, audioPath },
  ]);
  await waitFor(() => expect(device.api.requests[1]?.config.signal?.aborted).toBe(true));
  expect(await listDrafts(device.database)).toEqual([]);
});

it('deletes a failed note and returns Home', async () => {
  device.api.setReply('transcribe', buildClientErrorReply('no_speech'));
  await openProcessingScreen();
  await pressButton('Delete voice note');

  await screen.findByRole('button', { name: 'Type' });
  expect(await listDrafts(device.database)).toEqual([]);
  expect(await listRecordingNames(device)).toEqual([]);
});

it('leaves a banner on Home when closed', async () => {
  device.api.setReply('transcribe', 'noResponse');
  await openProcessingScreen();
  await screen.findByText('Writing up your meal');
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Writing up 1 voice note' })).toBeOnTheScreen();
});

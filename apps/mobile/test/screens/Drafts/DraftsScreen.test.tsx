import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDraft } from '../../../src/database/drafts';
import { startRecording } from '../../support/captureActions';
import { addDraft, DRAFT_ID, listRecordingNames } from '../../support/draftBuilders';
import { createTestDevice, renderApp, type TestDevice } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/userActions';

let device: TestDevice;

async function reconnectAndFinishDraft() {
  act(() => device.services.connectivity.setOnline(true));
  await waitFor(async () =>
    expect((await getDraft(device.database, DRAFT_ID))?.status).toBe('done'),
  );
  await act(() => Promise.resolve());
}

const querySaveButton = () => screen.queryByRole('button', { name: 'Save review' });

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a draft that finishes in the background', () => {
  beforeEach(async () => {
    device.services.connectivity.setOnline(false);
    await addDraft(device);
    await renderApp(device);
  });

  it('opens the Editor', async () => {
    await reconnectAndFinishDraft();

    expect(await screen.findByText('Blue Lantern')).toBeOnTheScreen();
    expect(querySaveButton()).toBeOnTheScreen();
  });

  it('does not interrupt a recording', async () => {
    await startRecording(device);
    await reconnectAndFinishDraft();

    expect(screen.getByText('How was it?')).toBeOnTheScreen();
  });

  it('does not replace a review that is being typed for it', async () => {
    await pressButton('1 voice note waiting for a connection');
    await pressButton('Type manually');
    await typeText('What worked', 'The broth');
    await reconnectAndFinishDraft();

    expect(screen.getByLabelText('What worked')).toHaveDisplayValue('The broth');
  });

  it('does not interrupt typing, and shows a banner on Home', async () => {
    await pressButton('Search');
    fireEvent(await screen.findByPlaceholderText(/./), 'focus');
    await reconnectAndFinishDraft();
    await pressButton('Restaurants');

    expect(
      await screen.findByRole('button', { name: '1 voice note ready to check' }),
    ).toBeOnTheScreen();
  });
});

describe('in Settings', () => {
  it('retries a failed draft', async () => {
    await addDraft(device, { status: 'failed', attempts: 3, errorCode: 'network' });
    device.api.setReply('transcribe', 'noResponse');
    await renderApp(device);
    await pressButton('Settings');
    await screen.findByText('The AI service couldn’t be reached.');
    await pressButton(/^Retry voice note/);

    expect(await screen.findByText('Transcribing')).toBeOnTheScreen();
  });

  it('keeps a draft whose deletion is not confirmed', async () => {
    device.services.dialogs.requestConfirmation.mockResolvedValue(false);
    await addDraft(device, { status: 'done' });
    await renderApp(device);
    await pressButton('Settings');
    await pressButton(/^Delete voice note/);

    expect(await listRecordingNames(device)).toHaveLength(1);
  });
});

describe('a request in flight', () => {
  async function expectRequestCancelled() {
    await waitFor(() => expect(device.api.requests[0]?.config.signal?.aborted).toBe(true));
    expect(await getDraft(device.database, DRAFT_ID)).toBeNull();
    expect(await listRecordingNames(device)).toEqual([]);
  }

  beforeEach(async () => {
    await addDraft(device);
    device.api.setReply('transcribe', 'noResponse');
    await renderApp(device);
    await pressButton('Settings');
    await screen.findByText('Transcribing');
  });

  it('is cancelled when its draft is deleted', async () => {
    await pressButton(/^Delete voice note/);

    await expectRequestCancelled();
  });

  it('is cancelled by Delete all data', async () => {
    await pressButton(/^Delete all data/);
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete from this phone');

    await expectRequestCancelled();
  });
});

it('lists every draft with its status from the Home banner', async () => {
  device.services.connectivity.setOnline(false);
  await addDraft(device, { id: 'first', status: 'done' });
  await addDraft(device, { id: 'second', status: 'failed', errorCode: 'no_speech' });
  await addDraft(device, { id: 'third' });
  await renderApp(device);
  await pressButton('1 voice note ready to check');

  expect(await screen.findAllByText(/^(Ready|Failed|Pending)$/)).toHaveLength(3);
});

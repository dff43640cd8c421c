import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { listDrafts } from '../../../src/database/drafts';
import { RecordingMonitor } from '../../../src/drafts/RecordingMonitor';
import * as waveformModule from '../../../src/screens/Record/LiveWaveform';
import { emitProgress, startRecording } from '../../support/captureActions';
import { listRecordingNames } from '../../support/draftBuilders';
import { createTestDevice, renderApp, type TestDevice } from '../../support/renderApp';
import { addReview } from '../../support/reviewBuilders';
import { pressButton } from '../../support/userActions';

let device: TestDevice;

async function setAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter(([type]) => type === 'change').map(([, listener]) => listener);
  await act(() => Promise.resolve(listeners.forEach((listener) => listener(state))));
}

beforeEach(async () => {
  // Without this, a slow test would look like a stalled recorder.
  jest.spyOn(RecordingMonitor.prototype, 'startStallChecks').mockImplementation();
  jest.mocked(AppState.addEventListener).mockClear();
  device = await createTestDevice();
  device.api.setReply('transcribe', 'noResponse');
});

describe('while recording', () => {
  beforeEach(() => renderApp(device));

  it('warns in the last 30 seconds', async () => {
    await startRecording(device, 269_900);
    expect(screen.getByText('Up to 5 minutes')).toBeOnTheScreen();

    await emitProgress(device, 270_000);
    expect(screen.getByText('30 seconds left')).toBeOnTheScreen();
  });

  it('says why it stopped at the limit', async () => {
    await startRecording(device, 300_000);

    expect(await screen.findByText(/Recording stopped at 5 minutes/)).toBeOnTheScreen();
  });

  it('warns while the meter stays silent', async () => {
    await startRecording(device, 0);
    await emitProgress(device, 4000, 0);
    expect(screen.getByText(/Can’t hear you/)).toBeOnTheScreen();

    await emitProgress(device, 4100, 0.5);
    expect(screen.queryByText(/Can’t hear you/)).toBeNull();
  });

  it('keeps recording when Stop is tapped in the first second', async () => {
    await startRecording(device, 400);
    await pressButton('Stop');

    expect(screen.getByText(/Too short so far/)).toBeOnTheScreen();
    expect(device.services.recorder.stopRecording).not.toHaveBeenCalled();
  });

  it('keeps recording behind a system overlay such as Control Centre', async () => {
    await startRecording(device);
    await setAppState('inactive');

    expect(device.services.recorder.stopRecording).not.toHaveBeenCalled();
  });

  it('says that an interrupted recording is saved', async () => {
    await startRecording(device);
    await setAppState('background');
    await screen.findByText(/Recording was interrupted/);
    await setAppState('active');

    await waitFor(() => expect(device.api.countRequests('transcribe')).toBe(1));
  });

  it('keeps recording when Cancel is not confirmed', async () => {
    device.services.dialogs.requestConfirmation.mockResolvedValue(false);
    await startRecording(device);
    await pressButton('Cancel');

    expect(device.services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  it('discards the audio and returns Home when Cancel is confirmed', async () => {
    await startRecording(device);
    await pressButton('Cancel');

    await screen.findByRole('button', { name: 'Type' });
    expect(await listRecordingNames(device)).toEqual([]);
  });

  it('keeps a recording that reaches the limit behind the Cancel dialog', async () => {
    let answerDialog!: (isConfirmed: boolean) => void;
    device.services.dialogs.requestConfirmation.mockReturnValue(
      new Promise((resolve) => (answerDialog = resolve)),
    );
    await startRecording(device);
    await pressButton('Cancel');
    await emitProgress(device, 300_000);
    await waitFor(() => expect(device.api.countRequests('transcribe')).toBe(1));
    await act(() => Promise.resolve(answerDialog(false)));

    expect(await screen.findByText('Writing up your meal')).toBeOnTheScreen();
  });
});

// The waveform is not memoized, so it would also render with the screen or any view between them.
it('renders neither the screen nor the waveform for progress events', async () => {
  const renderWaveform = jest.spyOn(waveformModule, 'LiveWaveform');
  await renderApp(device);
  await startRecording(device, 0);
  expect(renderWaveform).toHaveBeenCalled();
  renderWaveform.mockClear();

  for (let step = 1; step <= 50; step += 1) await emitProgress(device, step * 100, step / 50);

  expect(screen.getByText('0:05')).toBeOnTheScreen();
  expect(renderWaveform).not.toHaveBeenCalled();
});

it('presets the restaurant from which it was opened', async () => {
  const { restaurantId } = await addReview(device.database, { restaurantName: 'Casa Lupe' });
  await renderApp(device);
  await pressButton(/^Casa Lupe/);
  await pressButton('Add review');
  await pressButton(/^Record a review/);
  await screen.findByText('Recording');
  await emitProgress(device, 3000);
  await pressButton('Stop');

  await screen.findByText('Writing up your meal');
  expect(await listDrafts(device.database)).toMatchObject([{ restaurantId }]);
});

it('tells the user at launch about a recording that a kill cut off', async () => {
  await device.services.files.writeTextFile('/recordings/killed.m4a', 'audio');
  await renderApp(device);

  await waitFor(() =>
    expect(device.services.dialogs.showMessage).toHaveBeenCalledWith(
      'A recording was cut off',
      expect.any(String),
    ),
  );
});

describe('without the microphone permission', () => {
  beforeEach(async () => {
    device.services.microphonePermission.requestPermission.mockResolvedValueOnce(false);
    await renderApp(device);
    await pressButton('Record');
    await screen.findByText('The microphone is off');
  });

  it('links to the system settings', async () => {
    await pressButton('Open Settings');

    expect(device.services.microphonePermission.openSettings).toHaveBeenCalledTimes(1);
  });

  it('offers to record, but does not start by itself, once it is granted', async () => {
    await setAppState('active');
    await screen.findByText('How was it?');
    expect(device.services.recorder.startRecording).not.toHaveBeenCalled();

    await pressButton('Record');
    expect(await screen.findByText('Recording')).toBeOnTheScreen();
  });

  it('keeps the explanation if it is still denied on return', async () => {
    device.services.microphonePermission.checkPermission.mockResolvedValue(false);
    await setAppState('active');

    expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
  });
});

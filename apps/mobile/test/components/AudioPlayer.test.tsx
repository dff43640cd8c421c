import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PlaybackListener } from '../../src/services/types';
import { addDraft } from '../support/draftBuilders';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';
import { pressButton } from '../support/userActions';

let device: TestDevice;

/** Opens a failed 14-second draft, whose screen holds a player. */
async function openPlayer() {
  await renderApp(device);
  await pressButton(/^1 voice note/);
}

async function startPlayback(): Promise<PlaybackListener> {
  await pressButton('Play recording');
  return device.services.player.startPlayback.mock.calls[0]![1];
}

function tapTrack(fraction: number) {
  const slider = screen.getByRole('adjustable');
  const touch = { nativeEvent: { pageX: 60 + 200 * fraction, locationX: 200 * fraction } };
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 200 } } });
  fireEvent(slider, 'responderGrant', touch);
  fireEvent(slider, 'responderRelease', touch);
}

beforeEach(async () => {
  device = await createTestDevice();
  await addDraft(device, { status: 'failed', errorCode: 'network' });
});

afterEach(() => act(() => focusManager.setFocused(true)));

it('shows the position while playing, and the duration after the end', async () => {
  await openPlayer();
  const listener = await startPlayback();
  act(() => listener.onProgress({ positionMs: 3400, durationMs: 14_000 }));
  expect(screen.getByText('0:03')).toBeOnTheScreen();

  act(() => listener.onEnd());
  expect(screen.getByText('0:14')).toBeOnTheScreen();
});

it('resumes after a pause without starting again', async () => {
  await openPlayer();
  await startPlayback();
  await pressButton('Pause recording');
  await pressButton('Play recording');

  expect(device.services.player.resumePlayback).toHaveBeenCalledTimes(1);
  expect(device.services.player.startPlayback).toHaveBeenCalledTimes(1);
});

it('seeks to the tapped position', async () => {
  await openPlayer();
  await startPlayback();
  tapTrack(0.5);

  expect(device.services.player.seekPlayback).toHaveBeenCalledWith(7000);
});

it('starts from a position chosen before playing', async () => {
  await openPlayer();
  await screen.findByRole('adjustable');
  tapTrack(0.25);
  await startPlayback();

  await waitFor(() => expect(device.services.player.seekPlayback).toHaveBeenCalledWith(3500));
});

it('seeks by five seconds for a screen reader', async () => {
  await openPlayer();
  await startPlayback();
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(device.services.player.seekPlayback).toHaveBeenCalledWith(5000);
});

it('pauses when the app goes to the background', async () => {
  await openPlayer();
  await startPlayback();
  act(() => focusManager.setFocused(false));

  expect(device.services.player.pausePlayback).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
});

it('stops when its screen closes', async () => {
  await openPlayer();
  await startPlayback();
  await pressButton('Close');

  await waitFor(() => expect(device.services.player.stopPlayback).toHaveBeenCalledTimes(1));
});

it('reports a file that does not play', async () => {
  device.services.player.startPlayback.mockRejectedValue(new Error('Undecodable'));
  await openPlayer();
  await startPlayback();

  expect(await screen.findByText(/wouldn’t play/)).toBeOnTheScreen();
});

it('says when the file is missing', async () => {
  device.services.files.contents.clear();
  await openPlayer();

  expect(await screen.findByText('This recording is no longer on this phone.')).toBeOnTheScreen();
});

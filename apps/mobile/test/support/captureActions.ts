import { act, screen } from '@testing-library/react-native';

import type { TestDevice } from './renderApp';
import { pressButton } from './userActions';

export function emitProgress(
  { services }: TestDevice,
  elapsedMs: number,
  level = 0.6,
): Promise<void> {
  return act(() => Promise.resolve(services.recorder.emitProgress({ elapsedMs, level })));
}

/** From Home, taps Record and waits until `elapsedMs` are recorded. */
export async function startRecording(device: TestDevice, elapsedMs = 14_000): Promise<void> {
  await pressButton('Record');
  await screen.findByText('Recording');
  await emitProgress(device, elapsedMs);
}

export async function recordVoiceNote(device: TestDevice): Promise<void> {
  await startRecording(device);
  await pressButton('Stop');
}

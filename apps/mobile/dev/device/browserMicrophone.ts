import type { MicrophonePermission } from '../../src/services/types';
import type { PreviewOptions } from '../previewOptions';

export type MicrophoneMode = PreviewOptions['microphone'];

/** Produces a tone whose loudness varies like speech, or silence. */
function openGeneratedStream(audioContext: AudioContext, isSilent: boolean): MediaStream {
  const oscillator = new OscillatorNode(audioContext, { frequency: 220 });
  const gain = new GainNode(audioContext, { gain: 0 });
  const destination = new MediaStreamAudioDestinationNode(audioContext);
  for (let step = 0; !isSilent && step < 3000; step += 1) {
    const loudness = Math.abs(Math.sin(step * 0.45) * Math.cos(step * 1.7)) ** 3;
    gain.gain.setValueAtTime(0.002 + 0.5 * loudness, step / 10);
  }
  oscillator.connect(gain).connect(destination);
  oscillator.start();
  return destination.stream;
}

export async function openMicrophoneStream(
  mode: MicrophoneMode,
  audioContext: AudioContext,
): Promise<MediaStream> {
  if (mode !== 'browser') {
    return openGeneratedStream(audioContext, mode === 'silent');
  }
  // A phone's recorder applies none of these filters.
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

export function createBrowserPermission(mode: MicrophoneMode): MicrophonePermission {
  let isSimulatedDenial = mode === 'denied';

  async function checkPermission() {
    if (mode !== 'browser') {
      return !isSimulatedDenial;
    }
    // In the state "prompt", the browser asks when the recording starts.
    return (await navigator.permissions.query({ name: 'microphone' })).state !== 'denied';
  }

  return {
    checkPermission,
    requestPermission: checkPermission,
    // Simulates granting the permission in the system settings and returning to the app.
    openSettings() {
      isSimulatedDenial = false;
      document.dispatchEvent(new Event('visibilitychange'));
      return Promise.resolve();
    },
  };
}

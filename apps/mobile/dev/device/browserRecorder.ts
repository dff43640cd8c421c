import type { Recorder } from '../../src/services/types';
import { writeFile } from './browserFiles';
import { openMicrophoneStream, type MicrophoneMode } from './browserMicrophone';

const PROGRESS_INTERVAL_MS = 100;
const METER_RANGE_DB = 60;

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.min(Math.max(1 + (10 * Math.log10(power)) / METER_RANGE_DB, 0), 1);
}

/** Records Opus in MP4. As on a phone, the file is playable only after `stopRecording`. */
export function createBrowserRecorder(mode: MicrophoneMode): Recorder {
  let finishRecording: (() => Promise<void>) | null = null;

  return {
    async startRecording(path, onProgress) {
      const audioContext = new AudioContext();
      const stream = await openMicrophoneStream(mode, audioContext);
      const mediaRecorder = new MediaRecorder(stream, {
        mimeType: 'audio/mp4',
        audioBitsPerSecond: 64_000,
      });
      const recordedBlob = new Promise<Blob>((resolve) => {
        mediaRecorder.ondataavailable = (event) => resolve(event.data);
      });
      mediaRecorder.start();
      const startTime = Date.now();

      const analyser = new AnalyserNode(audioContext);
      audioContext.createMediaStreamSource(stream).connect(analyser);
      await writeFile(path, '');
      const timer = setInterval(
        () => onProgress({ elapsedMs: Date.now() - startTime, level: measureLevel(analyser) }),
        PROGRESS_INTERVAL_MS,
      );

      finishRecording = async () => {
        clearInterval(timer);
        mediaRecorder.stop();
        await writeFile(path, await recordedBlob);
        stream.getTracks().forEach((track) => track.stop());
        await audioContext.close();
      };
    },
    async stopRecording() {
      const finish = finishRecording;
      finishRecording = null;
      await finish?.();
    },
  };
}

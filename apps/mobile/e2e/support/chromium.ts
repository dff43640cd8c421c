import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** With `microphoneFile`, the browser's microphone plays that WAV file once for each recording. */
export function buildLaunchOptions(microphoneFile?: string): LaunchOptions {
  const args = [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
  ];
  if (microphoneFile !== undefined) {
    args.push(`--use-file-for-fake-audio-capture=${microphoneFile}%noloop`);
  }
  return { executablePath: findChromium(), args };
}

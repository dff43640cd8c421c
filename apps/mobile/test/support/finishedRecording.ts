import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Two seconds of AAC in MP4, with the `moov` box last, as one character for each byte. */
export const FINISHED_RECORDING = readFileSync(
  path.join(__dirname, '../fixtures/recording.m4a'),
  'latin1',
);

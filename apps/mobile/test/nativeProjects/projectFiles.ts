import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../..');

export function resolveAppPath(...segments: string[]): string {
  return path.resolve(APP_DIRECTORY, ...segments);
}

export function readAppFile(...segments: string[]): string {
  return readFileSync(resolveAppPath(...segments), 'utf8');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}

export const fontFileNames = readdirSync(resolveAppPath('assets/fonts')).filter((name) =>
  name.endsWith('.ttf'),
);

export const MIN_RECORDING_MS = 1000;
export const MAX_RECORDING_SECONDS = 300;

/** "0:07" or "4:30". Fractions of a second are dropped. */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.floor(totalSeconds % 60);
  return `${Math.floor(totalSeconds / 60)}:${String(seconds).padStart(2, '0')}`;
}

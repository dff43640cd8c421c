import { focusManager, onlineManager } from '@tanstack/react-query';

/** Installs fake timers, on a device that is online and in the foreground. */
export function installFakeTimers(): void {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
}

/** Advances the fake clock, and runs all the work that is due by then, also for a duration of 0. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

import { milliseconds } from 'date-fns/milliseconds';

export const START_TIME_MS = Date.parse('2027-01-10T12:00:00.000Z');

/** Fixes `Date` for each test of the file. Timers stay real, because sync yields through them. */
export function installFakeClock(): void {
  beforeEach(() => {
    jest.useFakeTimers({
      now: START_TIME_MS,
      doNotFake: ['setTimeout', 'setImmediate', 'nextTick', 'queueMicrotask', 'performance'],
    });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export function advanceClock(duration: { days?: number; minutes?: number }): void {
  jest.setSystemTime(Date.now() + milliseconds(duration));
}

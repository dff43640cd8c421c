/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import {
  formatFullDate,
  formatTimestamp,
  formatVisitDate,
  getToday,
  parseCalendarDate,
  toCalendarDate,
} from '../../src/domain/dates';
import { reviewSchema } from '../../src/domain/validation';
import { buildReviewValues } from '../support/reviewBuilders';

declare function setTimeZone(timeZone: string): void;

function setClock(timeZone: string, now: string): void {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(now) });
}

afterEach(() => jest.useRealTimers());

describe.each([
  { timeZone: 'Pacific/Auckland', now: '2027-01-10T20:00:00Z', today: '2027-01-11', next: '12' },
  { timeZone: 'Asia/Kathmandu', now: '2027-01-10T18:15:00Z', today: '2027-01-11', next: '12' },
  { timeZone: 'America/Los_Angeles', now: '2027-01-10T03:00:00Z', today: '2027-01-09', next: '10' },
])('in $timeZone, on another day than UTC', ({ timeZone, now, today, next }) => {
  beforeEach(() => setClock(timeZone, now));

  test('today is the local day', () => {
    expect(getToday()).toBe(today);
  });

  test('a calendar date survives a round trip through Date', () => {
    expect(toCalendarDate(parseCalendarDate(today))).toBe(today);
  });

  test('a calendar date is shown as its own day', () => {
    expect(formatFullDate('2027-01-03')).toBe('Sunday 3 January 2027');
  });

  test('a visit today is valid', () => {
    expect(reviewSchema.safeParse(buildReviewValues({ visitDate: today })).success).toBe(true);
  });

  test('a visit tomorrow is invalid', () => {
    const values = buildReviewValues({ visitDate: `2027-01-${next}` });
    expect(reviewSchema.safeParse(values).success).toBe(false);
  });
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-03', '3 Jan'],
  ['2026-12-28', '28 Dec 2026'],
])('on 10 January 2027, %s is shown as %s', (date, expected) => {
  setClock('Europe/Paris', '2027-01-10T12:00:00Z');
  expect(formatVisitDate(date)).toBe(expected);
});

test('a day of 23 hours is still yesterday just after midnight', () => {
  setClock('America/New_York', '2027-03-15T04:30:00Z');
  expect(formatVisitDate('2027-03-14')).toBe('Yesterday');
});

test('a timestamp is shown in local time', () => {
  setClock('America/Los_Angeles', '2027-01-10T04:00:00Z');
  expect(formatTimestamp('2027-01-10T03:42:00.000Z')).toBe('today, 19:42');
});

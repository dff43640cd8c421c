import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import type { CalendarDate, Timestamp } from './types';

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
  return format(new Date(instant), 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function getDateDaysAgo(dayCount: number): CalendarDate {
  return toCalendarDate(subDays(new Date(), dayCount));
}

/** "Today", "Yesterday", "3 Jan" within this year, else "28 Dec 2026". */
export function formatVisitDate(date: CalendarDate): string {
  const today = getToday();
  if (date === today) {
    return 'Today';
  }
  if (date === getDateDaysAgo(1)) {
    return 'Yesterday';
  }
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseCalendarDate(date), isThisYear ? 'd MMM' : 'd MMM yyyy');
}

/** `formatVisitDate` for the inside of a sentence: "today", "yesterday" or "3 Jan". */
export function formatInlineDate(date: CalendarDate): string {
  return formatVisitDate(date).replace(/^(Today|Yesterday)$/, (day) => day.toLowerCase());
}

/** "Saturday 9 January 2027". */
export function formatFullDate(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'EEEE d MMMM yyyy');
}

/** For the inside of a sentence: "today, 19:42" or "3 Jan, 08:05". */
export function formatTimestamp(timestamp: Timestamp): string {
  return `${formatInlineDate(toCalendarDate(timestamp))}, ${format(new Date(timestamp), 'HH:mm')}`;
}

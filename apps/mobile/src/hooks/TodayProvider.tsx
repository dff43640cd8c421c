import { focusManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import { formatInlineDate, formatTimestamp, formatVisitDate, getToday } from '../domain/dates';

const CHECK_INTERVAL_MS = 60_000;
const RELATIVE_FORMATTERS = { formatVisitDate, formatInlineDate, formatTimestamp };

const TodayContext = createContext(getToday());

/** Tracks the calendar date, since the app can stay in memory for days. */
export function TodayProvider({ children }: { children: ReactNode }) {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const updateToday = () => setToday(getToday());
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const unsubscribeFocus = focusManager.subscribe(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribeFocus();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The formatters that say "Today" and "Yesterday". The caller renders again when the day changes. */
export function useRelativeDates() {
  useContext(TodayContext);
  return RELATIVE_FORMATTERS;
}

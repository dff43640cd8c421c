import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { TodayProvider, useRelativeDates } from '../../src/hooks/TodayProvider';

function renderVisitDate() {
  return renderHook(() => useRelativeDates().formatVisitDate('2027-01-09'), {
    wrapper: TodayProvider,
  }).result;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 23, 59, 30) }));
afterEach(() => jest.useRealTimers());

test('"Today" becomes "Yesterday" after midnight', () => {
  const label = renderVisitDate();
  expect(label.current).toBe('Today');

  act(() => void jest.advanceTimersByTime(60_000));

  expect(label.current).toBe('Yesterday');
});

test('a return to the foreground days later updates the label at once', () => {
  const label = renderVisitDate();
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(new Date(2027, 0, 12));

  act(() => focusManager.setFocused(true));

  expect(label.current).toBe('9 Jan');
});

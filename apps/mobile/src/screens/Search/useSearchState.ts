import { useState } from 'react';

import { useSearch } from '../../hooks/search';
import type { GroupLimits, GroupName } from './searchItems';

const INITIAL_LIMITS: GroupLimits = { restaurants: 5, dishes: 5, people: 5, notes: 5 };
const LIMIT_INCREMENT = 25;

/** The typed text, its results, and how many results of each group are shown. */
export function useSearchState() {
  const [text, setText] = useState('');
  const [limits, setLimits] = useState(INITIAL_LIMITS);
  const resultsQuery = useSearch(text, Math.max(...Object.values(limits)));

  // The previous results stay on screen while the next load, so the text that they match is kept.
  const [searchedText, setSearchedText] = useState('');
  if (resultsQuery.isSuccess && !resultsQuery.isPlaceholderData && searchedText !== text.trim()) {
    setSearchedText(text.trim());
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setLimits(INITIAL_LIMITS);
  }

  function increaseGroupLimit(group: GroupName): void {
    setLimits({ ...limits, [group]: limits[group] + LIMIT_INCREMENT });
  }

  return { text, changeText, searchedText, resultsQuery, limits, increaseGroupLimit };
}

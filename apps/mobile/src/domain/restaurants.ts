import { distance } from 'fastest-levenshtein';

import type { RestaurantKind } from './types';

export type NameMatch = 'equal' | 'prefix' | 'partial' | 'near';

export function mergeKinds(first: RestaurantKind, second: RestaurantKind): RestaurantKind {
  return first === second ? first : 'both';
}

/** Removes the differences that people and speech recognition introduce into one name. */
function compactNameKey(nameKey: string): string {
  return nameKey.replace(/^the | and /g, '').replaceAll(' ', '');
}

/**
 * Returns a function that says how the typed, possibly unfinished `queryKey` relates to a saved
 * name key, or null if it does not.
 */
export function createNameMatcher(queryKey: string): (nameKey: string) => NameMatch | null {
  const words = queryKey.split(' ');
  const query = compactNameKey(queryKey);
  const maxDistance = Math.min(3, Math.floor(query.length / 4));

  function isNearName(nameKey: string): boolean {
    const name = compactNameKey(nameKey);
    const hasSimilarLength = Math.abs(name.length - query.length) <= maxDistance;
    return (
      ` ${queryKey} `.includes(` ${nameKey} `) ||
      (hasSimilarLength && distance(query, name) <= maxDistance) ||
      (query.length >= 5 && distance(query, name.slice(0, query.length)) <= 1)
    );
  }

  return (nameKey) => {
    if (nameKey.startsWith(queryKey)) {
      return nameKey === queryKey ? 'equal' : 'prefix';
    }
    if (words.every((word) => nameKey.includes(word))) {
      return 'partial';
    }
    return isNearName(nameKey) ? 'near' : null;
  };
}

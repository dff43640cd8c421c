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

function isNearName(queryKey: string, nameKey: string): boolean {
  const query = compactNameKey(queryKey);
  const name = compactNameKey(nameKey);
  const maxDistance = Math.min(3, Math.floor(query.length / 4));
  return (
    ` ${queryKey} `.includes(` ${nameKey} `) ||
    distance(query, name) <= maxDistance ||
    (query.length >= 5 && distance(query, name.slice(0, query.length)) <= 1)
  );
}

/** Says how a typed, possibly unfinished name relates to a saved one; null if it does not. */
export function classifyNameMatch(queryKey: string, nameKey: string): NameMatch | null {
  if (nameKey === queryKey) {
    return 'equal';
  }
  if (nameKey.startsWith(queryKey)) {
    return 'prefix';
  }
  if (queryKey.split(' ').every((word) => nameKey.includes(word))) {
    return 'partial';
  }
  return isNearName(queryKey, nameKey) ? 'near' : null;
}

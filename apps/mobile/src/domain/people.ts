import { buildNameKey } from './nameKey';
import type { Person } from './types';

const PERSON_SEPARATOR = /[,;&+/、，]|(?:^|\s)and\s/i;

/** Splits a `forWhom` text such as "Maya, Tom and me" into distinct people. */
export function splitPeople(forWhom: string | null): Pick<Person, 'personKey' | 'name'>[] {
  const names = (forWhom ?? '').split(PERSON_SEPARATOR).map((name) => name.trim());
  const namesByKey = new Map(
    names.filter((name) => name !== '').map((name) => [buildNameKey(name), name]),
  );
  return [...namesByKey].map(([personKey, name]) => ({
    personKey,
    name: name.charAt(0).toUpperCase() + name.slice(1),
  }));
}

import type { SearchResults } from '../../hooks/search';

export type GroupName = keyof SearchResults;
export type GroupLimits = Record<GroupName, number>;
export type SearchResult<Name extends GroupName> = SearchResults[Name]['items'][number];

/** One row of the result list. */
export type SearchItem =
  | { type: 'heading' | 'showMore'; group: GroupName; count: number }
  | { [Name in GroupName]: { type: Name; result: SearchResult<Name> } }[GroupName];

export function getItemKey(item: SearchItem): string {
  switch (item.type) {
    case 'heading':
    case 'showMore':
      return `${item.type} ${item.group}`;
    case 'restaurants':
      return `restaurant ${item.result.id}`;
    case 'dishes':
      return `dish ${item.result.restaurantId} ${item.result.nameKey}`;
    case 'people':
      return `person ${item.result.personKey}`;
    case 'notes':
      return `note ${item.result.reviewId}`;
  }
}

/** Flattens the groups that have matches. A `showMore` item counts the matches over the limit. */
export function buildSearchItems(results: SearchResults, limits: GroupLimits): SearchItem[] {
  function buildGroupItems(group: GroupName, resultItems: SearchItem[]): SearchItem[] {
    const { totalCount } = results[group];
    if (totalCount === 0) {
      return [];
    }
    const visibleItems = resultItems.slice(0, limits[group]);
    const hiddenCount = totalCount - visibleItems.length;
    return [
      { type: 'heading', group, count: totalCount },
      ...visibleItems,
      ...(hiddenCount > 0 ? [{ type: 'showMore', group, count: hiddenCount } as const] : []),
    ];
  }

  const restaurants = results.restaurants.items.map((result): SearchItem => ({
    type: 'restaurants',
    result,
  }));
  const dishes = results.dishes.items.map((result): SearchItem => ({ type: 'dishes', result }));
  const people = results.people.items.map((result): SearchItem => ({ type: 'people', result }));
  const notes = results.notes.items.map((result): SearchItem => ({ type: 'notes', result }));
  return [
    ...buildGroupItems('restaurants', restaurants),
    ...buildGroupItems('dishes', dishes),
    ...buildGroupItems('people', people),
    ...buildGroupItems('notes', notes),
  ];
}

export function countMatches({ restaurants, dishes, people, notes }: SearchResults): number {
  return restaurants.totalCount + dishes.totalCount + people.totalCount + notes.totalCount;
}

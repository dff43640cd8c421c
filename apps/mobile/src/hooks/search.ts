import { searchNotebook } from '../database/search/searchNotebook';
import { useNotebookQuery } from './notebook';

export type { SearchResults } from '../database/search/searchNotebook';

const DEFAULT_GROUP_LIMIT = 10;

/** While `isPlaceholderData` is true, `data` belongs to the previous `query`. */
export function useSearch(query: string, groupLimit = DEFAULT_GROUP_LIMIT) {
  return useNotebookQuery(
    ['search', query.trim(), groupLimit],
    (database) => searchNotebook(database, query, groupLimit),
    { keepsPreviousData: true },
  );
}

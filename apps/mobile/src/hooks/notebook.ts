import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { Database, Page } from '../database/schema';
import { useDatabase } from './DatabaseContext';
import { invalidateUnsavedInputs } from './unsavedInput';

/** The prefix of every query and mutation key over restaurants, reviews and dishes. */
export const NOTEBOOK_KEY = ['notebook'] as const;

const PAGE_SIZE = 30;

export function invalidateNotebook(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: NOTEBOOK_KEY });
}

/** `key` must hold every value that `read` depends on. */
export function useNotebookQuery<Result>(
  key: readonly unknown[],
  read: (database: Database) => Promise<Result>,
  options: { keepsPreviousData?: boolean } = {},
) {
  const database = useDatabase();
  return useQuery<Result>({
    queryKey: [...NOTEBOOK_KEY, ...key],
    queryFn: () => read(database),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

function flattenPages<Item>(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}

/** A paged query whose `data` is the flat list of the items loaded so far. */
export function useNotebookList<Item>(
  key: readonly unknown[],
  readPage: (database: Database, page: Page) => Promise<Item[]>,
) {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [...NOTEBOOK_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
  });
}

/** A mutation of synced records. It resolves after the active notebook queries are refreshed. */
export function useNotebookMutation<Variables, Result>(
  name: string,
  write: (database: Database, variables: Variables) => Promise<Result>,
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [...NOTEBOOK_KEY, name],
    mutationFn: (variables: Variables) => write(database, variables),
    // A save, a rename and a deletion also change the unsaved input that refers to the record.
    onSettled: () =>
      Promise.all([invalidateNotebook(queryClient), invalidateUnsavedInputs(queryClient)]),
  });
}

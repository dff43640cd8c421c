import type { QueryClient } from '@tanstack/react-query';

import { listDishSummaries } from '../database/dishQueries';
import { renameDish } from '../database/dishWrites';
import { deleteRecordings } from '../database/recordingFiles';
import {
  countRestaurants,
  findRestaurantMatches,
  getRestaurant,
  listRestaurants,
} from '../database/restaurantQueries';
import {
  deleteRestaurant,
  saveRestaurant,
  setRestaurantClosed,
} from '../database/restaurantWrites';
import { getRestaurantStatistics } from '../database/statistics';
import type { HomeView } from '../domain/types';
import { useServices } from '../services/ServicesContext';
import { NOTEBOOK_KEY, useNotebookList, useNotebookMutation, useNotebookQuery } from './notebook';

export type { RestaurantCounts, RestaurantMatches } from '../database/restaurantQueries';
export type { RestaurantStatistics } from '../database/statistics';

const RECENT_VIEW: HomeView = { homeFilter: 'all', homeSort: 'recent', hideClosed: true };

export function useRestaurantList({ homeFilter, homeSort, hideClosed }: HomeView) {
  const view = { homeFilter, homeSort, hideClosed };
  return useNotebookList(['restaurants', view], (database, page) =>
    listRestaurants(database, view, page),
  );
}

export function useRestaurantCounts(hideClosed: boolean) {
  return useNotebookQuery(
    ['restaurantCounts', hideClosed],
    (database) => countRestaurants(database, hideClosed),
    { keepsPreviousData: true },
  );
}

/** The open restaurants that were visited most recently. */
export function useRecentRestaurants(limit: number) {
  return useNotebookQuery(['recentRestaurants', limit], (database) =>
    listRestaurants(database, RECENT_VIEW, { offset: 0, limit }),
  );
}

/** While `isPlaceholderData` is true, `data` belongs to the previous `name`. */
export function useRestaurantMatches(name: string) {
  return useNotebookQuery(
    ['restaurantMatches', name],
    (database) => findRestaurantMatches(database, name),
    { keepsPreviousData: true },
  );
}

/** `data` is null if the restaurant is deleted or `restaurantId` is absent. */
export function useRestaurant(restaurantId: string | null | undefined) {
  return useNotebookQuery(['restaurant', restaurantId], async (database) =>
    restaurantId ? getRestaurant(database, restaurantId) : null,
  );
}

/** Refetches `useRestaurant`, also while no screen shows it. */
export function refetchRestaurant(queryClient: QueryClient, restaurantId: string): Promise<void> {
  return queryClient.refetchQueries({ queryKey: [...NOTEBOOK_KEY, 'restaurant', restaurantId] });
}

/** `data` is empty if `restaurantId` is absent. */
export function useDishSummaries(restaurantId: string | null | undefined) {
  return useNotebookQuery(['dishSummaries', restaurantId], async (database) =>
    restaurantId ? listDishSummaries(database, restaurantId) : [],
  );
}

export function useRestaurantStatistics(restaurantId: string) {
  return useNotebookQuery(['restaurantStatistics', restaurantId], (database) =>
    getRestaurantStatistics(database, restaurantId),
  );
}

export function useSaveRestaurant() {
  return useNotebookMutation('saveRestaurant', saveRestaurant);
}

export function useSetRestaurantClosed() {
  return useNotebookMutation('setRestaurantClosed', setRestaurantClosed);
}

export function useRenameDish() {
  return useNotebookMutation('renameDish', renameDish);
}

export function useDeleteRestaurant() {
  const { files } = useServices();
  return useNotebookMutation('deleteRestaurant', async (database, restaurantId: string) =>
    deleteRecordings(files, await deleteRestaurant(database, restaurantId)),
  );
}

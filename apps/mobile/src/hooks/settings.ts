import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getSettings, updateSettings } from '../database/settings';
import type { Settings } from '../domain/types';
import { useDatabase } from './DatabaseContext';

export const SETTINGS_KEY = ['settings'] as const;

export function useSettings() {
  const database = useDatabase();
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: () => getSettings(database) });
}

/** Shows the change at once, and restores the stored values if the write fails. */
export function useUpdateSettings() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(database, changes),
    onMutate: (changes) => {
      queryClient.setQueryData<Settings>(
        SETTINGS_KEY,
        (settings) => settings && { ...settings, ...changes },
      );
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
  });
}

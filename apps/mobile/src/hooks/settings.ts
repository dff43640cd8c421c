import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getSettings, updateSettings } from '../database/settings';
import type { Settings } from '../domain/types';
import { useDatabase } from './DatabaseContext';

export const SETTINGS_KEY = ['settings'] as const;

export function useSettings() {
  const database = useDatabase();
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: () => getSettings(database) });
}

/** Shows the result of `buildChanges` at once, and restores the stored values if `write` fails. */
export function useSettingsMutation<Variables>(
  write: (variables: Variables) => Promise<void>,
  buildChanges: (variables: Variables) => Partial<Settings>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => write(variables),
    onMutate: (variables) => {
      queryClient.setQueryData<Settings>(
        SETTINGS_KEY,
        (settings) => settings && { ...settings, ...buildChanges(variables) },
      );
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
  });
}

export function useUpdateSettings() {
  const database = useDatabase();
  return useSettingsMutation(
    (changes: Partial<Settings>) => updateSettings(database, changes),
    (changes) => changes,
  );
}

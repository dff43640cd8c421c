import { useQuery } from '@tanstack/react-query';

import { openNotebookDatabase } from '../database/openNotebookDatabase';
import { useServices } from '../services/ServicesContext';

/** Opens and migrates the database once. `refetch` tries again after a failure. */
export function useOpenedDatabase() {
  const services = useServices();
  return useQuery({
    queryKey: ['databaseConnection'],
    queryFn: async () => openNotebookDatabase(await services.openDatabase()),
    // 'static' exempts the connection from every invalidation.
    staleTime: 'static',
  });
}

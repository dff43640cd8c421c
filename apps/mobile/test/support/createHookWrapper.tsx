import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import type { Database } from '../../src/database/schema';
import { createQueryClient } from '../../src/hooks/createQueryClient';
import { DatabaseContext } from '../../src/hooks/DatabaseContext';
import { ServicesContext } from '../../src/services/ServicesContext';
import type { Services } from '../../src/services/types';

/** The providers that the data hooks need, with an empty query cache. */
export function createHookWrapper(database: Database, services: Services) {
  const queryClient = createQueryClient();
  return function HookWrapper({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <DatabaseContext value={database}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </DatabaseContext>
      </ServicesContext>
    );
  };
}

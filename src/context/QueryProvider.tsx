import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from './ServicesContext';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
  }
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A result is current until a write invalidates it, and is dropped with its last observer.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

/** After each commit, refetches the mounted queries that read one of the written tables. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { database } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      database.subscribe((writtenTableNames) => {
        void queryClient.invalidateQueries({
          predicate: ({ meta }) =>
            meta?.tableNames.some((name) => writtenTableNames.has(name)) ?? false,
        });
      }),
    [database, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

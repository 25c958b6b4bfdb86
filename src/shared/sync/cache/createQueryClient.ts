import { QueryClient } from '@tanstack/react-query';
import { workingSetQuery } from './queries';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // `ConnectionManager` decides when the server is reachable and refetches then.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: false,
        // `evictQueries` bounds the cache; a timer would drop data that is needed offline.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults(workingSetQuery.queryKey, workingSetQuery);
  return queryClient;
}

import {MutationCache, QueryClient} from '@tanstack/react-query';

import type {Schemas} from '@/shared/api/apiTypes';

export function invalidateTopics(
  queryClient: QueryClient,
  topics: Schemas['Topic'][],
): void {
  topics.forEach(topic => queryClient.invalidateQueries({queryKey: [topic]}));
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // The health poll notices when the server is back, and queries refetch then.
      queries: {retry: false},
      // Offline, a write fails at once. Nothing is queued for later.
      mutations: {networkMode: 'always'},
    },
    mutationCache: new MutationCache({
      // Also after an error: a refusal can mean stale data, and a lost response a finished write.
      onSettled: (_data, _error, _variables, _context, mutation) =>
        invalidateTopics(queryClient, mutation.meta?.invalidates ?? []),
    }),
  });
  return queryClient;
}

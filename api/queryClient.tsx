import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { isFinal } from '@/api/http';

function createQueryClient(): QueryClient {
  // Offline, a request fails and says so, where by default it would wait in silence.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode,
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && !isFinal(error),
      },
      mutations: { networkMode, gcTime: 0 },
    },
  });
}

/** A cache of replies that ends with this component, so none outlives its account. */
export function ReplyCache({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { usePlatform } from '../platform';
import { api } from './client';

export function ApiProvider({ children }: { children: ReactNode }) {
  const { link } = usePlatform();
  const [client] = useState(() => api.createClient({ links: [link] }));
  const [queries] = useState(
    () =>
      new QueryClient({
        // The engine is on this device, so it answers without a network, and it says when an answer changes.
        defaultOptions: {
          queries: { networkMode: 'always', staleTime: Infinity, retry: false },
          mutations: { networkMode: 'always' },
        },
      }),
  );
  return (
    <api.Provider client={client} queryClient={queries}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </api.Provider>
  );
}

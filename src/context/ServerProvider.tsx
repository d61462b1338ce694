import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';
import {useState} from 'react';
import type {PropsWithChildren} from 'react';
import {ApiProvider} from './session';

/** Provides `api` with a query cache that lasts until this component unmounts. */
export function ServerProvider({
  api,
  children,
}: PropsWithChildren<{api: AxiosInstance}>) {
  // A failure shows at once. Queries refetch whenever the sync engine refreshes.
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: {networkMode: 'always', retry: false},
          mutations: {networkMode: 'always'},
        },
      }),
  );
  return (
    <ApiProvider value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiProvider>
  );
}

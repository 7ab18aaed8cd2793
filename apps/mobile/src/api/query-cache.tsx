import { ApiError } from '@brf/contract/errors';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import { useDeviceServices } from '../device/device-services.ts';
import { useAccountStorage } from './account-storage.ts';
import { serialiseCache } from './serialise-cache.ts';
import { getVisibleData } from './visible-data.ts';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        // The app detects that it is offline from a failed request, so requests are never paused.
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.status >= 500,
      },
    },
  });
}

interface QueryCacheProviderProps {
  membershipId: string | null;
  children: ReactNode;
}

/** Holds one membership's server state. A cache stored for another membership or app version is discarded. */
export function QueryCacheProvider({ membershipId, children }: QueryCacheProviderProps): ReactNode {
  const { cacheStorage, release } = useDeviceServices();
  const storage = useAccountStorage(cacheStorage);
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() =>
    createAsyncStoragePersister({ storage, key: 'query-cache', serialize: serialiseCache }),
  );
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        buster: `${release.appVersion}:${membershipId}`,
        maxAge: Infinity,
        // The default drops a query whose refetch failed, which would empty the cache while offline.
        dehydrateOptions: {
          shouldDehydrateQuery: ({ meta, state }) =>
            meta !== undefined && getVisibleData(state) !== undefined,
        },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

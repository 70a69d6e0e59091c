import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, isUnavailableError } from '../api/apiError';
import type { DeviceServices } from '../device/deviceServices';

// Live events invalidate what changes, so a screen that is reopened at once need not refetch.
const STALE_TIME_MS = 10_000;

export function createQueryClient({ appState, network }: DeviceServices): QueryClient {
  onlineManager.setOnline(network.isOnline());
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => appState.subscribe(setFocused));

  function shouldRetry(failureCount: number, error: Error): boolean {
    const isTransient = error instanceof ApiError && ['network', 'server'].includes(error.kind);
    return failureCount === 0 && isTransient && network.isOnline();
  }

  // A record that the server refuses is erased, or it would show again once the signal is gone.
  const queryCache = new QueryCache({
    onError(error, query) {
      if (isUnavailableError(error)) {
        query.setState({ data: undefined });
      }
    },
  });

  // With networkMode `always`, a request made offline fails and says so instead of waiting.
  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

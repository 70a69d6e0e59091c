import type { QueryClient } from '@tanstack/react-query';

const DEBOUNCE_DELAY_MS = 500;
const MAX_DEBOUNCE_COUNT = 10;

export interface QueryInvalidator {
  /** Refetches the queries whose key starts with one of `roots`. */
  invalidate(roots: readonly string[]): void;
  dispose(): void;
}

/**
 * Refetches at once for the first request, and once more after the requests that follow it have
 * stopped. An endless stream of requests is refetched every 5 s.
 */
export function createQueryInvalidator(
  queryClient: QueryClient,
  onRefetched: () => void,
): QueryInvalidator {
  const activeRoots = new Set<string>();
  const requestedRoots = new Set<string>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let isDisposed = false;

  /** Resolves with true when `root` was requested again since its last refetch began. */
  async function debounceRequests(root: string): Promise<boolean> {
    let wasRequested = requestedRoots.delete(root);
    for (let count = 0; count < MAX_DEBOUNCE_COUNT && !isDisposed; count++) {
      await new Promise<void>((resolve) =>
        timers.set(root, setTimeout(resolve, DEBOUNCE_DELAY_MS)),
      );
      if (!requestedRoots.delete(root)) {
        break;
      }
      wasRequested = true;
    }
    return wasRequested && !isDisposed;
  }

  async function refetchUntilSettled(root: string): Promise<void> {
    const filters = { queryKey: [root] };
    activeRoots.add(root);
    do {
      // A fetch in flight may predate the change. Cancelling it would starve a slow connection, so
      // it finishes first.
      const fetchingQueries = queryClient
        .getQueryCache()
        .findAll({ ...filters, fetchStatus: 'fetching' });
      await Promise.allSettled(fetchingQueries.map((query) => query.promise));
      await queryClient.invalidateQueries(filters, { cancelRefetch: false });
      onRefetched();
    } while (await debounceRequests(root));
    activeRoots.delete(root);
  }

  return {
    invalidate(roots) {
      for (const root of roots) {
        if (activeRoots.has(root)) {
          requestedRoots.add(root);
        } else {
          void refetchUntilSettled(root);
        }
      }
    },
    dispose() {
      isDisposed = true;
      timers.forEach((timer) => clearTimeout(timer));
    },
  };
}

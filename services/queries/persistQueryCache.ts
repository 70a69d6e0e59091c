import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../device/keyValueStorage';
import type { Session, SessionState } from '../session/createSession';

/** Increment when a response changes shape so that the app can no longer read a saved copy. */
const CACHE_VERSION = 1;
const MAX_SAVED_QUERY_COUNT = 500;

/** Saved data is readable only by the same active user, in the same company and role. */
function getCacheOwner({ user }: SessionState): string | null {
  return user?.status === 'active'
    ? [CACHE_VERSION, user.id, user.companyId, user.role].join(':')
    : null;
}

// The library's default drops a query whose last refetch failed, which offline is all of them.
function shouldDehydrateQuery({ meta, state }: Query): boolean {
  return meta?.shouldPersist !== false && state.data !== undefined;
}

function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_SAVED_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, isInvalidated: true },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/**
 * Keeps the signed-in user's queries on the phone with no expiry, and erases them when that user's
 * access ends. Returns a function that waits until the current user's saved data is loaded.
 */
export function persistQueryCache(
  queryClient: QueryClient,
  session: Session,
  storage: KeyValueStorage,
): () => Promise<void> {
  const persister = createAsyncStoragePersister({
    key: 'queryCache',
    storage: { getItem: storage.getString, setItem: storage.setString, removeItem: storage.remove },
    serialize: serializeCache,
  });
  let cacheOwner: string | null = null;
  let stopPersisting: (() => void) | undefined;
  let restoration = Promise.resolve();

  session.subscribe((state) => {
    if (getCacheOwner(state) === cacheOwner) {
      return;
    }
    if (cacheOwner !== null) {
      stopPersisting?.();
      void persister.removeClient();
    }
    queryClient.clear();
    cacheOwner = getCacheOwner(state);
    if (cacheOwner !== null) {
      const [unsubscribe, restored] = persistQueryClient({
        queryClient,
        persister,
        buster: cacheOwner,
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery },
      });
      stopPersisting = unsubscribe;
      // The library discards an unreadable cache before it rejects, and the app starts empty.
      restoration = restored.catch(() => undefined);
    }
  });

  return () => restoration;
}

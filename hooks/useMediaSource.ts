import type { ImageSource } from 'expo-image';
import { useCallback, useEffect } from 'react';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSessionState } from './useSession';

/** Returns a function that makes the authenticated image source for a media key. */
export function useGetMediaSource(): (mediaKey: string) => ImageSource {
  const { apiUrl, session } = useServices();
  const accessToken = useSessionState((state) => state.accessToken);
  const isOnline = useIsOnline();

  // The image loader cannot refresh a token. A new token changes the source, which reloads it.
  useEffect(() => {
    if (isOnline) {
      session.getAccessToken().catch(() => undefined);
    }
  }, [session, isOnline]);

  return useCallback(
    (mediaKey) => ({
      uri: `${apiUrl}/media/${mediaKey}`,
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheKey: mediaKey,
    }),
    [apiUrl, accessToken],
  );
}

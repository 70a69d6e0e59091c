import type { ImageSource } from 'expo-image';
import { useCallback, useEffect } from 'react';

import { useCurrentTime } from './useCurrentTime';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSessionState } from './useSession';

/** Returns a function that makes the authenticated image source for a media key. */
export function useGetMediaSource(): (mediaKey: string) => ImageSource {
  const { apiUrl, session } = useServices();
  const accessToken = useSessionState((state) => state.accessToken);
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime();

  // The image loader cannot refresh a token, so it is kept valid while the screen is visible. A new
  // token changes the source, which reloads it.
  useEffect(() => {
    if (isOnline) {
      session.getAccessToken().catch(() => undefined);
    }
  }, [session, isOnline, nowMs]);

  return useCallback(
    (mediaKey) => ({
      uri: `${apiUrl}/media/${mediaKey}`,
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheKey: mediaKey,
    }),
    [apiUrl, accessToken],
  );
}

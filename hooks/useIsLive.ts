import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** True while the server's changes arrive by themselves. */
export function useIsLive(): boolean {
  const { realtime } = useServices();
  return useSyncExternalStore(realtime.subscribe, realtime.isLive);
}

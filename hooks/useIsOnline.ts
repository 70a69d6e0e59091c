import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { network } = useServices().device;
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { AppStateMonitor } from '../appState';
import type { Network } from '../network';
import { openWebSocket } from '../openWebSocket';

export interface NativeNetwork extends Network {
  /** Reads the link state again. A suspended app misses the system's change events. */
  refreshState(): Promise<unknown>;
}

/** A captive portal also answers 200, with HTML. */
async function isHealthResponse(response: Response): Promise<boolean> {
  const contentType = response.headers.get('content-type') ?? '';
  return response.status === 200 && contentType.startsWith('application/json');
}

export function createNativeNetwork(apiUrl: string, appState: AppStateMonitor): NativeNetwork {
  // `configure` drops existing listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: isHealthResponse,
    useNativeReachability: false,
  });

  const onlineState = createStore(() => true);
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    // Both are null while unknown.
    onlineState.setState(isConnected !== false && isInternetReachable !== false),
  );
  appState.subscribe((isActive) => {
    if (isActive) {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: onlineState.getState,
    subscribe: onlineState.subscribe,
    refreshState: NetInfo.refresh,
    // Expo's `fetch` rejects `{ uri }` parts and reports no upload progress.
    httpAdapter: getAdapter('xhr'),
    openSocket: openWebSocket,
  };
}

import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** True while the calling screen is the focused one and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { appState } = useServices().device;
  const isAppActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  return useIsFocused() && isAppActive;
}

import { createStore } from 'zustand/vanilla';

import type { AppStateMonitor } from '../../services/device/appState';

export interface FakeAppState extends AppStateMonitor {
  setActive(isActive: boolean): void;
}

export function createFakeAppState({ isActive = true } = {}): FakeAppState {
  const activeState = createStore(() => isActive);
  return {
    isActive: activeState.getState,
    subscribe: activeState.subscribe,
    setActive: activeState.setState,
  };
}

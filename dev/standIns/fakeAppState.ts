import type { AppStateMonitor } from '../../services/device/appState';
import { createObservableValue } from '../../utils/observableValue';

export interface FakeAppState extends AppStateMonitor {
  setActive(isActive: boolean): void;
}

export function createFakeAppState({ isActive = true } = {}): FakeAppState {
  const activeState = createObservableValue(isActive);
  return {
    isActive: activeState.get,
    subscribe: activeState.subscribe,
    setActive: activeState.set,
  };
}

import { AppState } from 'react-native';

import { createObservableValue } from '../../../utils/observableValue';
import type { AppStateMonitor } from '../appState';

export function createNativeAppState(): AppStateMonitor {
  // iOS reports `inactive` during Face ID and permission prompts, which do not leave the app.
  const activeState = createObservableValue(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => activeState.set(state !== 'background'));
  return { isActive: activeState.get, subscribe: activeState.subscribe };
}

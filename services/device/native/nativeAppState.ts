import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppStateMonitor } from '../appState';

export function createNativeAppState(): AppStateMonitor {
  // iOS reports `inactive` during Face ID and permission prompts, which do not leave the app.
  const activeState = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => activeState.setState(state !== 'background'));
  return { isActive: activeState.getState, subscribe: activeState.subscribe };
}

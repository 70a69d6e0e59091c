import { useSyncExternalStore } from 'react';

import type { AppearancePreference } from '../constants/theme';
import { useServices } from './useServices';

export function useAppearance(): AppearancePreference {
  const { appearance } = useServices();
  return useSyncExternalStore(appearance.subscribe, appearance.get);
}

import { useStore } from 'zustand';

import type { AppearancePreference } from '../constants/theme';
import { useStores } from './useStores';

export function useAppearance(): AppearancePreference {
  return useStore(useStores().appearance);
}

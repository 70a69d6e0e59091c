import { createContext } from 'react';

import type { AppStores } from '../store/createAppStores';
import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

import { createContext, useContext } from 'react';

import { lightTheme, type AppTheme } from '../constants/theme';

export const AppThemeContext = createContext<AppTheme>(lightTheme);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

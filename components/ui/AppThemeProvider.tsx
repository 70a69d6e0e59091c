import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme, type AppearancePreference } from '../../constants/theme';
import { AppThemeContext } from '../../hooks/useAppTheme';
import { buildPaperTheme, paperSettings } from './paperTheme';

interface AppThemeProviderProps {
  appearance: AppearancePreference;
  children: ReactNode;
}

export function AppThemeProvider({ appearance, children }: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </AppThemeContext>
  );
}

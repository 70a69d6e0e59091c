import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';

import { useAccessRedirect } from '../../hooks/useAccessRedirect';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useUserReload } from '../../hooks/useSession';
import { NotificationTapHandler } from '../inbox/NotificationTapHandler';
import { OfflineBanner } from '../queue/OfflineBanner';
import { OverlayHost } from '../ui/OverlayHost';
import { renderGuardedRoute } from './RouteGuard';

/** A component of its own, so that a navigation does not render the whole layout again. */
function SessionEffects(): null {
  useAccessRedirect();
  useUserReload();
  return null;
}

export function RootStackLayout(): ReactElement {
  const { colors, isDark } = useAppTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, isDark]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <OverlayHost>
        <OfflineBanner>
          <Stack screenLayout={renderGuardedRoute} screenOptions={{ headerShown: false }} />
        </OfflineBanner>
        <SessionEffects />
        <NotificationTapHandler />
      </OverlayHost>
    </ThemeProvider>
  );
}

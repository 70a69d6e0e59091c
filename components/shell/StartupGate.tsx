import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { useAppFonts } from '../../hooks/useAppFonts';
import { useServices } from '../../hooks/useServices';
import { ActionButton } from '../ui/ActionButton';
import { AppThemeProvider } from '../ui/AppThemeProvider';
import { FailureScreen } from './FailureScreen';

/** Applies the theme, and keeps the splash screen up until the fonts and saved data are loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const { restore, session } = useServices();
  const appearance = useAppearance();
  const areFontsSettled = useAppFonts();
  const [restoreStatus, setRestoreStatus] = useState<'pending' | 'done' | 'failed'>('pending');
  const isSettled = areFontsSettled && restoreStatus !== 'pending';

  const restoreSavedData = useCallback(() => {
    restore().then(
      () => setRestoreStatus('done'),
      () => setRestoreStatus('failed'),
    );
  }, [restore]);

  // On Android, position sharing keeps the process and its unlocked session alive after the app is
  // closed, and reopening it only mounts the root view again.
  useEffect(() => session.lock(), [session]);
  useEffect(restoreSavedData, [restoreSavedData]);
  useEffect(() => {
    if (isSettled) {
      SplashScreen.hide();
    }
  }, [isSettled]);

  if (!isSettled) {
    return null;
  }
  return (
    <AppThemeProvider appearance={appearance}>
      {restoreStatus === 'done' ? (
        children
      ) : (
        <FailureScreen title="Couldn’t open your saved sign-in" onRetry={restoreSavedData}>
          <ActionButton
            variant="text"
            label="Sign in again"
            onPress={() => session.signOut().then(restoreSavedData)}
          />
        </FailureScreen>
      )}
    </AppThemeProvider>
  );
}

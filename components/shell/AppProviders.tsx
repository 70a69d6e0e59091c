import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext } from '../../hooks/useServices';
import { StoresContext } from '../../hooks/useStores';
import type { AppServices } from '../../services/createAppServices';
import type { AppStores } from '../../store/createAppStores';
import { StartupGate } from './StartupGate';

interface AppProvidersProps {
  services: AppServices;
  stores: AppStores;
  children: ReactNode;
}

export function AppProviders({ services, stores, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={services.queryClient}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <StartupGate>{children}</StartupGate>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}

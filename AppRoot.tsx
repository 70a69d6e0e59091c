import { ExpoRoot } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppProviders } from './components/shell/AppProviders';
import type { AppServices } from './services/createAppServices';
import { createAppStores } from './store/createAppStores';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  const [stores] = useState(() => createAppStores(services));
  return (
    <AppProviders services={services} stores={stores}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

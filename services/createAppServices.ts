import type { QueryClient } from '@tanstack/react-query';

import { createApiClient } from './api/createApiClient';
import { createHttpClient } from './api/createHttpClient';
import { registerApiClient } from './api/sendRequest';
import type { DeviceServices } from './device/deviceServices';
import { removeExportsOnSignOut } from './exports/shareExport';
import { removePdfsOnUserChange } from './permits/permitPdfs';
import {
  createPositionSharing,
  type PositionSharing,
} from './positionSharing/createPositionSharing';
import { createQueryClient } from './queries/createQueryClient';
import { persistQueryCache } from './queries/persistQueryCache';
import { clearImagesOnSignOut } from './session/clearImagesOnSignOut';
import { createBiometricLock, type BiometricLock } from './session/createBiometricLock';
import { createSession, type Session } from './session/createSession';
import { createSync, type SyncServices } from './sync/createSync';

export interface AppDependencies {
  device: DeviceServices;
  apiUrl: string;
}

/** Everything that needs no React, so that background tasks can use it too. */
export interface AppServices extends AppDependencies, SyncServices {
  biometricLock: BiometricLock;
  positionSharing: PositionSharing;
  queryClient: QueryClient;
  session: Session;
  /** Loads the saved session and its user's saved data. It can be called more than once. */
  restore(): Promise<void>;
}

export function createAppServices({ device, apiUrl }: AppDependencies): AppServices {
  const biometricLock = createBiometricLock(device.biometrics, device.storage);
  const session = createSession(device.secureStore, biometricLock);
  registerApiClient(createApiClient(createHttpClient(apiUrl, device.network.httpAdapter), session));

  const queryClient = createQueryClient(device);
  // This subscribes to the session first, so that later subscribers never see another user's data.
  const waitForSavedQueries = persistQueryCache(queryClient, session, device.storage);
  const syncServices = createSync({ apiUrl, device, queryClient, session, waitForSavedQueries });
  removePdfsOnUserChange(device.files, session);
  removeExportsOnSignOut(device.files, session);
  clearImagesOnSignOut(device.imageCache, session);

  return {
    ...syncServices,
    apiUrl,
    biometricLock,
    device,
    positionSharing: createPositionSharing({ device, queryClient, session, ...syncServices }),
    queryClient,
    session,
    restore: () => session.restore().then(waitForSavedQueries),
  };
}

import { jwtDecode } from 'jwt-decode';

import type { RoutingClaims } from '../../utils/access';
import { createSerialRunner } from '../../utils/serialRunner';
import type { SessionResponse } from '../api/generated';
import type { SecureStore } from '../device/secureStore';

const STORAGE_KEY = 'session';
const EXPIRY_MARGIN_MS = 60_000;

export interface SessionRecord extends SessionResponse {
  claims: RoutingClaims;
  /** By the phone's clock, in milliseconds since the epoch. */
  refreshDueAt: number;
}

export function createSessionRecord(response: SessionResponse): SessionRecord {
  const { role, companyId, iat, exp } = jwtDecode<RoutingClaims & { iat: number; exp: number }>(
    response.accessToken,
  );
  // Only the token's lifetime is used, because the phone's clock can be hours off the server's.
  const refreshDueAt = Date.now() + (exp - iat) * 1000 - EXPIRY_MARGIN_MS;
  return { ...response, claims: { role, companyId }, refreshDueAt };
}

export interface SessionRecordStore {
  read(): Promise<SessionRecord | null>;
  write(record: SessionRecord | null): Promise<void>;
}

export function createSessionRecordStore(secureStore: SecureStore): SessionRecordStore {
  const runSerially = createSerialRunner();

  return {
    async read() {
      const json = await secureStore.getString(STORAGE_KEY);
      return json === null ? null : JSON.parse(json);
    },
    // Writes run in order, so that a slow refresh cannot overwrite a later sign-out.
    write(record) {
      return runSerially(() =>
        record === null
          ? secureStore.remove(STORAGE_KEY)
          : secureStore.setString(STORAGE_KEY, JSON.stringify(record)),
      ).catch((error) => console.warn('The session was not written to the secure store', error));
    },
  };
}

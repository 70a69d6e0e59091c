import { createStore } from 'zustand/vanilla';

import { getAccessLevel, type AccessLevel } from '../../utils/access';
import type { ReadonlyStore } from '../../utils/readonlyStore';
import { ApiError, hasErrorStatus } from '../api/apiError';
import type { ApiCredentials } from '../api/createApiClient';
import * as api from '../api/generated';
import type {
  PasswordChangeRequest,
  SignInRequest,
  SessionResponse,
  UserResponse,
} from '../api/generated';
import type { SecureStore } from '../device/secureStore';
import type { BiometricLock } from './createBiometricLock';
import { createSessionRecord, createSessionRecordStore, type SessionRecord } from './sessionRecord';

export interface SessionState {
  /** `loading` lasts until the secure store has been read. */
  status: 'loading' | 'signedOut' | 'locked' | 'signedIn';
  accessLevel: AccessLevel;
  user: UserResponse | null;
  accessToken: string | null;
}

export interface Session extends ApiCredentials, ReadonlyStore<SessionState> {
  /** Loads the saved session, with no network. Rejects while the secure store is unreadable. */
  restore(): Promise<void>;
  signIn(credentials: SignInRequest): Promise<void>;
  changePassword(passwords: PasswordChangeRequest): Promise<void>;
  /** Switches to the session that an operation such as sign-up or joining a company returned. */
  adopt(response: SessionResponse): Promise<void>;
  /** Locks the screens if the user has biometric unlock on. Requests are still authorized. */
  lock(): void;
  unlock(): void;
  /** Stores a newer copy of the signed-in user. */
  updateUser(user: UserResponse): Promise<void>;
  /** Works offline; the refresh token is then left to expire. */
  signOut(): Promise<void>;
}

const ANONYMOUS_STATE = { accessLevel: 'signedOut', user: null, accessToken: null } as const;

function buildState(record: SessionRecord | null, isLocked: boolean): SessionState {
  if (record === null) {
    return { status: 'signedOut', ...ANONYMOUS_STATE };
  }
  const { user, claims, accessToken } = record;
  return isLocked
    ? { status: 'locked', accessLevel: 'locked', user, accessToken }
    : { status: 'signedIn', accessLevel: getAccessLevel(claims, user.status), user, accessToken };
}

export function createSession(secureStore: SecureStore, biometricLock: BiometricLock): Session {
  const recordStore = createSessionRecordStore(secureStore);
  const state = createStore<SessionState>(() => ({ status: 'loading', ...ANONYMOUS_STATE }));
  let record: SessionRecord | null = null;
  let isLocked = false;
  let isChangingPassword = false;
  const refreshesByToken = new Map<string, Promise<void>>();

  function requireRecord(): SessionRecord {
    if (record === null) {
      throw new ApiError('cancelled', 'no user is signed in');
    }
    return record;
  }

  function saveRecord(nextRecord: SessionRecord | null): Promise<void> {
    record = nextRecord;
    state.setState(buildState(record, isLocked));
    return recordStore.write(record);
  }

  function isLockEnabled(): boolean {
    return record !== null && biometricLock.preferences.getState()[record.user.id] === 'enabled';
  }

  async function restore(): Promise<void> {
    const isLoading = (): boolean => state.getState().status === 'loading';
    const savedRecord = isLoading() ? await recordStore.read() : null;
    if (isLoading()) {
      record = savedRecord;
      isLocked = isLockEnabled();
      state.setState(buildState(record, isLocked));
    }
  }

  function clearLock(): void {
    isLocked = false;
    biometricLock.resetFailureCount();
  }

  function revokeRefreshToken(): void {
    if (record !== null) {
      const { refreshToken } = record;
      api.signOut({ refreshToken }, { isAnonymous: true }).catch(() => undefined);
    }
  }

  function adopt(response: SessionResponse): Promise<void> {
    revokeRefreshToken();
    clearLock();
    return saveRecord(createSessionRecord(response));
  }

  async function changePassword(passwords: PasswordChangeRequest): Promise<void> {
    isChangingPassword = true;
    try {
      await adopt(await api.changePassword(passwords));
    } finally {
      isChangingPassword = false;
    }
  }

  // A password change revokes the refresh token before its response delivers the replacement.
  function isSessionRevoked(refreshError: unknown): boolean {
    return hasErrorStatus(refreshError, 401) && !isChangingPassword;
  }

  async function exchangeRefreshToken(refreshToken: string): Promise<void> {
    const response = await api
      .refreshSession({ refreshToken }, { isAnonymous: true })
      .catch((error) => (isSessionRevoked(error) ? null : Promise.reject(error)));
    // A sign-out or sign-in during the request takes precedence over its result.
    if (record?.refreshToken === refreshToken) {
      await saveRecord(response && createSessionRecord(response));
    }
  }

  async function refreshAccessToken(rejectedToken?: string): Promise<string> {
    const { accessToken, refreshToken } = requireRecord();
    if (rejectedToken !== undefined && rejectedToken !== accessToken) {
      return accessToken;
    }
    if (!refreshesByToken.has(refreshToken)) {
      refreshesByToken.set(
        refreshToken,
        exchangeRefreshToken(refreshToken).finally(() => refreshesByToken.delete(refreshToken)),
      );
    }
    await refreshesByToken.get(refreshToken);
    return requireRecord().accessToken;
  }

  async function getAccessToken(): Promise<string> {
    const { accessToken, refreshDueAt } = requireRecord();
    return Date.now() < refreshDueAt ? accessToken : refreshAccessToken();
  }

  async function updateUser(user: UserResponse): Promise<void> {
    if (record?.user.id !== user.id) {
      return;
    }
    if (user.role !== record.claims.role || user.companyId !== record.claims.companyId) {
      // A refresh replaces the user and the token's routing claims together.
      await refreshAccessToken();
    } else if (JSON.stringify(user) !== JSON.stringify(record.user)) {
      await saveRecord({ ...record, user });
    }
  }

  return {
    getState: state.getState,
    getInitialState: state.getInitialState,
    subscribe: state.subscribe,
    getUserId: () => record?.user.id,
    getAccessToken,
    refreshAccessToken,
    restore,
    adopt,
    changePassword,
    updateUser,
    reloadUser: async () => updateUser(await api.getMe()),
    signIn: async (credentials) => adopt(await api.signIn(credentials, { isAnonymous: true })),
    lock() {
      if (isLockEnabled()) {
        isLocked = true;
        state.setState(buildState(record, isLocked));
      }
    },
    unlock() {
      clearLock();
      state.setState(buildState(record, isLocked));
    },
    signOut() {
      revokeRefreshToken();
      return saveRecord(null);
    },
  };
}

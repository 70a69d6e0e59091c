import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { UserResponse } from '../services/api/generated';
import type { SessionState } from '../services/session/createSession';
import type { AccessLevel } from '../utils/access';
import { useServices } from './useServices';
import { useStores } from './useStores';

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useStores().sessionState, selectValue);
}

export function useAccessLevel(): AccessLevel {
  return useSessionState((state) => state.accessLevel);
}

/** For components behind a route guard, which mount only while a user is signed in. */
export function useCurrentUser(): UserResponse {
  const user = useSessionState((state) => state.user);
  // A sheet is drawn in a portal, so it renders once more after a sign-out unmounts its screen.
  const [userAtMount] = useState(user);
  if (userAtMount === null) {
    throw new Error('useCurrentUser was mounted while no user is signed in');
  }
  return user ?? userAtMount;
}

/** Admins can do everything that the office can. */
export function useIsOfficeUser(): boolean {
  const accessLevel = useAccessLevel();
  return accessLevel === 'office' || accessLevel === 'admin';
}

/** Reloads the user at launch, on foreground and reconnect, and when `['users']` is invalidated. */
export function useUserReload(): UseQueryResult<null> {
  const { session } = useServices();
  const user = useSessionState((state) => state.user);
  return useQuery({
    queryKey: ['users', 'me', user?.id],
    queryFn: () => session.reloadUser().then(() => null),
    enabled: user !== null,
    meta: { shouldPersist: false },
  });
}

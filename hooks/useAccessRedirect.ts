import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useEntryFlowStore } from '../store/entryFlowStore';
import { canOpenRoute, HOME_PATHS, isEntryRoute, isRole } from '../utils/access';
import { useAccessLevel } from './useSession';

function resetStack(path: string): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.replace(path);
}

function openPendingPath(): void {
  const { pendingPath } = useEntryFlowStore.getState();
  if (pendingPath !== null) {
    useEntryFlowStore.setState({ pendingPath: null });
    router.navigate(pendingPath);
  }
}

/**
 * Opens the home screen of the access level whenever that changes. A link that arrives before
 * sign-in or unlock is kept, and opened afterwards on top of the home screen.
 */
export function useAccessRedirect(): void {
  const accessLevel = useAccessLevel();
  const pathname = usePathname();
  const [routeGroup] = useSegments();
  const previousAccessLevel = useRef(accessLevel);

  useEffect(() => {
    if (routeGroup === undefined) {
      return;
    }
    const hasAccessChanged = previousAccessLevel.current !== accessLevel;
    // An admin can open every office screen, so a half-typed form stays open.
    const isPromotedToAdmin = previousAccessLevel.current === 'office' && accessLevel === 'admin';
    previousAccessLevel.current = accessLevel;

    if (hasAccessChanged && accessLevel === 'signedOut') {
      useEntryFlowStore.setState({ pendingPath: null });
    }
    if (!isRole(accessLevel)) {
      if (!canOpenRoute(accessLevel, routeGroup)) {
        if (!isEntryRoute(routeGroup) && !hasAccessChanged && pathname !== '/') {
          useEntryFlowStore.setState({ pendingPath: pathname });
        }
        resetStack(HOME_PATHS[accessLevel]);
      }
    } else if ((hasAccessChanged && !isPromotedToAdmin) || isEntryRoute(routeGroup)) {
      resetStack(HOME_PATHS[accessLevel]);
      openPendingPath();
    }
  }, [accessLevel, pathname, routeGroup]);
}

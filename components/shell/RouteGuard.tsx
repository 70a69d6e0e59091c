import type { ReactElement } from 'react';

import { useAccessLevel } from '../../hooks/useSession';
import { canOpenRoute, isEntryRoute, isRole } from '../../utils/access';
import { UnavailableScreen } from './UnavailableScreen';

interface RouteGuardProps {
  route: { name: string };
  children: ReactElement;
}

function RouteGuard({ route, children }: RouteGuardProps): ReactElement | null {
  const accessLevel = useAccessLevel();
  if (canOpenRoute(accessLevel, route.name)) {
    return children;
  }
  const isRedirectPending = !isRole(accessLevel) || isEntryRoute(route.name);
  return isRedirectPending ? null : <UnavailableScreen />;
}

/** The `screenLayout` of every navigator: a screen is mounted only if its route group allows it. */
export function renderGuardedRoute({ route, children }: RouteGuardProps): ReactElement {
  return <RouteGuard route={route}>{children}</RouteGuard>;
}

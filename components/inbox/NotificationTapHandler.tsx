import { usePathname, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useOpenNotification } from '../../hooks/useNotifications';
import { useServices } from '../../hooks/useServices';
import { useAccessLevel } from '../../hooks/useSession';
import { isEntryRoute, isRole } from '../../utils/access';

/** Registers for push, and opens the target of a tapped notification. */
export function NotificationTapHandler(): null {
  const { push } = useServices().device;
  const openNotification = useOpenNotification();
  const hasRole = isRole(useAccessLevel());
  const pathname = usePathname();
  const [routeGroup = ''] = useSegments();
  // The gateway keeps a tap until then. Opened earlier, the redirect to the tabs would replace it.
  const canNavigate = hasRole && pathname !== '/' && !isEntryRoute(routeGroup);

  useEffect(() => {
    if (hasRole) {
      // Without push the Inbox still fills.
      push.register().catch(() => undefined);
    }
  }, [push, hasRole]);

  useEffect(
    () => (canNavigate ? push.onTap(openNotification) : undefined),
    [push, canNavigate, openNotification],
  );

  return null;
}

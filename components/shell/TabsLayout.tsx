import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TABS } from '../../constants/tabs';
import { useCompany } from '../../hooks/useCompany';
import { useAccessLevel } from '../../hooks/useSession';
import { canOpenRoute } from '../../utils/access';
import { BiometricOfferSheet } from '../auth/BiometricOfferSheet';
import { renderGuardedRoute } from './RouteGuard';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const accessLevel = useAccessLevel();
  // Keeps the company current for `useCompanyTimeZone`, which only reads it.
  useCompany();
  const tabs = TABS.filter((tab) => canOpenRoute(accessLevel, tab.routeName));

  return (
    <>
      <Tabs
        screenLayout={renderGuardedRoute}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} />
        ))}
      </Tabs>
      <BiometricOfferSheet />
    </>
  );
}

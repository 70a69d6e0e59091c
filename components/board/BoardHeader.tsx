import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsLive } from '../../hooks/useIsLive';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnreviewedReportCount } from '../../hooks/useSafetyReports';
import { useCurrentUser } from '../../hooks/useSession';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../ui/IconButton';
import { TabHeader } from '../ui/TabHeader';

export function BoardHeader(): ReactElement {
  const router = useRouter();
  const { companyName } = useCurrentUser();
  const unreviewedReportCount = useUnreviewedReportCount();
  const isOnline = useIsOnline();
  const socketStatus = useIsLive() ? 'Live' : 'Connecting…';

  return (
    <TabHeader
      title="Board"
      subtitle={joinDetails(companyName, isOnline ? socketStatus : 'Saved data')}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label="Search jobs and history"
            onPress={() => router.navigate('/history')}
          />
          <IconButton
            icon="shield-checkmark-outline"
            label="Safety reports"
            badgeCount={unreviewedReportCount}
            onPress={() => router.navigate('/safety-reports')}
          />
        </>
      }
    />
  );
}

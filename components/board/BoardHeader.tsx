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
  // A long company name is cut off, so it never precedes a warning that the data may be old.
  const onlineSubtitle = useIsLive() ? joinDetails(companyName, 'Live') : 'Connecting…';

  return (
    <TabHeader
      title="Board"
      subtitle={isOnline ? onlineSubtitle : 'Showing saved data'}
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

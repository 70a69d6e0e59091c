import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useJobAsOfToday } from '../../hooks/useDriverJobs';
import { useMarkJobViewed } from '../../hooks/useJobs';
import { useLatestJob } from '../../hooks/useLatestJob';
import { isConnectionError } from '../../services/api/apiError';
import { PartialJobScreen } from '../jobDetail/PartialJobScreen';
import { QueryScreen } from '../ui/QueryScreen';
import { SkeletonList } from '../ui/SkeletonList';
import { AcceptWizard } from './AcceptWizard';

export function AcceptJobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, detail, summary } = useLatestJob(id);
  const job = useJobAsOfToday(detail);
  useMarkJobViewed(job);

  if (!job && summary && isConnectionError(query.error)) {
    return <PartialJobScreen job={summary} onRetry={query.refetch} />;
  }
  return (
    <QueryScreen title="Accept job" query={{ ...query, data: job }} skeleton={<SkeletonList />}>
      {(loadedJob) => <AcceptWizard job={loadedJob} />}
    </QueryScreen>
  );
}

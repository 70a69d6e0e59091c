import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useJob, useMarkJobViewed } from '../../hooks/useJobs';
import { useJobWithQueue } from '../../hooks/useQueue';
import { QueryScreen } from '../ui/QueryScreen';
import { AcceptWizard } from './AcceptWizard';

export function AcceptJobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJob(id);
  const job = useJobWithQueue(query.data, query.dataUpdatedAt);
  useMarkJobViewed(job);

  return (
    <QueryScreen title="Accept job" query={{ ...query, data: job }}>
      {(loadedJob) => <AcceptWizard job={loadedJob} />}
    </QueryScreen>
  );
}

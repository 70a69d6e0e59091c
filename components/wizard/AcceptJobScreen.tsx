import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useUpToDateJob } from '../../hooks/useDriverJobs';
import { useJob, useMarkJobViewed } from '../../hooks/useJobs';
import { QueryScreen } from '../ui/QueryScreen';
import { AcceptWizard } from './AcceptWizard';

export function AcceptJobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJob(id);
  const job = useUpToDateJob(query);
  useMarkJobViewed(job);

  return (
    <QueryScreen title="Accept job" query={{ ...query, data: job }}>
      {(loadedJob) => <AcceptWizard job={loadedJob} />}
    </QueryScreen>
  );
}

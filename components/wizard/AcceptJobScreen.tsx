import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useJob, useMarkJobViewed } from '../../hooks/useJobs';
import { useJobWithQueue } from '../../hooks/useQueue';
import { DetailHeader } from '../ui/DetailHeader';
import { hasUsableData, QueryFallback } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { ScrollContent } from '../ui/ScrollContent';
import { SkeletonList } from '../ui/SkeletonList';
import { AcceptWizard } from './AcceptWizard';

export function AcceptJobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJob(id);
  const job = useJobWithQueue(query.data, query.dataUpdatedAt);
  useMarkJobViewed(job);

  if (job && hasUsableData(query)) {
    return <AcceptWizard job={job} />;
  }
  return (
    <ScreenContainer header={<DetailHeader title="Accept job" />}>
      <QueryFallback
        query={query}
        skeleton={
          <ScrollContent>
            <SkeletonList />
          </ScrollContent>
        }
      />
    </ScreenContainer>
  );
}

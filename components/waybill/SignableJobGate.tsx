import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useJob } from '../../hooks/useJobs';
import { useJobWithQueue } from '../../hooks/useQueue';
import type { JobDetail } from '../../services/api/generated';
import { DetailHeader } from '../ui/DetailHeader';
import { hasUsableData, QueryView } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { UnavailableView } from '../ui/UnavailableView';

interface SignableJobGateProps {
  title: string;
  children: (job: JobDetail) => ReactElement;
}

/** Renders `children` with the route's job if it takes a waybill, and otherwise says why not. */
export function SignableJobGate({ title, children }: SignableJobGateProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJob(id);
  const job = useJobWithQueue(query.data, query.dataUpdatedAt);
  // Once open, the screen stays open: a change at the office must not discard a signature halfway.
  // If the server then refuses it, the queue keeps it with the reason.
  const [jobAtOpening, setJobAtOpening] = useState<JobDetail>();
  if (!jobAtOpening && hasUsableData(query) && job?.allowedActions.includes('sign')) {
    setJobAtOpening(job);
  }

  if (jobAtOpening) {
    return children(job ?? jobAtOpening);
  }
  return (
    <ScreenContainer header={<DetailHeader title={title} />}>
      <QueryView query={query}>
        {({ ticketNumber }) => (
          <UnavailableView
            title="No waybill needed right now"
            message={`#${ticketNumber} takes a waybill only while it is in progress or returned for correction.`}
          />
        )}
      </QueryView>
    </ScreenContainer>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useLatestJob } from '../../hooks/useLatestJob';
import type { WaybillJobFields } from '../../services/queue/listJobWaybills';
import { DetailHeader } from '../ui/DetailHeader';
import { QueryView } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { UnavailableView } from '../ui/UnavailableView';

interface SignableJobGateProps {
  title: string;
  children: (job: WaybillJobFields) => ReactElement;
}

/** Renders `children` with the route's job if it takes a waybill, and otherwise says why not. */
export function SignableJobGate({ title, children }: SignableJobGateProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, detail, summary } = useLatestJob(id);
  const job = detail ?? summary;
  // Once open, the screen stays open: a change at the office must not discard a signature halfway.
  // If the server then refuses it, the queue keeps it with the reason.
  const [jobAtOpening, setJobAtOpening] = useState<WaybillJobFields>();
  if (!jobAtOpening && job?.allowedActions.includes('sign')) {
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

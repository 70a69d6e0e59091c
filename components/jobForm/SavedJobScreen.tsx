import type { ReactElement } from 'react';

import { useCompany } from '../../hooks/useCompany';
import { useJob } from '../../hooks/useJobs';
import type { JobDetail } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { DetailHeader } from '../ui/DetailHeader';
import { FormSkeleton } from '../ui/FormSkeleton';
import { QueryView } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';

interface SavedJobScreenProps {
  title: string;
  jobId: string;
  children: (job: JobDetail, timeZone: string) => ReactElement;
}

/** Loads what a form needs in order to start from a saved job. */
export function SavedJobScreen({ title, jobId, children }: SavedJobScreenProps): ReactElement {
  const companyQuery = useCompany();
  const jobQuery = useJob(jobId);
  const subtitle =
    jobQuery.data && joinDetails(`#${jobQuery.data.ticketNumber}`, jobQuery.data.loadDesc);

  return (
    <ScreenContainer header={<DetailHeader title={title} subtitle={subtitle} />}>
      {companyQuery.data ? (
        <QueryView query={jobQuery} skeleton={<FormSkeleton />}>
          {(job) => children(job, companyQuery.data.timeZone)}
        </QueryView>
      ) : (
        <QueryView query={companyQuery} skeleton={<FormSkeleton />}>
          {() => null}
        </QueryView>
      )}
    </ScreenContainer>
  );
}

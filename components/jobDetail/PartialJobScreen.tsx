import type { ReactElement } from 'react';

import type { JobSummary } from '../../services/api/generated';
import type { JobWithQueue } from '../../services/queue/applyQueuedItems';
import { DriverJobActions } from '../driverJobs/DriverJobActions';
import { ActionBar } from '../ui/ActionBar';
import { ActionButton } from '../ui/ActionButton';
import { DetailHeader } from '../ui/DetailHeader';
import { Notice } from '../ui/Notice';
import { ScreenContainer } from '../ui/ScreenContainer';
import { ScrollContent } from '../ui/ScrollContent';
import { JobWaybillSection } from '../waybill/JobWaybillSection';
import { JobNotices } from './JobNotices';
import { JobSummaryPanel } from './JobSummaryPanel';

interface PartialJobScreenProps {
  job: JobWithQueue<JobSummary>;
  onRetry: () => unknown;
}

function describeMissingDetail({ allowedActions }: JobSummary): string {
  if (allowedActions.includes('accept')) {
    return 'The signal dropped before the load’s size and permits came through. Get back in signal to accept it.';
  }
  const nextStep = allowedActions.includes('sign')
    ? 'You can still photograph the waybill and get it signed.'
    : 'They will load when you have signal.';
  return `The signal dropped before its notes and permits came through. ${nextStep}`;
}

/**
 * A job that is in the driver's list but whose detail is not saved. It takes a waybill, but cannot
 * be accepted: the oversize check needs the load's dimensions, route states and permit limits.
 */
export function PartialJobScreen({ job, onRetry }: PartialJobScreenProps): ReactElement {
  return (
    <ScreenContainer
      header={<DetailHeader title={`#${job.ticketNumber}`} subtitle={job.customer} />}
    >
      <ScrollContent onRefresh={onRetry}>
        <JobNotices job={job} />
        <JobSummaryPanel job={job} />
        <Notice
          tone="warning"
          icon="cloud-offline"
          title="Only part of this job is saved"
          message={describeMissingDetail(job)}
        />
        <JobWaybillSection job={job} />
      </ScrollContent>
      {job.allowedActions.includes('accept') ? (
        <ActionBar>
          <ActionButton label="Retry" icon="refresh" shouldGrow onPress={onRetry} />
        </ActionBar>
      ) : (
        <DriverJobActions job={job} />
      )}
    </ScreenContainer>
  );
}

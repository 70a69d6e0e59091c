import { useState, type ReactElement } from 'react';

import { useDeclineJob } from '../../hooks/useDriverJobs';
import { useGoBack } from '../../hooks/useGoBack';
import type { JobWithQueue } from '../../services/queue/applyQueuedItems';
import type { JobCardFields } from '../../utils/jobLabels';
import { ActionBar } from '../ui/ActionBar';
import { ActionButton } from '../ui/ActionButton';
import { ReasonSheet } from '../ui/ReasonSheet';
import { useSheetMutation } from '../ui/useSheetMutation';
import { getNextDriverAction } from './driverActions';
import { NextActionButton } from './NextActionButton';

const DECLINE_REASONS = ['Out of hours', 'Truck is down', 'Can’t make the time', 'Off today'];

/** The footer of Job detail for the job's driver. */
export function DriverJobActions({
  job,
}: {
  job: JobWithQueue<JobCardFields>;
}): ReactElement | null {
  const goBack = useGoBack();
  const [isDeclining, setIsDeclining] = useState(false);
  const nextAction = getNextDriverAction(job);
  const { send: declineJob, sheetProps } = useSheetMutation({
    mutation: useDeclineJob(job.id),
    successMessage: `#${job.ticketNumber} declined`,
    onClose: () => setIsDeclining(false),
    onSuccess: goBack,
  });

  if (!nextAction) {
    return null;
  }
  return (
    <>
      <ActionBar>
        {job.allowedActions.includes('decline') && (
          <ActionButton variant="outline" label="Decline" onPress={() => setIsDeclining(true)} />
        )}
        <NextActionButton {...nextAction} />
      </ActionBar>
      <ReasonSheet
        isVisible={isDeclining}
        title={`Decline #${job.ticketNumber}?`}
        message="The job goes back to dispatch with your reason."
        suggestions={DECLINE_REASONS}
        confirmLabel="Decline job"
        isDestructive
        onConfirm={declineJob}
        {...sheetProps}
      />
    </>
  );
}

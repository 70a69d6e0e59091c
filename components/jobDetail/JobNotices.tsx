import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useQueuedAppearance } from '../../hooks/useQueuedAppearance';
import type { JobWithQueue } from '../../services/queue/applyQueuedItems';
import type { JobCardFields } from '../../utils/jobLabels';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

export function JobNotices({ job }: { job: JobWithQueue<JobCardFields> }): ReactElement {
  const router = useRouter();
  const queued = useQueuedAppearance();
  return (
    <>
      {job.queueState === 'queued' && (
        <Notice tone={queued.tone} icon={queued.icon} message={queued.label} />
      )}
      {(job.queueState === 'failed' || job.queueState === 'rejected') && (
        <Notice
          tone="danger"
          title="The office doesn’t have this yet"
          message="Your work is still on this phone."
        >
          <ActionButton
            variant="outline"
            isCompact
            label="Open upload queue"
            onPress={() => router.navigate('/queue')}
          />
        </Notice>
      )}
      {job.status === 'rejected' && (
        <Notice
          tone="danger"
          title={job.closedAt ? 'Ticket rejected and closed' : 'Waybill returned for correction'}
          message={job.rejectReason ?? undefined}
        />
      )}
    </>
  );
}

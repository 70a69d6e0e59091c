import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { JOB_STATUS_APPEARANCES } from '../../constants/jobs';
import type { StatusAppearance } from '../../constants/theme';
import { useQueuedAppearance } from '../../hooks/useQueuedAppearance';
import { joinDetails } from '../../utils/text';
import { IconSquare } from '../ui/IconSquare';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { hasUploadProblem, NOT_SENT_APPEARANCE, type DriverJob } from './driverJobRows';

function getSyncAppearance(job: DriverJob, queuedAppearance: StatusAppearance): StatusAppearance {
  if (job.queueState === null) {
    return JOB_STATUS_APPEARANCES.awaiting_approval;
  }
  return hasUploadProblem(job) ? NOT_SENT_APPEARANCE : queuedAppearance;
}

export function DeliveredJobCard({ job }: { job: DriverJob }): ReactElement {
  const router = useRouter();
  const { label, tone, icon } = getSyncAppearance(job, useQueuedAppearance());
  return (
    <Panel variant="list">
      <ListRow
        leading={<IconSquare icon={icon} tone={tone} />}
        title={joinDetails(`#${job.ticketNumber}`, job.loadDesc)}
        subtitle={label}
        trailing={null}
        onPress={() => router.navigate(hasUploadProblem(job) ? '/queue' : `/jobs/${job.id}`)}
      />
    </Panel>
  );
}

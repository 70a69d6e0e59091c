import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { JOB_STATUS_APPEARANCES } from '../../constants/jobs';
import type { StatusAppearance } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { joinDetails } from '../../utils/text';
import { IconSquare } from '../ui/IconSquare';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { hasUploadProblem, type DriverJob } from './driverJobRows';

function getSyncAppearance(job: DriverJob, isOnline: boolean): StatusAppearance {
  if (job.queueState === null) {
    return JOB_STATUS_APPEARANCES.awaiting_approval;
  }
  if (hasUploadProblem(job)) {
    return { label: 'Not sent. Tap to see why.', tone: 'danger', icon: 'alert-circle' };
  }
  return isOnline
    ? { label: 'Saved on this phone. Sending…', tone: 'info', icon: 'cloud-upload-outline' }
    : {
        label: 'Saved on this phone. Sends with signal.',
        tone: 'neutral',
        icon: 'cloud-upload-outline',
      };
}

export function DeliveredJobCard({ job }: { job: DriverJob }): ReactElement {
  const router = useRouter();
  const { label, tone, icon } = getSyncAppearance(job, useIsOnline());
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

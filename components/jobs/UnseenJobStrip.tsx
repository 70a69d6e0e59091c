import type { ReactElement } from 'react';

import { useIsOfficeUser } from '../../hooks/useSession';
import type { JobCardFields } from '../../utils/jobLabels';
import { CallButton } from '../ui/CallButton';
import { FlagStrip } from '../ui/FlagStrip';

/** A notification cannot wake a force-closed app, so dispatch is told until the driver opens the job. */
export function UnseenJobStrip({ job }: { job: JobCardFields }): ReactElement | null {
  const isOfficeUser = useIsOfficeUser();
  if (!isOfficeUser || job.status !== 'assigned' || job.firstViewedAt || !job.driverName) {
    return null;
  }
  return (
    <FlagStrip
      label="Not seen yet"
      tone="info"
      icon="eye-off"
      action={job.driverPhone ? <CallButton name={job.driverName} phone={job.driverPhone} /> : null}
    />
  );
}

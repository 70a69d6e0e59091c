import { useState, type ReactElement } from 'react';

import { useJobMutation } from '../../hooks/useJobs';
import { assignJob } from '../../services/api/generated';
import { useDriverOptions } from '../jobs/useDriverOptions';
import { ActionButton } from '../ui/ActionButton';
import { SelectSheet } from '../ui/SelectSheet';
import { useSheetMutation } from '../ui/useSheetMutation';
import type { JobSheetProps } from './jobSheetProps';

const BREAKDOWN_MESSAGE =
  'This load is rolling. Its units are released, and the driver you choose accepts it again.';

export function AssignDriverSheet({ job, isVisible, onClose }: JobSheetProps): ReactElement {
  const [driverId, setDriverId] = useState<string | null>(null);
  const driverOptions = useDriverOptions();
  const { send, sheetProps } = useSheetMutation({
    mutation: useJobMutation(() => assignJob(job.id, { driverId })),
    successMessage: `#${job.ticketNumber} assigned`,
    onClose,
  });
  const verb = job.driverId ? 'Reassign' : 'Assign';

  return (
    <SelectSheet
      {...sheetProps}
      {...driverOptions}
      isVisible={isVisible}
      title={`${verb} #${job.ticketNumber}`}
      message={job.status === 'in_progress' ? BREAKDOWN_MESSAGE : undefined}
      value={driverId}
      onSelect={setDriverId}
      footer={
        <ActionButton
          label={verb}
          isBusy={sheetProps.isBusy}
          isDisabled={driverId === null}
          shouldGrow
          onPress={send}
        />
      }
    />
  );
}

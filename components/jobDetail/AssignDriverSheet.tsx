import { useState, type ReactElement } from 'react';

import { assignJob } from '../../services/api/generated';
import { useDriverOptions } from '../jobs/useDriverOptions';
import { ActionButton } from '../ui/ActionButton';
import { SelectSheet } from '../ui/SelectSheet';
import type { JobSheetProps } from './jobSheetProps';
import { useJobSheetMutation } from './useJobSheetMutation';

const BREAKDOWN_MESSAGE =
  'This load is rolling. Its units are released, and the driver you choose accepts it again.';

export function AssignDriverSheet(props: JobSheetProps): ReactElement {
  const { job, isVisible } = props;
  const [driverId, setDriverId] = useState<string | null>(null);
  const driverOptions = useDriverOptions();
  const { send, sheetProps } = useJobSheetMutation(props, {
    sendRequest: (params) => assignJob(job.id, { driverId }, params),
    successMessage: `#${job.ticketNumber} assigned`,
  });
  const driverName = driverOptions.options.find(({ value }) => value === driverId)?.label;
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
          label={driverName ? `${verb} to ${driverName}` : verb}
          isBusy={sheetProps.isBusy}
          isDisabled={!driverName}
          shouldGrow
          onPress={send}
        />
      }
    />
  );
}

import { useState, type ReactElement } from 'react';

import { useJobMutation } from '../../hooks/useJobs';
import { rejectJob } from '../../services/api/generated';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { ReasonSheet } from '../ui/ReasonSheet';
import { useSheetMutation } from '../ui/useSheetMutation';
import type { JobSheetProps } from './jobSheetProps';

const COMMON_REASONS = [
  'Photo is unreadable',
  'A page is missing',
  'Wrong signer',
  'AFE / PO is missing',
];
const CLOSING_EFFECT = 'Ends the job unbilled and releases its units.';

interface RejectWaybillSheetProps extends JobSheetProps {
  /** Not read from `job`: a live update must not turn an open "Return" into "Reject and close". */
  canReturn: boolean;
}

export function RejectWaybillSheet({
  job,
  canReturn,
  isVisible,
  onClose,
}: RejectWaybillSheetProps): ReactElement {
  const [isCloseSelected, setIsCloseSelected] = useState(false);
  const shouldCloseJob = isCloseSelected || !canReturn;
  const { send, sheetProps } = useSheetMutation({
    mutation: useJobMutation((reason: string) => rejectJob(job.id, { reason, shouldCloseJob })),
    successMessage: `#${job.ticketNumber} ${shouldCloseJob ? 'closed' : 'sent back to the driver'}`,
    onClose,
  });

  return (
    <ReasonSheet
      {...sheetProps}
      isVisible={isVisible}
      title={`Reject #${job.ticketNumber}`}
      message={canReturn ? undefined : `${CLOSING_EFFECT} This can’t be undone.`}
      confirmLabel={shouldCloseJob ? 'Reject and close' : 'Return to driver'}
      isDestructive={shouldCloseJob}
      suggestions={shouldCloseJob ? undefined : COMMON_REASONS}
      onConfirm={send}
    >
      {canReturn && (
        <Panel variant="list">
          <ListRow
            title="Return for correction"
            subtitle="The driver sends a new waybill."
            isSelected={!shouldCloseJob}
            onPress={() => setIsCloseSelected(false)}
          />
          <ListRow
            title="Reject and close"
            subtitle={CLOSING_EFFECT}
            isSelected={shouldCloseJob}
            onPress={() => setIsCloseSelected(true)}
          />
        </Panel>
      )}
    </ReasonSheet>
  );
}

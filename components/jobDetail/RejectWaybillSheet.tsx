import { useState, type ReactElement } from 'react';

import { rejectJob } from '../../services/api/generated';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { ReasonSheet } from '../ui/ReasonSheet';
import type { JobSheetProps } from './jobSheetProps';
import { useJobSheetMutation } from './useJobSheetMutation';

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

export function RejectWaybillSheet(props: RejectWaybillSheetProps): ReactElement {
  const { job, canReturn, isVisible } = props;
  const [isCloseSelected, setIsCloseSelected] = useState(false);
  const shouldCloseJob = isCloseSelected || !canReturn;
  const { send, sheetProps } = useJobSheetMutation<string>(props, {
    sendRequest: (params, reason) => rejectJob(job.id, { reason, shouldCloseJob }, params),
    successMessage: `#${job.ticketNumber} ${shouldCloseJob ? 'rejected and closed' : 'returned for correction'}`,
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

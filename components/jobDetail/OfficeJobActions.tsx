import { useState, type ReactElement } from 'react';

import type { JobAction, JobDetail } from '../../services/api/generated';
import { ActionBar } from '../ui/ActionBar';
import { ActionButton } from '../ui/ActionButton';
import { ActionSheet } from '../ui/ActionSheet';
import { AssignDriverSheet } from './AssignDriverSheet';
import { CONFIRMED_ACTIONS, ConfirmJobActionSheet } from './ConfirmJobActionSheet';
import { RejectWaybillSheet } from './RejectWaybillSheet';
import { useOfficeActions } from './useOfficeActions';

const REJECT_ACTIONS = ['return_for_correction', 'reject_and_close'] as const;

interface OfficeJobActionsProps {
  job: JobDetail;
  isMenuOpen: boolean;
  onCloseMenu: () => void;
}

/** The pinned buttons for the job's status, the menu with every action, and the sheets they open. */
export function OfficeJobActions({
  job,
  isMenuOpen,
  onCloseMenu,
}: OfficeJobActionsProps): ReactElement {
  const [openAction, setOpenAction] = useState<JobAction | null>(null);
  const [openedVersion, setOpenedVersion] = useState(job.version);
  const { buttons, menuActions } = useOfficeActions(job, (action) => {
    setOpenAction(action);
    setOpenedVersion(job.version);
  });
  const sheetProps = { job, openedVersion, onClose: () => setOpenAction(null) };

  return (
    <>
      <ActionBar>
        {buttons.map((button) => (
          <ActionButton key={button.label} {...button} shouldGrow={button === buttons.at(-1)} />
        ))}
      </ActionBar>
      <ActionSheet
        isVisible={isMenuOpen}
        title={`Job #${job.ticketNumber}`}
        actions={menuActions}
        onClose={onCloseMenu}
      />
      {/* Mounted on demand, because it loads the drivers. */}
      {openAction === 'assign' && <AssignDriverSheet {...sheetProps} isVisible />}
      {CONFIRMED_ACTIONS.map((action) => (
        <ConfirmJobActionSheet
          key={action}
          {...sheetProps}
          action={action}
          isVisible={openAction === action}
        />
      ))}
      {REJECT_ACTIONS.map((action) => (
        <RejectWaybillSheet
          // A new waybill starts with an empty reason.
          key={`${action}-${job.waybills.length}`}
          {...sheetProps}
          canReturn={action === 'return_for_correction'}
          isVisible={openAction === action}
        />
      ))}
    </>
  );
}

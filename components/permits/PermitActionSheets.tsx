import type { ReactElement } from 'react';

import { useGoBack } from '../../hooks/useGoBack';
import { useDeletePermit, useUpdatePermit } from '../../hooks/usePermits';
import type { PermitAction, PermitResponse } from '../../services/api/generated';
import { MutationSheet } from '../ui/MutationSheet';
import { ReasonSheet } from '../ui/ReasonSheet';
import { useSheetMutation } from '../ui/useSheetMutation';

export type WorkflowAction = Exclude<PermitAction, 'edit_dimensions' | 'upload_pdf'>;

const BLOCK_REASONS = ['Route survey needed', 'Escort required', 'Denied by the state'];

interface PermitActionSheetsProps {
  permit: PermitResponse;
  /** The action whose sheet is open. */
  action: WorkflowAction | null;
  onClose: () => void;
}

export function PermitActionSheets({
  permit,
  action,
  onClose,
}: PermitActionSheetsProps): ReactElement {
  const permitUpdate = useUpdatePermit(permit.id);
  const deletion = useDeletePermit(permit.id);
  const goBack = useGoBack();
  const blocking = useSheetMutation({
    mutation: permitUpdate,
    successMessage: 'Permit blocked',
    onClose,
  });

  return (
    <>
      <ReasonSheet
        // A permit that is blocked again starts with an empty reason.
        key={String(permit.status === 'blocked')}
        {...blocking.sheetProps}
        isVisible={action === 'block'}
        title="Block this permit?"
        message="The job moves to Needs attention, and its driver is told why."
        suggestions={BLOCK_REASONS}
        confirmLabel="Block permit"
        isDestructive
        onConfirm={(blockedReason) => blocking.send({ status: 'blocked', blockedReason })}
      />
      <MutationSheet
        isVisible={action === 'advance'}
        title="Has the state issued it?"
        message="The driver is notified at once and will rely on it."
        confirmLabel="Yes, it’s issued"
        successMessage="Permit issued"
        mutation={permitUpdate}
        input={{ status: 'issued' }}
        onClose={onClose}
      />
      <MutationSheet
        isVisible={action === 'unblock'}
        title="Unblock this permit?"
        message={
          permit.blanket
            ? 'It starts again as a pending single-trip permit.'
            : 'It goes back to Pending.'
        }
        confirmLabel="Unblock permit"
        successMessage="Permit unblocked"
        mutation={permitUpdate}
        input={{ status: 'pending' }}
        onClose={onClose}
      />
      <MutationSheet
        isVisible={action === 'use_blanket'}
        title="Use the blanket permit?"
        message="The load is within its limits, so it’s issued at once. It replaces this permit’s own PDF and limits."
        confirmLabel="Use blanket"
        successMessage="Issued on the blanket permit"
        mutation={permitUpdate}
        input={{ blanket: true }}
        onClose={onClose}
      />
      <MutationSheet
        isVisible={action === 'order_single_trip'}
        title="Order a single-trip permit?"
        message="This job comes off the blanket permit. Its permit goes to Pending for you to file with the state."
        confirmLabel="Order permit"
        successMessage="Single-trip permit pending"
        mutation={permitUpdate}
        input={{ blanket: false }}
        onClose={onClose}
      />
      <MutationSheet
        isVisible={action === 'delete'}
        title="Delete this permit?"
        message="It’s removed from the job, along with its PDF."
        confirmLabel="Delete"
        successMessage="Permit deleted"
        isDestructive
        mutation={deletion}
        onSuccess={goBack}
        onClose={onClose}
      />
    </>
  );
}

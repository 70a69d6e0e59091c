import { useState, type ReactElement } from 'react';

import { useUpdatePermit } from '../../hooks/usePermits';
import type { PermitResponse } from '../../services/api/generated';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { describeCoverageGap } from '../../utils/permitCoverage';
import { ActionBar } from '../ui/ActionBar';
import { ActionButton } from '../ui/ActionButton';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { showSuccessToast } from '../ui/toast';
import { PermitActionSheets, type WorkflowAction } from './PermitActionSheets';

const WORKFLOW_ACTIONS: WorkflowAction[] = [
  'advance',
  'unblock',
  'use_blanket',
  'order_single_trip',
  'block',
  'delete',
];

function getMainAction(permit: PermitResponse): WorkflowAction {
  if (permit.status === 'blocked') {
    return 'unblock';
  }
  return permit.blanket && describeCoverageGap(permit) !== null ? 'order_single_trip' : 'advance';
}

export function PermitActions({ permit }: { permit: PermitResponse }): ReactElement | null {
  const advance = useUpdatePermit(permit.id);
  const [openSheet, setOpenSheet] = useState<'menu' | WorkflowAction | null>(null);
  const allowedActions = WORKFLOW_ACTIONS.filter((action) =>
    permit.allowedActions.includes(action),
  );
  if (allowedActions.length === 0) {
    return null;
  }
  const mainAction = getMainAction(permit);
  const hasMainAction = allowedActions.includes(mainAction);
  const otherActions = allowedActions.filter((action) => action !== mainAction);
  const appearances: Record<WorkflowAction, Omit<SheetAction, 'onPress'>> = {
    advance: { label: `Mark ${permit.nextStatus}`, icon: 'checkmark' },
    unblock: { label: 'Unblock', icon: 'lock-open' },
    use_blanket: { label: 'Use blanket permit', icon: 'albums' },
    order_single_trip: { label: 'Order single-trip permit', icon: 'document-text' },
    block: { label: 'Block', icon: 'ban', isDestructive: true },
    delete: { label: 'Delete permit', icon: 'trash', isDestructive: true },
  };

  // After a lost response the step is already done, and a retry would take the next one.
  const hasAdvanceFailed = advance.isError && advance.variables.status !== permit.status;

  function startAction(action: WorkflowAction): void {
    advance.reset();
    // Issuing tells the driver that the load is covered, so a double tap must not reach it.
    if (action === 'advance' && permit.nextStatus !== 'issued') {
      advance.mutate(
        { status: permit.nextStatus },
        { onSuccess: () => showSuccessToast(`Permit ${permit.nextStatus}`) },
      );
    } else {
      setOpenSheet(action);
    }
  }

  return (
    <>
      <ActionBar error={hasAdvanceFailed ? getErrorMessage(advance.error) : undefined}>
        {otherActions.length > 0 && (
          <ActionButton
            variant="outline"
            label={hasMainAction ? 'More' : 'More actions'}
            accessibilityLabel="More actions"
            shouldGrow={!hasMainAction}
            onPress={() => setOpenSheet('menu')}
          />
        )}
        {hasMainAction && (
          <ActionButton
            label={appearances[mainAction].label}
            isBusy={advance.isPending}
            shouldGrow
            onPress={() => startAction(mainAction)}
          />
        )}
      </ActionBar>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title="Permit actions"
        actions={otherActions.map((action) => ({
          ...appearances[action],
          onPress: () => startAction(action),
        }))}
        onClose={() => setOpenSheet(null)}
      />
      <PermitActionSheets
        permit={permit}
        action={openSheet === 'menu' ? null : openSheet}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

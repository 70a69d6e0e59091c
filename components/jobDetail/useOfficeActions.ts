import { useRouter } from 'expo-router';

import { useShareTicket } from '../../hooks/useExports';
import type { JobAction, JobDetail } from '../../services/api/generated';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import type { ActionButtonProps } from '../ui/ActionButton';
import type { SheetAction } from '../ui/ActionSheet';
import { showErrorToast } from '../ui/toast';

interface OfficeActions {
  /** The last one is the main action. */
  buttons: ActionButtonProps[];
  menuActions: SheetAction[];
}

/** Turns the server's `allowedActions` into the office's buttons and menu. */
export function useOfficeActions(
  job: JobDetail,
  openSheet: (action: JobAction) => void,
): OfficeActions {
  const router = useRouter();
  const sharing = useShareTicket();
  const isAllowed = (action: JobAction): boolean => job.allowedActions.includes(action);

  function shareTicket(): void {
    sharing.mutate(job, {
      onError: (error) => showErrorToast('Ticket not shared', getErrorMessage(error)),
    });
  }

  const actions = {
    edit: {
      label: 'Edit job',
      icon: 'create-outline',
      onPress: () => router.navigate(`/jobs/${job.id}/edit`),
    },
    assign: {
      label: job.driverId ? 'Reassign driver' : 'Assign driver',
      icon: job.driverId ? 'swap-horizontal' : 'person-add-outline',
      onPress: () => openSheet('assign'),
    },
    unassign: {
      label: 'Unassign driver',
      icon: 'person-remove-outline',
      onPress: () => openSheet('unassign'),
    },
    duplicate: {
      label: 'Duplicate',
      description: 'One more load, or a whole rig move',
      icon: 'copy-outline',
      onPress: () => router.navigate(`/jobs/new?duplicateOf=${job.id}`),
    },
    share: {
      label: 'Share ticket',
      description: 'As a PDF',
      icon: 'share-outline',
      onPress: shareTicket,
    },
    cancel: {
      label: 'Cancel job',
      icon: 'ban',
      isDestructive: true,
      onPress: () => openSheet('cancel'),
    },
  } satisfies Record<string, SheetAction>;

  function getButtons(): ActionButtonProps[] {
    if (isAllowed('approve')) {
      return [
        { label: 'Reject', variant: 'outline', onPress: () => openSheet('return_for_correction') },
        { label: 'Approve ticket', icon: 'checkmark', onPress: () => openSheet('approve') },
      ];
    }
    if (isAllowed('reject_and_close')) {
      return [
        {
          label: 'Reject and close',
          variant: 'outline',
          onPress: () => openSheet('reject_and_close'),
        },
      ];
    }
    if (isAllowed('assign')) {
      return [
        { label: 'Edit', variant: 'outline', onPress: actions.edit.onPress },
        { ...actions.assign, variant: job.driverId ? 'outline' : 'primary' },
      ];
    }
    if (job.status === 'approved') {
      return [{ ...actions.share, isBusy: sharing.isPending }];
    }
    return [{ ...actions.duplicate, variant: 'outline' }];
  }

  const menuActions = [
    isAllowed('edit') && actions.edit,
    isAllowed('assign') && actions.assign,
    isAllowed('unassign') && actions.unassign,
    actions.duplicate,
    job.status !== 'approved' && !sharing.isPending && actions.share,
    isAllowed('cancel') && actions.cancel,
  ].filter((action) => action !== false);

  return { buttons: getButtons(), menuActions };
}

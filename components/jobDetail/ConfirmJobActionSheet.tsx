import type { ReactElement } from 'react';

import { approveJob, assignJob, cancelJob, type JobDetail } from '../../services/api/generated';
import { formatMoney } from '../../utils/money';
import { ConfirmSheet, type ConfirmSheetProps } from '../ui/ConfirmSheet';
import type { JobSheetProps } from './jobSheetProps';
import { useJobSheetMutation } from './useJobSheetMutation';

export const CONFIRMED_ACTIONS = ['approve', 'unassign', 'cancel'] as const;

type ConfirmedAction = (typeof CONFIRMED_ACTIONS)[number];

interface Confirmation extends Omit<ConfirmSheetProps, 'isVisible' | 'onConfirm' | 'onClose'> {
  successMessage: string;
  sendRequest: (params: { version: number }) => Promise<JobDetail>;
}

function getConfirmation(action: ConfirmedAction, job: JobDetail): Confirmation {
  const ticket = `#${job.ticketNumber}`;
  switch (action) {
    case 'approve':
      return {
        title: job.rate ? `Approve ${ticket} for ${formatMoney(job.rate)}?` : `Approve ${ticket}?`,
        message:
          'The ticket is ready to bill and its units are released. It can’t be edited afterward.',
        confirmLabel: 'Approve',
        successMessage: `${ticket} approved`,
        sendRequest: (params) => approveJob(job.id, params),
      };
    case 'unassign':
      return {
        title: `Unassign ${ticket}?`,
        message: `The job goes back to Open and ${job.driverName ?? 'the driver'} is told.`,
        confirmLabel: 'Unassign',
        successMessage: `${ticket} is open again`,
        sendRequest: (params) => assignJob(job.id, { driverId: null }, params),
      };
    case 'cancel':
      return {
        title: `Cancel ${ticket}?`,
        message: job.driverName
          ? `${job.driverName} is told and any units are released. This can’t be undone.`
          : 'The job moves to the history. This can’t be undone.',
        confirmLabel: 'Cancel job',
        cancelLabel: 'Keep job',
        isDestructive: true,
        successMessage: `${ticket} cancelled`,
        sendRequest: (params) => cancelJob(job.id, params),
      };
  }
}

export function ConfirmJobActionSheet(
  props: JobSheetProps & { action: ConfirmedAction },
): ReactElement {
  const { action, job, isVisible } = props;
  const { sendRequest, successMessage, ...wording } = getConfirmation(action, job);
  const { send, sheetProps } = useJobSheetMutation(props, { sendRequest, successMessage });
  return <ConfirmSheet {...wording} {...sheetProps} isVisible={isVisible} onConfirm={send} />;
}

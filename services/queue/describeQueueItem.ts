import { HAZARD_KINDS } from '../../constants/hazardKinds';
import { getRejectionMessage } from '../api/getErrorMessage';
import type { PushMessage } from '../device/pushGateway';
import { getItemPhotos, type QueueItem } from './queueItem';

/** Returns the user's name for `item`, such as "Waybill for #1049". */
export function getQueueItemTitle(item: QueueItem): string {
  switch (item.kind) {
    case 'accept':
      return `Acceptance of #${item.job.ticketNumber}`;
    case 'waybill':
      return `Waybill for #${item.job.ticketNumber}`;
    case 'signature':
      return `Signature for #${item.job.ticketNumber}`;
    case 'hazard':
      return item.payload.isWithdrawn
        ? 'Undo of an alert'
        : `${HAZARD_KINDS[item.payload.kind].label} alert`;
    case 'safety':
      return 'Safety report';
  }
}

/** Returns the user's wording for why a failed or rejected `item` was not sent. */
export function getQueueItemProblem(item: QueueItem): string {
  const { lastError } = item;
  const photoNumber = getItemPhotos(item).findIndex(({ id }) => id === lastError?.photoId) + 1;
  switch (lastError?.kind) {
    case 'missing_file':
      return `Photo ${photoNumber} is no longer on this phone.`;
    case 'rejection':
      return photoNumber > 0
        ? `Photo ${photoNumber} was refused. ${getRejectionMessage(lastError)}`
        : getRejectionMessage(lastError);
    default:
      return `Winchline had trouble on ${item.attempts} tries. It is still saved on this phone.`;
  }
}

/** Returns the notification for a rejected `item`. */
export function buildRejectionMessage(item: QueueItem): PushMessage {
  return {
    id: item.clientId,
    title: `${getQueueItemTitle(item)} was not sent`,
    body: getQueueItemProblem(item),
    deepLink: '/queue',
  };
}

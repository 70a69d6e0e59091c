import type { ReactElement } from 'react';

import type { StatusAppearance } from '../../constants/theme';
import type { QueueItem, QueueItemState } from '../../services/queue/queueItem';
import { StatusTag } from '../ui/StatusTag';

const STATE_APPEARANCES: Record<QueueItemState, StatusAppearance> = {
  queued: { label: 'Queued', tone: 'neutral', icon: 'time' },
  uploading: { label: 'Sending', tone: 'info', icon: 'cloud-upload' },
  failed: { label: 'Failed', tone: 'warning', icon: 'warning' },
  rejected: { label: 'Not sent', tone: 'danger', icon: 'close-circle' },
  sent: { label: 'Sent', tone: 'success', icon: 'cloud-done' },
};

export function QueueStateBadge({ item }: { item: Pick<QueueItem, 'state'> }): ReactElement {
  return <StatusTag {...STATE_APPEARANCES[item.state]} />;
}

import type { JobGroup, JobStatus, RouteState } from '../services/api/generated';
import type { StatusAppearance } from './theme';

export const JOB_STATUS_APPEARANCES: Record<JobStatus | JobGroup | 'returned', StatusAppearance> = {
  needs_attention: { label: 'Needs attention', tone: 'warning', icon: 'warning' },
  open: { label: 'Open', tone: 'neutral', icon: 'ellipse-outline' },
  assigned: { label: 'Assigned', tone: 'neutral', icon: 'person' },
  in_progress: { label: 'In progress', tone: 'info', icon: 'navigate' },
  awaiting_approval: { label: 'Awaiting approval', tone: 'review', icon: 'receipt' },
  approved: { label: 'Approved', tone: 'success', icon: 'checkmark-circle' },
  returned: { label: 'Returned', tone: 'danger', icon: 'arrow-undo' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close-circle' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'ban' },
};

export const ROUTE_STATE_NAMES: Record<RouteState, string> = {
  TX: 'Texas',
  NM: 'New Mexico',
  other: 'Other state',
};

import type { IconName } from '../../constants/theme';
import type { JobWithQueue, SavedJob } from '../../services/queue/applyQueuedItems';

export interface DriverAction {
  label: string;
  icon: IconName;
  path: string;
}

/** The one thing that the job's driver does next, or null when there is none. */
export function getNextDriverAction(job: JobWithQueue<SavedJob>): DriverAction | null {
  if (job.allowedActions.includes('accept')) {
    return { label: 'Accept job', icon: 'checkmark', path: `/jobs/${job.id}/accept` };
  }
  if (!job.allowedActions.includes('sign')) {
    return null;
  }
  // A new waybill or signature would only wait behind the rejected item.
  if (job.queueState === 'rejected') {
    return { label: 'Open upload queue', icon: 'cloud-upload', path: '/queue' };
  }
  if (job.hasUnsignedWaybill) {
    return { label: 'Finish signature', icon: 'create', path: `/jobs/${job.id}/signature` };
  }
  const label = job.status === 'rejected' ? 'Redo waybill' : 'Capture waybill';
  return { label, icon: 'camera', path: `/jobs/${job.id}/waybill` };
}

import type { IconName } from '../constants/theme';
import type { JobSummary } from '../services/api/generated';

export interface DriverAction {
  label: string;
  icon: IconName;
  path: string;
}

export type ActionableJob = Pick<
  JobSummary,
  'id' | 'status' | 'allowedActions' | 'hasUnsignedWaybill'
>;

/** The one thing that the job's driver does next, or null when there is none. */
export function getNextDriverAction(job: ActionableJob): DriverAction | null {
  if (job.allowedActions.includes('accept')) {
    return { label: 'Accept job', icon: 'checkmark', path: `/jobs/${job.id}/accept` };
  }
  if (!job.allowedActions.includes('sign')) {
    return null;
  }
  if (job.hasUnsignedWaybill) {
    return { label: 'Finish signature', icon: 'create', path: `/jobs/${job.id}/signature` };
  }
  const label = job.status === 'rejected' ? 'Redo waybill' : 'Capture waybill';
  return { label, icon: 'camera', path: `/jobs/${job.id}/waybill` };
}

import type {
  JobDetail,
  JobStatus,
  TimelineAction,
  TimelineEntryResponse,
} from '../services/api/generated';
import { formatPermitName } from './jobLabels';
import { formatShortName } from './names';

const REMAINING_STEPS: Partial<Record<JobStatus, string[]>> = {
  open: ['Driver assignment', 'Acceptance', 'Signed waybill', 'Approval'],
  assigned: ['Acceptance', 'Signed waybill', 'Approval'],
  in_progress: ['Signed waybill', 'Approval'],
  rejected: ['Corrected waybill', 'Approval'],
  awaiting_approval: ['Approval'],
};

export function getRemainingSteps(job: Pick<JobDetail, 'status' | 'closedAt'>): string[] {
  return job.closedAt === null ? (REMAINING_STEPS[job.status] ?? []) : [];
}

export function describeTimelineEntry(entry: TimelineEntryResponse): string {
  const driver = entry.driverName ? formatShortName(entry.driverName) : 'a driver';
  const unit = entry.unitNumber ?? 'A unit';
  const permit = formatPermitName(entry.permitState ? [entry.permitState] : []);
  const descriptions: Record<TimelineAction, string> = {
    created: 'Created',
    edited: 'Details changed',
    assigned: `Assigned to ${driver}`,
    unassigned: `Unassigned from ${driver}`,
    declined: 'Declined',
    accepted: 'Accepted',
    oversize_acknowledged: 'Oversize warning acknowledged',
    asset_conflict: `${unit} was not available`,
    asset_released: `${unit} released`,
    signed: 'Waybill signed',
    approved: 'Ticket approved',
    returned: 'Returned for correction',
    rejected: 'Rejected and closed',
    cancelled: 'Job cancelled',
    permit_added: `Added ${permit}`,
    permit_status_changed: `Marked ${permit} ${entry.permitStatus}`,
    permit_edited: `Updated ${permit}`,
    permit_deleted: `Removed ${permit}`,
  };
  return descriptions[entry.action];
}

/** "Assigned to D. Salas, by O. Reyes". Skips the permit and unit entries that follow from a change. */
export function describeLatestChange({ timeline }: JobDetail): string | undefined {
  const entry = timeline.findLast(({ action }) => !/^(permit|asset|oversize)_/.test(action));
  return entry && `${describeTimelineEntry(entry)}, by ${formatShortName(entry.authorName)}`;
}

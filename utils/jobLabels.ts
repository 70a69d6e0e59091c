import { JOB_STATUS_APPEARANCES } from '../constants/jobs';
import type { StatusAppearance } from '../constants/theme';
import type { AttentionReason, JobDetail, JobSummary, RouteState } from '../services/api/generated';
import { formatCoordinates } from './coordinates';
import { formatList } from './text';

/** The fields that a list's summary and a job's detail have in common. */
export type JobCardFields = Omit<JobSummary, 'permits'>;

/** A rejected job that is not closed has been returned to its driver for correction. */
export function getJobStatusAppearance(
  job: Pick<JobSummary, 'status' | 'closedAt'>,
): StatusAppearance {
  const isReturned = job.status === 'rejected' && job.closedAt === null;
  return JOB_STATUS_APPEARANCES[isReturned ? 'returned' : job.status];
}

/** "T-410 + F-22", or an empty string before the job is accepted. */
export function formatJobUnits(
  job: Pick<JobSummary, 'truckUnitNumber' | 'trailerUnitNumber'>,
): string {
  return [job.truckUnitNumber, job.trailerUnitNumber].filter(Boolean).join(' + ');
}

export function formatPickupCoordinates({ pickupLat: lat, pickupLng: lng }: JobDetail): string {
  return lat === null || lng === null ? '' : formatCoordinates({ lat, lng });
}

/** "TX permit", "TX or NM permit", "TX and NM permits". */
export function formatPermitName(
  states: readonly RouteState[],
  { noun = 'permit', conjunction = 'and' } = {},
): string {
  const stateNames = states.map((state) => (state === 'other' ? 'other-state' : state));
  const suffix = states.length > 1 && conjunction === 'and' ? 's' : '';
  return `${formatList(stateNames, conjunction)} ${noun}${suffix}`.trim();
}

const ATTENTION_FORMATTERS: Record<AttentionReason, (states: RouteState[]) => string> = {
  unassigned_due_soon: () => 'Due within 24 hours with no driver',
  permit_blocked: (states) => `Blocked ${formatPermitName(states)}`,
  waybill_rejected: () => 'Waybill returned for correction',
  oversize_without_permit: (states) =>
    `Oversize with no ${formatPermitName(states, { conjunction: 'or' })}`,
  blanket_limit_exceeded: (states) =>
    `Not covered by the ${formatPermitName(states, { noun: 'blanket permit' })}`,
  driver_inactive: () => 'Driver is no longer active',
  asset_conflict: () => 'Rolling with a unit that was not available',
};

export function getAttentionFlags(
  job: Pick<JobSummary, 'attentionReasons' | 'attentionStates' | 'scheduledAt'>,
  nowMs = Date.now(),
): StatusAppearance[] {
  return job.attentionReasons.map((reason) => {
    const isOverdue = reason === 'unassigned_due_soon' && Date.parse(job.scheduledAt) < nowMs;
    const label = isOverdue
      ? 'Overdue with no driver'
      : ATTENTION_FORMATTERS[reason](job.attentionStates[reason] ?? []);
    return isOverdue || reason === 'permit_blocked'
      ? { label, tone: 'danger', icon: 'alert-circle' }
      : { label, tone: 'warning', icon: 'warning' };
  });
}

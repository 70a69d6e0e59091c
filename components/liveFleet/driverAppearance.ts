import { millisecondsInMinute } from 'date-fns/constants';

import { JOB_STATUS_APPEARANCES } from '../../constants/jobs';
import type { StatusAppearance } from '../../constants/theme';
import type { DriverResponse, PositionResponse } from '../../services/api/generated';
import { formatAge } from '../../utils/times';

const STALE_POSITION_AGE_MS = 10 * millisecondsInMinute;

export function isPositionStale({ recordedAt }: PositionResponse, nowMs: number): boolean {
  return nowMs - Date.parse(recordedAt) > STALE_POSITION_AGE_MS;
}

export function getDriverAppearance(
  { job, position, assignedJobCount }: DriverResponse,
  nowMs: number,
): StatusAppearance {
  if (job === null) {
    return assignedJobCount > 0
      ? JOB_STATUS_APPEARANCES.assigned
      : { label: 'Available', tone: 'success', icon: 'checkmark-circle' };
  }
  if (position === null) {
    return { label: 'No position', tone: 'neutral', icon: 'help-circle' };
  }
  const label = formatAge(position.recordedAt, nowMs);
  return isPositionStale(position, nowMs)
    ? { label, tone: 'warning', icon: 'time' }
    : { label, tone: 'info', icon: 'navigate' };
}

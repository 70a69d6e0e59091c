import { millisecondsInMinute } from 'date-fns/constants';

import type { StatusAppearance } from '../../constants/theme';
import type { DriverResponse, PositionResponse } from '../../services/api/generated';
import { formatAge } from '../../utils/times';

const STALE_POSITION_AGE_MS = 10 * millisecondsInMinute;

export function isPositionStale({ recordedAt }: PositionResponse, nowMs: number): boolean {
  return nowMs - Date.parse(recordedAt) > STALE_POSITION_AGE_MS;
}

export function getDriverAppearance(
  { job, position }: DriverResponse,
  nowMs: number,
): StatusAppearance {
  if (job === null) {
    return { label: 'Available', tone: 'success', icon: 'checkmark-circle' };
  }
  if (position === null) {
    return { label: 'No position', tone: 'neutral', icon: 'help-circle' };
  }
  const label = formatAge(position.recordedAt, nowMs);
  return isPositionStale(position, nowMs)
    ? { label, tone: 'warning', icon: 'time' }
    : { label, tone: 'info', icon: 'navigate' };
}

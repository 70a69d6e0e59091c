import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { formatDuration } from '../../utils/times';

/** Rounds to the nearest hour, so that a new 2-hour alert does not read "1 h left". */
export function formatTimeLeft(remainingMs: number): string {
  const unitMs = remainingMs < millisecondsInHour ? millisecondsInMinute : millisecondsInHour;
  return `${formatDuration(Math.max(1, Math.round(remainingMs / unitMs)) * unitMs)} left`;
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { REPORT_ERROR_MESSAGES } from '../constants/errorMessages/reports';
import { MAX_RANGE_DAY_COUNT } from '../services/api/generated/rules';
import { formatCalendarDate } from './times';

/** Calendar dates in `yyyy-MM-dd` form, both included. */
export interface DateRange {
  from: string;
  to: string;
}

function countDays({ from, to }: DateRange): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

export function getDateRangeError(range: DateRange): string | undefined {
  if (countDays(range) < 1) {
    return REPORT_ERROR_MESSAGES.date_range_reversed;
  }
  return countDays(range) > MAX_RANGE_DAY_COUNT
    ? REPORT_ERROR_MESSAGES.date_range_too_long
    : undefined;
}

/** "Dec 14 – Jan 12, 2027". The first date has its year only if the range could be misread without. */
export function formatDateRange(range: DateRange): string {
  const firstDatePattern = countDays(range) > 365 ? 'MMM d, yyyy' : 'MMM d';
  return `${formatCalendarDate(range.from, firstDatePattern)} – ${formatCalendarDate(range.to, 'MMM d, yyyy')}`;
}

import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './text';
import {
  convertToLocalDateTime,
  getTimeZoneAbbreviation,
  getUtcOffsetMinutes,
  type Instant,
} from './timeZones';

/** Both default to the phone's own. */
export interface DeviceClock {
  now?: Instant;
  deviceTimeZone?: string;
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MAX_WEEKDAY_DISTANCE_DAYS = 6;

/** Formats a "2027-01-12" date with a date-fns `pattern`: "Jan 12" by default. */
export function formatCalendarDate(date: string, pattern = 'MMM d'): string {
  return format(parseISO(date), pattern);
}

/** "16:00" becomes "4:00 PM". */
function formatClockTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats the date in `timeZone` with a date-fns `pattern`: "Jan 12, 2027" by default. */
export function formatDate(instant: Instant, timeZone: string, pattern = 'MMM d, yyyy'): string {
  return formatCalendarDate(convertToLocalDateTime(instant, timeZone).date, pattern);
}

/** "4:00 PM", or "4:00 PM CT" when the phone's clock shows another time than `timeZone`. */
export function formatTime(
  instant: Instant,
  timeZone: string,
  { deviceTimeZone }: DeviceClock = {},
): string {
  const clockTime = formatClockTime(convertToLocalDateTime(instant, timeZone).time);
  const deviceOffsetMinutes = deviceTimeZone
    ? getUtcOffsetMinutes(instant, deviceTimeZone)
    : -new Date(instant).getTimezoneOffset();
  return deviceOffsetMinutes === getUtcOffsetMinutes(instant, timeZone)
    ? clockTime
    : `${clockTime} ${getTimeZoneAbbreviation(timeZone, instant)}`;
}

/**
 * "Today", "Tomorrow", "Yesterday", "Thu", "Jan 20" or "Dec 14, 2026". A bare weekday always means
 * the coming one, so that an overdue job cannot be read as next week's.
 */
function formatDay(
  instant: Instant,
  timeZone: string,
  { now = Date.now() }: DeviceClock = {},
): string {
  const day = parseISO(convertToLocalDateTime(instant, timeZone).date);
  const today = parseISO(convertToLocalDateTime(now, timeZone).date);
  const distanceDays = differenceInCalendarDays(day, today);

  const relativeName = RELATIVE_DAY_NAMES[distanceDays];
  if (relativeName) {
    return relativeName;
  }
  if (distanceDays > 0 && distanceDays <= MAX_WEEKDAY_DISTANCE_DAYS) {
    return format(day, 'EEE');
  }
  return format(day, day.getFullYear() === today.getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}

/** "Today, 4:00 PM" or "Thu, 6:00 AM CT". */
export function formatDateTime(instant: Instant, timeZone: string, clock?: DeviceClock): string {
  return `${formatDay(instant, timeZone, clock)}, ${formatTime(instant, timeZone, clock)}`;
}

/** Rounds down to the largest unit: "45 min", "3 h", "2 days". */
export function formatDuration(durationMs: number): string {
  const minutes = Math.max(0, Math.floor(durationMs / millisecondsInMinute));
  if (minutes < minutesInHour) {
    return `${minutes} min`;
  }
  if (minutes < minutesInDay) {
    return `${Math.floor(minutes / minutesInHour)} h`;
  }
  return formatCount(Math.floor(minutes / minutesInDay), 'day');
}

/** "Just now" or "5 min ago". An `instant` ahead of a slow phone clock is also "Just now". */
export function formatAge(instant: Instant, now: Instant = Date.now()): string {
  const ageMs = new Date(now).getTime() - new Date(instant).getTime();
  return ageMs < millisecondsInMinute ? 'Just now' : `${formatDuration(ageMs)} ago`;
}

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { TIME_ZONES } from '../constants/timeZones';

/** An ISO 8601 timestamp with an offset, epoch milliseconds, or a Date. */
export type Instant = string | number | Date;

/** A calendar date ("2027-01-12") and a 24-hour time ("16:00"), with no zone. */
export interface LocalDateTime {
  date: string;
  time: string;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the minutes that `timeZone` is ahead of UTC at `instant`.
 *
 * Only the digits of `format` are read: Hermes differs from Node in `formatToParts` and in the
 * `longOffset` zone name, which @date-fns/tz needs polyfills for. An iPhone's 24-hour setting can
 * override the locale's clock, so both clocks are handled.
 */
export function getUtcOffsetMinutes(instant: Instant, timeZone: string): number {
  const minuteStartMs = new Date(instant).setUTCSeconds(0, 0);
  const text = getFormatter(timeZone).format(minuteStartMs);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(
    Number,
  );
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour;
  const localMs = Date.UTC(year, month - 1, day, hourOfDay, minute);
  return (localMs - minuteStartMs) / millisecondsInMinute;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns what a calendar and a clock in `timeZone` show at `instant`. */
export function convertToLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const offsetMs = getUtcOffsetMinutes(instant, timeZone) * millisecondsInMinute;
  const isoText = new Date(new Date(instant).getTime() + offsetMs).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * Returns the ISO timestamp at which clocks in `timeZone` show `date` and `time`. Around a daylight
 * saving change, a repeated time is its first occurrence and a skipped time moves forward.
 */
export function convertToInstant({ date, time }: LocalDateTime, timeZone: string): string {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const applyOffsetAt = (referenceMs: number): Date =>
    new Date(localMs - getUtcOffsetMinutes(referenceMs, timeZone) * millisecondsInMinute);

  const beforeChange = applyOffsetAt(localMs - millisecondsInDay);
  const afterChange = applyOffsetAt(localMs + millisecondsInDay);
  const matchingInstant = [beforeChange, afterChange].find(
    (candidate) => convertToLocalDateTime(candidate, timeZone).time === time,
  );
  return (matchingInstant ?? beforeChange).toISOString();
}

/** "CT" for a listed zone, otherwise its offset at `instant`: "UTC+5:30". */
export function getTimeZoneAbbreviation(timeZone: string, instant: Instant = Date.now()): string {
  const option = TIME_ZONES.find(({ id }) => id === timeZone);
  if (option) {
    return option.abbreviation;
  }
  const offsetMinutes = getUtcOffsetMinutes(instant, timeZone);
  if (offsetMinutes === 0) {
    return 'UTC';
  }
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes > 0 ? '+' : '−'}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** "Central Time" for a listed zone, otherwise its city: "Ciudad Juarez". */
export function getTimeZoneName(timeZone: string): string {
  const option = TIME_ZONES.find(({ id }) => id === timeZone);
  return option?.name ?? timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

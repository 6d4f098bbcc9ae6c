import { utc } from '@date-fns/utc';
import { format, formatDistanceStrict } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

const DATE_PATTERN = 'MMM d, yyyy';

/** Returns midnight UTC of the day that `localDate` has in the device's time zone. */
export function getCalendarDate(localDate: Date): number {
  return Date.UTC(localDate.getFullYear(), localDate.getMonth(), localDate.getDate());
}

/** The inverse of `getCalendarDate`, for date pickers. */
export function getLocalDate(calendarDate: number): Date {
  const date = new Date(calendarDate);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

export function formatCalendarDate(calendarDate: number, pattern: string = DATE_PATTERN): string {
  return format(calendarDate, pattern, { in: utc });
}

export function formatIsoDate(calendarDate: number): string {
  return formatCalendarDate(calendarDate, 'yyyy-MM-dd');
}

/** Formats an instant in the device's time zone. */
export function formatTimestamp(timestampMs: number, pattern: string = DATE_PATTERN): string {
  return format(timestampMs, pattern);
}

export function formatElapsedTime(timestampMs: number, nowMs: number): string {
  if (nowMs - timestampMs < millisecondsInMinute) return 'just now';
  return formatDistanceStrict(timestampMs, nowMs, { addSuffix: true, roundingMethod: 'floor' });
}

/** Formats how long before `now` an instrument was calibrated: `today`, `2 months ago`. */
export function formatCalibrationAge(calibratedOn: number, now: Date): string {
  const today = getCalendarDate(now);
  return calibratedOn >= today
    ? 'today'
    : formatDistanceStrict(calibratedOn, today, {
        addSuffix: true,
        roundingMethod: 'floor',
        in: utc,
      });
}

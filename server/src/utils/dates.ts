import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** The `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  // The Swedish short date format is ISO 8601.
  const dateFormat = dateFormats.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  dateFormats.set(timeZone, dateFormat);
  return dateFormat.format(instant);
}

/** The instant at which clocks in `timeZone` show `time` (HH:mm) on `date`. */
export function getLocalInstant(date: string, time: string, timeZone: string): Date {
  return dayjs.tz(`${date} ${time}`, timeZone).toDate();
}

/** Month and year arithmetic clamps to the last day of the resulting month. */
export function addToCalendarDate(date: string, amount: number, unit: 'day' | 'month' | 'year'): string {
  return dayjs.utc(date).add(amount, unit).format('YYYY-MM-DD');
}

/** A time that a client reports, or `now` if it is absent or later. A clock set ahead then cannot outrank later writes. */
export function capInstant(reportedAt: string | undefined, now: Date): Date {
  return reportedAt !== undefined && new Date(reportedAt) < now ? new Date(reportedAt) : now;
}

export function addToInstant(instant: Date, amount: number, unit: 'minute' | 'hour' | 'day'): Date {
  return dayjs.utc(instant).add(amount, unit).toDate();
}

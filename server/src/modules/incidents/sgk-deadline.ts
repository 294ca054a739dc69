import Holidays from 'date-holidays';
import { REGULATIONS } from '../../regulations.js';
import { addToCalendarDate } from '../../utils/dates.js';

const SUNDAY = 0;
// Law 2429. date-holidays runs both into the next business day, so only their first day is taken from it.
const HOLIDAY_DAY_COUNTS: Record<string, number> = { 'Ramazan Bayramı': 3, 'Kurban Bayramı': 4 };

const holidayCalendar = new Holidays('TR', { languages: ['tr'], types: ['public'] });
// date-holidays takes about 6 ms for a year, and the caller holds the organization's lock.
const holidayDatesByYear: Record<number, string[]> = {};

function listHolidayDates(year: number): string[] {
  holidayDatesByYear[year] ??= holidayCalendar
    .getHolidays(year)
    .flatMap(({ date, name }) =>
      Array.from({ length: HOLIDAY_DAY_COUNTS[name] ?? 1 }, (_item, dayIndex) =>
        addToCalendarDate(date.slice(0, 10), dayIndex, 'day'),
      ),
    );
  return holidayDatesByYear[year];
}

/**
 * The last day for notifying SGK of an accident on `accidentDate` (Law 5510, article 13).
 * Saturdays and half-day holiday eves count as business days, which gives the earlier of the two readings.
 */
export function calculateSgkDueDate(accidentDate: string): string {
  const year = Number(accidentDate.slice(0, 4));
  // Both a religious holiday and the notice period can span the turn of the year.
  const holidayDates = new Set([year - 1, year, year + 1].flatMap(listHolidayDates));
  let date = accidentDate;
  let businessDayCount = 0;
  while (businessDayCount < REGULATIONS.accidentNoticeBusinessDays) {
    date = addToCalendarDate(date, 1, 'day');
    if (new Date(date).getUTCDay() !== SUNDAY && !holidayDates.has(date)) businessDayCount += 1;
  }
  return date;
}

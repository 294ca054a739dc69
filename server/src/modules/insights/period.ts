import { addToCalendarDate } from '../../utils/dates.js';

const MONTH_COUNT = 12;

export interface Period {
  firstDate: string;
  lastDate: string;
  /** The first day of each month. */
  months: string[];
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** The calendar year `year`, or without it the 12 months that end with the month of `today`. */
export function calculatePeriod(today: string, year: number | undefined): Period {
  const firstDate = year ? `${year}-01-01` : addToCalendarDate(getMonthStart(today), 1 - MONTH_COUNT, 'month');
  return {
    firstDate,
    lastDate: addToCalendarDate(addToCalendarDate(firstDate, MONTH_COUNT, 'month'), -1, 'day'),
    months: Array.from({ length: MONTH_COUNT }, (_item, index) => addToCalendarDate(firstDate, index, 'month')),
  };
}

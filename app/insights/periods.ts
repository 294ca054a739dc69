import { addToDate, getToday } from '@/utils/dates';

const YEAR_COUNT = 3;

/** This year and those before it, newest first. */
export function listRecentYears(): string[] {
  return Array.from({ length: YEAR_COUNT }, (_item, index) => String(new Date().getFullYear() - index));
}

/** The first day of the month `monthOffset` months from this one. */
export function getMonthStart(monthOffset: number): string {
  return addToDate(`${getToday().slice(0, 7)}-01`, monthOffset, 'month');
}

/** The months of `listRecentYears` that have begun, newest first. */
export function listRecentMonths(): string[] {
  const monthCount = (YEAR_COUNT - 1) * 12 + new Date().getMonth() + 1;
  return Array.from({ length: monthCount }, (_item, index) => getMonthStart(-index));
}

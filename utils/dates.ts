import dayjs from 'dayjs';

/** The `YYYY-MM-DD` date of an instant in the phone's time zone. */
export function toCalendarDate(instant: Date | string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** Month and year arithmetic clamps to the last day of the resulting month. */
export function addToDate(date: string, amount: number, unit: 'day' | 'month' | 'year'): string {
  return dayjs(date).add(amount, unit).format('YYYY-MM-DD');
}

/** Rounded to the nearest whole month. */
export function countMonthsBetween(startDate: string, endDate: string): number {
  return Math.round(dayjs(endDate).diff(startDate, 'month', true));
}

/** A `dueDate` a whole number of months after `oldStartDate` keeps that interval. Any other is returned unchanged. */
export function moveDueDate(dueDate: string, oldStartDate: string, newStartDate: string): string {
  const monthCount = countMonthsBetween(oldStartDate, dueDate);
  const isInterval = addToDate(oldStartDate, monthCount, 'month') === dueDate;
  return isInterval ? addToDate(newStartDate, monthCount, 'month') : dueDate;
}

/** Calendar days from today to a date or instant; negative in the past. */
export function countDaysUntil(dateOrInstant: string): number {
  return dayjs(dateOrInstant).startOf('day').diff(dayjs().startOf('day'), 'day');
}

/** The instant at which the day, month or year of `date` starts in the phone's time zone. */
export function getStartInstant(date: string, unit: 'day' | 'month' | 'year'): string {
  return dayjs(date).startOf(unit).toISOString();
}

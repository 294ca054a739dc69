import { translateKey } from '@/locales/i18n';
import { addToDate, countMonthsBetween, getToday } from '@/utils/dates';
import { formatDate } from '@/utils/format';

const DEFAULT_INTERVAL_MONTHS = 12;

/** The field message for a due date before `startDate`. */
export function findDateOrderError(startDate: string, dueDate: string | null): string | undefined {
  if (!dueDate || dueDate >= startDate) return undefined;
  return translateKey('measurements.dueBeforeStart', { date: formatDate(startDate) });
}

/** The due date of a record made today. It repeats the previous record's interval, in whole months. */
export function calculateNextDueDate(
  previousDate: string | undefined,
  previousDueDate: string | null | undefined,
): string {
  const monthCount =
    previousDate && previousDueDate
      ? Math.max(1, countMonthsBetween(previousDate, previousDueDate))
      : DEFAULT_INTERVAL_MONTHS;
  return addToDate(getToday(), monthCount, 'month');
}

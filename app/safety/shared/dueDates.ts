import dayjs from 'dayjs';
import { translateKey } from '@/locales/i18n';
import { formatDate } from '@/utils/format';

const DEFAULT_INTERVAL_MONTHS = 12;

/** The field message for a due date before `startDate`. */
export function findDateOrderError(startDate: string, dueDate: string | null): string | undefined {
  if (!dueDate || dueDate >= startDate) return undefined;
  return translateKey('measurements.dueBeforeStart', { date: formatDate(startDate) });
}

/** The whole months between a previous record's date and its due date, which the next record repeats. */
export function calculateIntervalMonths(startDate: string | undefined, dueDate: string | null | undefined): number {
  if (!startDate || !dueDate) return DEFAULT_INTERVAL_MONTHS;
  return Math.max(1, Math.round(dayjs(dueDate).diff(startDate, 'month', true)));
}

import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/tr';
import { getLanguage, translateKey } from '@/locales/i18n';
import { countDaysUntil } from './dates';
import { NO_BREAK_SPACE } from './text';

const DAY_MONTH_YEAR_TOKENS = /D MMMM?( YYYY)?/;

function toLocalizedDay(dateOrInstant: string): Dayjs {
  return dayjs(dateOrInstant).locale(getLanguage());
}

/**
 * 9 Jan 2027, or by the dayjs `pattern`. No-break spaces join a day to its month and year. A weekday or time can still
 * wrap, which large text needs.
 */
export function formatDate(dateOrInstant: string, pattern = 'D MMM YYYY'): string {
  const noBreakPattern = pattern.replace(DAY_MONTH_YEAR_TOKENS, (tokens) => tokens.replaceAll(' ', NO_BREAK_SPACE));
  return toLocalizedDay(dateOrInstant).format(noBreakPattern);
}

/** Today, Yesterday, Tomorrow, 9 Jan, or 9 Jan 2026 in another year. */
export function formatDay(dateOrInstant: string): string {
  const dayCount = countDaysUntil(dateOrInstant);
  if (dayCount === 0) return translateKey('common.today');
  if (dayCount === -1) return translateKey('common.yesterday');
  if (dayCount === 1) return translateKey('common.tomorrow');
  return formatDate(dateOrInstant, dayjs().isSame(dateOrInstant, 'year') ? 'D MMM' : undefined);
}

export function formatTime(instant: string): string {
  return formatDate(instant, 'HH:mm');
}

/** Today, 09:35 */
export function formatDayAndTime(instant: string): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** 09:35 today, and with the day otherwise. */
export function formatRecentTime(instant: string): string {
  return countDaysUntil(instant) === 0 ? formatTime(instant) : formatDayAndTime(instant);
}

export function formatNumber(value: number, maximumFractionDigits = 6): string {
  return value.toLocaleString(getLanguage(), { maximumFractionDigits });
}

/** With decimal points in both languages, which is what map apps accept. */
export function formatCoordinates({ lat, lng }: { lat: number | null; lng: number | null }): string | null {
  return lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

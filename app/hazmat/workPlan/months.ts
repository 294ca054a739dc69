import { formatDate } from '@/utils/format';

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** The name of `month`, from 1 to 12. */
export function formatMonthName(month: number, pattern: 'MMM' | 'MMMM' = 'MMMM'): string {
  return formatDate(`2000-${String(month).padStart(2, '0')}-01`, pattern);
}

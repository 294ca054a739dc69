import { REGULATIONS } from '../../../regulations.js';
import { addToCalendarDate } from '../../../utils/dates.js';

/** By the length of service on the day that notice is given. Null without a hire date, or before it. */
export function calculateNoticeWeeks(hireDate: string | null, noticeDate: string): number | null {
  if (!hireDate) return null;
  const period = REGULATIONS.employment.noticePeriods.findLast(
    ({ minServiceMonths }) => addToCalendarDate(hireDate, minServiceMonths, 'month') <= noticeDate,
  );
  return period?.weeks ?? null;
}

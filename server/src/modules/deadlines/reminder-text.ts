import type { Language } from '../../api.js';
import type { DueReminder } from './queries.js';

const LOCALES = { en: 'en-GB', tr: 'tr-TR' };

/** For example "Task: Inspect the eyewash stations" and "15 March, 14:00 (in 7 days)". */
export function formatReminder(
  { title, dueDate, dueAt, remainingDayCount }: DueReminder,
  label: string,
  { language, timeZone }: { language: Language; timeZone: string },
): { title: string; body: string } {
  const locale = LOCALES[language];
  const day = new Date(dueDate).toLocaleDateString(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' });
  const time = dueAt && new Date(dueAt).toLocaleTimeString(locale, { timeStyle: 'short', timeZone });
  const distance = new Intl.RelativeTimeFormat(locale, { numeric: remainingDayCount > 1 ? 'always' : 'auto' });
  return {
    title: [label, title].filter(Boolean).join(': '),
    body: `${[day, time].filter(Boolean).join(', ')} (${distance.format(remainingDayCount, 'day')})`,
  };
}

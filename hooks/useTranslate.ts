import { useTranslation } from 'react-i18next';
import { i18n, translate } from '@/locales/i18n';
import { useToday } from './useToday';

/** Re-renders the component when the language changes, or the date behind texts such as "Today" and "Overdue". */
export function useTranslate(): typeof translate {
  useTranslation(undefined, { i18n });
  useToday();
  return translate;
}

import { useTranslation } from 'react-i18next';
import { i18n, translateKey } from '@/locales/i18n';
import { useToday } from './useToday';

/** Re-renders the component when the language changes, or the date behind texts such as "Today" and "Overdue". */
export function useTranslate(): typeof translateKey {
  useTranslation(undefined, { i18n });
  useToday();
  return translateKey;
}

import { useTranslation } from 'react-i18next';
import { i18n, translate } from '@/locales/i18n';

/** Re-renders the component when the language changes. */
export function useTranslate(): typeof translate {
  useTranslation(undefined, { i18n });
  return translate;
}

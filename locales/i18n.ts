import 'intl-pluralrules';
import { createInstance, type ParseKeys } from 'i18next';
import type { Language } from '@/types/api';
import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;
export type TranslationValues = Record<string, string | number>;

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, tr: { translation: tr } },
  initAsync: false,
  // Screens render text, and reports escape it themselves.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'tr' ? 'tr' : 'en';
}

/** In a component use `useTranslate`, which also re-renders when the language changes. */
export function translateKey(key: TranslationKey, values: TranslationValues = {}): string {
  const untypedKey: string = key;
  const count = typeof values.count === 'number' ? values.count : undefined;
  return i18n.t(untypedKey, { defaultValue: untypedKey, count, replace: values });
}

/** Looks `path` up in every feature's file, for keys that come from the API, such as `errors.unit_cycle`. */
export function findFeatureText(path: string): string | undefined {
  const keys = Object.keys(en).map((feature) => `${feature}.${path}`);
  return i18n.t(keys, { defaultValue: '' }) || undefined;
}

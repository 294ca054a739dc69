import { getLocales } from 'expo-localization';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18n } from '@/locales/i18n';
import type { KeyValueStore, Theme } from '@/services/device/types';
import type { Language } from '@/types/api';

/** The settings of this phone, whoever is signed in. */
export interface Preferences {
  language: Language;
  theme: Theme;
}

export function getDeviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'tr' ? 'tr' : 'en';
}

export function createPreferenceStore(settingsStore: KeyValueStore): StoreApi<Preferences> {
  const defaults: Preferences = { language: getDeviceLanguage(), theme: 'system' };
  const store = createStore(
    persist(() => defaults, { name: 'preferences', storage: createJSONStorage(() => settingsStore) }),
  );
  void i18n.changeLanguage(defaults.language);
  store.subscribe(({ language }) => void i18n.changeLanguage(language));
  return store;
}

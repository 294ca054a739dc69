import type { TranslationKey } from '@/locales/i18n';
import type { FeatureManifest } from '@/types/features';

declare module '@/types/navigation' {
  interface RouteParameters {
    /** `tab` is the `titleKey` of the tab to open. */
    PersonFile: { id: string; tab?: TranslationKey };
  }
}

export const personnelFeature: FeatureManifest = {
  recordLinks: [
    { type: 'person', icon: 'person-outline', open: (navigation, id) => navigation.navigate('PersonFile', { id }) },
  ],
};

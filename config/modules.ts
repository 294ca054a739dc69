import type { TranslationKey } from '@/locales/i18n';
import type { GlyphName } from '@/types/icons';

export type MenuName = 'safety' | 'hazmat' | 'personnel' | 'hr' | 'health' | 'organization';

/** A tile of the Modules tab. It is shown when the member may use at least one tile of its menu. */
export interface ModuleManifest {
  name: MenuName;
  icon: GlyphName;
  titleKey: TranslationKey;
  descriptionKey: TranslationKey;
}

function createManifest(name: MenuName, icon: GlyphName): ModuleManifest {
  return { name, icon, titleKey: `shell.modules.${name}.title`, descriptionKey: `shell.modules.${name}.description` };
}

export const MODULE_MANIFESTS: Record<MenuName, ModuleManifest> = {
  safety: createManifest('safety', 'shield-checkmark-outline'),
  hazmat: createManifest('hazmat', 'flask-outline'),
  personnel: createManifest('personnel', 'people-outline'),
  hr: createManifest('hr', 'briefcase-outline'),
  health: createManifest('health', 'medkit-outline'),
  organization: createManifest('organization', 'business-outline'),
};

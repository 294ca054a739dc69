import { Stack } from '@/components/screen/stack';
import type { MenuName } from '@/config/modules';
import type { FeatureManifest } from '@/types/features';
import { FieldEntryScreen } from './FieldEntryScreen';
import { ModuleListScreen } from './ModuleListScreen';
import { ModuleMenuScreen } from './ModuleMenuScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    Modules: undefined;
    ModuleMenu: { menu: MenuName };
    FieldEntry: undefined;
  }
}

export const menusFeature: FeatureManifest = {
  listScreens: (
    <>
      <Stack.Screen name="Modules" component={ModuleListScreen} />
      <Stack.Screen name="ModuleMenu" component={ModuleMenuScreen} />
      <Stack.Screen name="FieldEntry" component={FieldEntryScreen} />
    </>
  ),
  tabs: [
    { order: 20, routeName: 'Modules', titleKey: 'shell.modulesTitle', icon: 'grid-outline', activeIcon: 'grid' },
    {
      order: 30,
      routeName: 'FieldEntry',
      titleKey: 'shell.fieldEntry.title',
      icon: 'add-circle-outline',
      activeIcon: 'add-circle',
    },
  ],
};

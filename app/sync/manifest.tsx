import { Stack } from '@/components/screen/stack';
import type { FeatureManifest } from '@/types/features';
import { QueueEntryScreen } from './QueueEntryScreen';
import { SyncScreen } from './SyncScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    Sync: undefined;
    QueueEntry: { position: number };
  }
}

export const syncFeature: FeatureManifest = {
  detailScreens: (
    <>
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="QueueEntry" component={QueueEntryScreen} />
    </>
  ),
  drawerLinks: [
    { order: 20, icon: 'sync-outline', titleKey: 'sync.title', open: (navigation) => navigation.navigate('Sync') },
  ],
};

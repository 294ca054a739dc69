import { Stack } from '@/components/screen/stack';
import type { ActionSource } from '@/models/actions';
import type { Schemas } from '@/types/api';
import type { FeatureManifest } from '@/types/features';
import { ActionFormScreen } from './ActionFormScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    ActionForm: { id?: string; module?: Schemas['ActionModule']; source?: ActionSource; description?: string };
  }
}

export const actionsFeature: FeatureManifest = {
  formScreens: <Stack.Screen name="ActionForm" component={ActionFormScreen} />,
};

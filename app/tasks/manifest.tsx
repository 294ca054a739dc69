import { Stack } from '@/components/screen/stack';
import type { RecordTypeName } from '@/types/api';
import type { FeatureManifest } from '@/types/features';
import { TaskFormScreen } from './TaskFormScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    /** Without `id`, the other parameters prefill a new task. */
    TaskForm: {
      id?: string;
      title?: string;
      dueDate?: string;
      unitId?: string | null;
      link?: { type: RecordTypeName; id: string };
    };
  }
}

export const tasksFeature: FeatureManifest = {
  formScreens: <Stack.Screen name="TaskForm" component={TaskFormScreen} />,
};

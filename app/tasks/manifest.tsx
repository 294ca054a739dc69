import { Stack } from '@/components/screen/stack';
import type { RecordTypeName } from '@/types/api';
import type { FeatureManifest } from '@/types/features';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskFormScreen } from './TaskFormScreen';
import { OpenTasksScreen, TasksScreen } from './TasksScreen';
import { UpcomingTasksCard } from './UpcomingTasksCard';

declare module '@/types/navigation' {
  interface RouteParameters {
    Tasks: undefined;
    OpenTasks: undefined;
    TaskDetail: { id: string };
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
  listScreens: (
    <>
      <Stack.Screen name="Tasks" component={TasksScreen} />
      <Stack.Screen name="OpenTasks" component={OpenTasksScreen} />
    </>
  ),
  detailScreens: <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />,
  formScreens: <Stack.Screen name="TaskForm" component={TaskFormScreen} />,
  tabs: [{ order: 40, routeName: 'Tasks', titleKey: 'tasks.title', icon: 'calendar-outline', activeIcon: 'calendar' }],
  dashboardCards: [{ order: 50, Component: UpcomingTasksCard }],
  recordLinks: [
    {
      type: 'task',
      icon: 'checkbox-outline',
      open: (navigation, id) => navigation.navigate('TaskDetail', { id }),
      edit: (navigation, id) => navigation.navigate('TaskForm', { id }),
    },
  ],
};

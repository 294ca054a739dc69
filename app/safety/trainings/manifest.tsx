import { Stack } from '@/components/screen/stack';
import type { TrainingView } from '@/models/trainings';
import type { FeatureManifest } from '@/types/features';
import { AttendanceDetailScreen } from './attendance/AttendanceDetailScreen';
import { AttendanceScreen } from './attendance/AttendanceScreen';
import { TrainingMatrixScreen } from './matrix/TrainingMatrixScreen';
import { PersonTrainings } from './PersonTrainings';
import { TopicFormScreen } from './topics/TopicFormScreen';
import { TopicListScreen } from './topics/TopicListScreen';
import { TrainingDetailScreen } from './TrainingDetailScreen';
import { TrainingFormScreen } from './TrainingFormScreen';
import { TrainingListScreen } from './TrainingListScreen';
import { TrainingsTile } from './TrainingsTile';

declare module '@/types/navigation' {
  interface RouteParameters {
    TrainingList: { view: TrainingView };
    TrainingDetail: { id: string };
    /** With `isPast`, the chosen people are marked present. */
    TrainingForm: {
      id?: string;
      isPast?: boolean;
      topicId?: string;
      addedTopicId?: string;
      unitId?: string | null;
      personIds?: string[];
    };
    TrainingAttendance: { id: string };
    TrainingMatrix: undefined;
    TrainingTopicList: undefined;
    /** With `isForTraining`, saving returns the topic to the open TrainingForm as `addedTopicId`. */
    TrainingTopicForm: { id?: string; isForTraining?: boolean };
    AttendanceDetail: { id: string };
  }
}

export const trainingsFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="TrainingList" component={TrainingListScreen} />,
  detailScreens: (
    <>
      <Stack.Screen name="TrainingDetail" component={TrainingDetailScreen} />
      <Stack.Screen name="TrainingAttendance" component={AttendanceScreen} />
      <Stack.Screen name="TrainingMatrix" component={TrainingMatrixScreen} />
      <Stack.Screen name="TrainingTopicList" component={TopicListScreen} />
      <Stack.Screen name="AttendanceDetail" component={AttendanceDetailScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="TrainingForm" component={TrainingFormScreen} />
      <Stack.Screen name="TrainingTopicForm" component={TopicFormScreen} />
    </>
  ),
  tiles: [{ menu: 'safety', order: 30, permissions: ['training:read'], Component: TrainingsTile }],
  personTabs: [{ order: 60, permissions: ['training:read'], titleKey: 'trainings.title', Component: PersonTrainings }],
  complianceLinks: [
    {
      name: 'expiredTrainings',
      order: 20,
      open: (navigation) => navigation.navigate('TrainingList', { view: 'expired' }),
    },
  ],
  recordLinks: [
    {
      type: 'training',
      icon: 'school-outline',
      open: (navigation, id) => navigation.navigate('TrainingDetail', { id }),
      edit: (navigation, id) => navigation.navigate('TrainingForm', { id }),
    },
    {
      type: 'trainingTopic',
      icon: 'library-outline',
      open: (navigation) => navigation.navigate('TrainingTopicList'),
      edit: (navigation, id) => navigation.navigate('TrainingTopicForm', { id }),
    },
    {
      type: 'attendance',
      icon: 'ribbon-outline',
      open: (navigation, id) => navigation.navigate('AttendanceDetail', { id }),
    },
  ],
};

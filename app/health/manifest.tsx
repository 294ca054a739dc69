import { Stack } from '@/components/screen/stack';
import type { FitnessCategory } from '@/models/examinations';
import type { FeatureManifest } from '@/types/features';
import { MedicalAccessScreen } from './access/MedicalAccessScreen';
import { ExaminationDetailScreen } from './ExaminationDetailScreen';
import { ExaminationFormScreen } from './ExaminationFormScreen';
import { ExaminationListScreen } from './ExaminationListScreen';
import { MedicalNoteDetailScreen } from './notes/MedicalNoteDetailScreen';
import { MedicalNoteFormScreen } from './notes/MedicalNoteFormScreen';
import { MedicalReviewListScreen } from './notes/MedicalReviewListScreen';
import { PersonHealth } from './PersonHealth';
import { FitnessTile, MedicalAccessTile, MedicalReviewTile, NewExaminationTile } from './tiles';

declare module '@/types/navigation' {
  interface RouteParameters {
    ExaminationList: { unitId?: string | null; category?: FitnessCategory };
    ExaminationDetail: { id: string };
    ExaminationForm: { id?: string; personId?: string };
    MedicalAccess: undefined;
    MedicalNoteDetail: { id: string };
    /** `id` to edit a note, or `personId` to add one. */
    MedicalNoteForm: { id?: string; personId?: string };
    MedicalReviewList: undefined;
  }
}

export const healthFeature: FeatureManifest = {
  listScreens: (
    <>
      <Stack.Screen name="ExaminationList" component={ExaminationListScreen} />
      <Stack.Screen name="MedicalReviewList" component={MedicalReviewListScreen} />
    </>
  ),
  detailScreens: (
    <>
      <Stack.Screen name="ExaminationDetail" component={ExaminationDetailScreen} />
      <Stack.Screen name="MedicalAccess" component={MedicalAccessScreen} />
      <Stack.Screen name="MedicalNoteDetail" component={MedicalNoteDetailScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="ExaminationForm" component={ExaminationFormScreen} />
      <Stack.Screen name="MedicalNoteForm" component={MedicalNoteFormScreen} />
    </>
  ),
  tiles: [
    {
      menu: 'health',
      order: 10,
      permissions: ['examination:read'],
      Component: () => <FitnessTile category="due" icon="alarm-outline" />,
    },
    {
      menu: 'health',
      order: 20,
      permissions: ['examination:read'],
      Component: () => <FitnessTile category="restricted" icon="hand-left-outline" />,
    },
    {
      menu: 'health',
      order: 30,
      permissions: ['examination:read'],
      Component: () => <FitnessTile category="all" icon="people-outline" />,
    },
    { menu: 'health', order: 40, permissions: ['examination:write'], Component: NewExaminationTile },
    { menu: 'health', order: 50, permissions: ['medicalNote:read'], Component: MedicalAccessTile },
    { menu: 'health', order: 60, permissions: ['medicalNote:write'], Component: MedicalReviewTile },
  ],
  personTabs: [{ order: 80, titleKey: 'health.tab', permissions: ['examination:read'], Component: PersonHealth }],
  recordLinks: [
    {
      type: 'examination',
      icon: 'medkit-outline',
      open: (navigation, id) => navigation.navigate('ExaminationDetail', { id }),
      edit: (navigation, id) => navigation.navigate('ExaminationForm', { id }),
    },
    {
      type: 'medicalNote',
      icon: 'lock-closed-outline',
      open: (navigation, id) => navigation.navigate('MedicalNoteDetail', { id }),
      edit: (navigation, id) => navigation.navigate('MedicalNoteForm', { id }),
    },
  ],
};

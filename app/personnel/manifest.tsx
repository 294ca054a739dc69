import { Stack } from '@/components/screen/stack';
import type { TranslationKey } from '@/locales/i18n';
import { countPeople } from '@/models/people';
import type { PersonItemType } from '@/models/personItems';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { FeatureManifest, RecordLink } from '@/types/features';
import { DocumentsTab, IdentityTab, JobTab } from './file/tabs';
import { PersonFileScreen, PersonItemScreen } from './file/PersonFileScreen';
import { PeopleImportScreen } from './import/PeopleImportScreen';
import { AcknowledgementCorrectionScreen } from './instructions/AcknowledgementCorrectionScreen';
import { InstructionDetailScreen } from './instructions/InstructionDetailScreen';
import { InstructionFormScreen } from './instructions/InstructionFormScreen';
import { InstructionListScreen } from './instructions/InstructionListScreen';
import { InstructionsTab } from './instructions/InstructionsTab';
import { ITEM_TYPES, type ItemFormParameters } from './items/itemTypes';
import { EquipmentTab, QualificationsTab } from './items/ItemsTab';
import { PpeDistributionCorrectionScreen, PpeIssueFormScreen } from './items/PpeIssueFormScreen';
import { QualificationFormScreen } from './items/QualificationFormScreen';
import { RegisterScreen } from './items/RegisterScreen';
import { PersonFormScreen } from './people/PersonFormScreen';
import { PersonListScreen } from './people/PersonListScreen';
import { EquipmentTile, ImportTile, InstructionsTile, PeopleTile, QualificationsTile } from './tiles';

declare module '@/types/navigation' {
  interface RouteParameters {
    PersonList: { unitId?: string } | undefined;
    /** `tab` is the `titleKey` of the tab to open. */
    PersonFile: { id: string; tab?: TranslationKey };
    PersonForm: { id?: string; unitId?: string | null; refusedCommand?: QueuedWrite };
    PersonItem: { type: PersonItemType; id: string };
    PersonItemRegister: { type: PersonItemType };
    QualificationForm: ItemFormParameters;
    PpeIssueForm: ItemFormParameters;
    PpeDistributionCorrection: { refusedCommand: QueuedWrite };
    InstructionList: undefined;
    InstructionDetail: { id: string };
    InstructionForm: { id?: string };
    AcknowledgementCorrection: { refusedCommand: QueuedWrite };
    PeopleImport: undefined;
  }
}

function buildItemLink(type: PersonItemType): RecordLink {
  const { icon, formRoute } = ITEM_TYPES[type];
  return {
    type,
    icon,
    open: (navigation, id) => navigation.navigate('PersonItem', { type, id }),
    edit: (navigation, id) => navigation.navigate(formRoute, { id }),
  };
}

export const personnelFeature: FeatureManifest = {
  listScreens: (
    <>
      <Stack.Screen name="PersonList" component={PersonListScreen} />
      <Stack.Screen name="PersonFile" component={PersonFileScreen} />
      <Stack.Screen name="PersonItem" component={PersonItemScreen} />
      <Stack.Screen name="PersonItemRegister" component={RegisterScreen} />
      <Stack.Screen name="InstructionList" component={InstructionListScreen} />
    </>
  ),
  detailScreens: (
    <>
      <Stack.Screen name="InstructionDetail" component={InstructionDetailScreen} />
      <Stack.Screen name="PeopleImport" component={PeopleImportScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="PersonForm" component={PersonFormScreen} />
      <Stack.Screen name="QualificationForm" component={QualificationFormScreen} />
      <Stack.Screen name="PpeIssueForm" component={PpeIssueFormScreen} />
      <Stack.Screen name="PpeDistributionCorrection" component={PpeDistributionCorrectionScreen} />
      <Stack.Screen name="InstructionForm" component={InstructionFormScreen} />
      <Stack.Screen name="AcknowledgementCorrection" component={AcknowledgementCorrectionScreen} />
    </>
  ),
  tiles: [
    { menu: 'personnel', order: 10, Component: PeopleTile },
    { menu: 'personnel', order: 20, permissions: ['qualification:read'], Component: QualificationsTile },
    { menu: 'personnel', order: 30, permissions: ['ppeIssue:read'], Component: EquipmentTile },
    { menu: 'personnel', order: 40, Component: InstructionsTile },
    { menu: 'personnel', order: 50, permissions: ['person:write'], Component: ImportTile },
  ],
  personTabs: [
    { order: 10, titleKey: 'people.tabs.identity', permissions: ['personIdentity:read'], Component: IdentityTab },
    { order: 20, titleKey: 'people.tabs.job', Component: JobTab },
    {
      order: 30,
      titleKey: ITEM_TYPES.qualification.tabKey,
      permissions: ['qualification:read'],
      Component: QualificationsTab,
    },
    { order: 40, titleKey: ITEM_TYPES.ppeIssue.tabKey, permissions: ['ppeIssue:read'], Component: EquipmentTab },
    { order: 50, titleKey: 'instructions.title', Component: InstructionsTab },
    { order: 70, titleKey: 'documents.title', permissions: ['personDocument:write'], Component: DocumentsTab },
  ],
  setupSteps: [
    {
      order: 30,
      permissions: ['person:write'],
      icon: 'people-outline',
      titleKey: 'people.setupTitle',
      descriptionKey: 'people.setupDescription',
      isDone: async (replica) => (await countPeople(replica, { status: 'all' })) > 0,
      open: (navigation) => navigation.navigate('PersonList'),
    },
  ],
  recordLinks: [
    {
      type: 'person',
      icon: 'person-outline',
      open: (navigation, id) => navigation.navigate('PersonFile', { id }),
      edit: (navigation, id) => navigation.navigate('PersonForm', { id }),
      commandForms: {
        activate: (navigation, refusedCommand) => navigation.navigate('PersonForm', { refusedCommand }),
      },
    },
    {
      type: 'personIdentity',
      icon: 'id-card-outline',
      open: (navigation, id) => navigation.navigate('PersonFile', { id, tab: 'people.tabs.identity' }),
    },
    buildItemLink('qualification'),
    {
      ...buildItemLink('ppeIssue'),
      commandForms: {
        'ppe-issues': (navigation, refusedCommand) =>
          navigation.navigate('PpeDistributionCorrection', { refusedCommand }),
      },
    },
    {
      type: 'instruction',
      icon: 'reader-outline',
      open: (navigation, id) => navigation.navigate('InstructionDetail', { id }),
      edit: (navigation, id) => navigation.navigate('InstructionForm', { id }),
      commandForms: {
        acknowledge: (navigation, refusedCommand) =>
          navigation.navigate('AcknowledgementCorrection', { refusedCommand }),
      },
    },
  ],
};

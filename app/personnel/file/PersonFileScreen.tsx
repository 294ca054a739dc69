import { type ReactElement, useState } from 'react';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncNotice } from '@/components/SyncNotice';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { TabStrip } from '@/components/ui/TabStrip';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContributions } from '@/hooks/useContributions';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { TranslationKey } from '@/locales/i18n';
import { buildPersonDeletion, type Person } from '@/models/people';
import type { ScreenProps } from '@/types/navigation';
import { ITEM_TYPES } from '../items/itemTypes';
import { useAddItemAction } from '../items/useAddItemAction';
import { PersonHeader } from './PersonHeader';

function PersonFile({ person, initialTab }: { person: Person; initialTab: TranslationKey }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const tabs = useContributions((feature) => feature.personTabs);
  const [selectedKey, setSelectedKey] = useState<string>(initialTab);
  const tab = tabs.find(({ titleKey }) => titleKey === selectedKey) ?? tabs[0];
  const canEdit = useCanEdit('person:write', person);
  const deleteAction = useDeleteAction(buildPersonDeletion(person));
  const addQualification = useAddItemAction('qualification', person);
  const addEquipment = useAddItemAction('ppeIssue', person);
  const editAction: SheetAction = {
    label: t('people.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('PersonForm', { id: person.id }),
  };
  const canRequestTermination = useCanEdit('termination:request', person) && person.status === 'active';
  const terminationAction: SheetAction | false = canRequestTermination && {
    label: t('termination.request'),
    icon: 'exit-outline',
    onPress: () => navigation.navigate('TerminationForm', { personId: person.id }),
  };

  return (
    <Screen
      title={t('people.fileTitle')}
      actions={canEdit ? [editAction, terminationAction, deleteAction] : undefined}
      addAction={
        (selectedKey === ITEM_TYPES.qualification.tabKey && addQualification) ||
        (selectedKey === ITEM_TYPES.ppeIssue.tabKey && addEquipment)
      }
    >
      <PersonHeader person={person} />
      <TabStrip<string>
        options={tabs.map(({ titleKey }) => ({ value: titleKey, label: t(titleKey) }))}
        value={tab?.titleKey ?? selectedKey}
        onChange={setSelectedKey}
      />
      <ScreenContent key={selectedKey}>
        <SyncNotice state={person.syncState} />
        {tab && <tab.Component personId={person.id} />}
      </ScreenContent>
    </Screen>
  );
}

function PersonFileLoader({ id, tab }: { id: string; tab: TranslationKey }): ReactElement {
  const t = useTranslate();
  const query = useRecord('person', id);
  if (!query.data) return <FallbackScreen title={t('people.fileTitle')} query={query} />;
  return <PersonFile key={tab} person={query.data} initialTab={tab} />;
}

/** Opens on the qualifications, which answer the question on the floor and show no restricted field to a bystander. */
export function PersonFileScreen({ route: { params } }: ScreenProps<'PersonFile'>): ReactElement {
  return <PersonFileLoader id={params.id} tab={params.tab ?? ITEM_TYPES.qualification.tabKey} />;
}

/** The file of the person who holds a qualification or an item of equipment. It stays open if that item is deleted. */
export function PersonItemScreen({ route: { params } }: ScreenProps<'PersonItem'>): ReactElement {
  const t = useTranslate();
  const query = useRecord(params.type, params.id);
  const [personId, setPersonId] = useState<string>();
  if (query.data && query.data.personId !== personId) setPersonId(query.data.personId);
  if (!personId) return <FallbackScreen title={t('people.fileTitle')} query={query} />;
  return <PersonFileLoader id={personId} tab={ITEM_TYPES[params.type].tabKey} />;
}

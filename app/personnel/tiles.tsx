import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countInstructions } from '@/models/instructions';
import { countPeople } from '@/models/people';
import { countRegisterEntries, type PersonItemType } from '@/models/personItems';
import { getToday } from '@/utils/dates';
import { ITEM_TYPES } from './items/itemTypes';

export function PeopleTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useReplicaQuery(countPeople, { status: 'employed' }).data;
  return (
    <MenuTile
      icon="people-outline"
      title={t('people.title')}
      subtitle={count === undefined ? undefined : t('people.count', { count })}
      onPress={() => navigation.navigate('PersonList')}
    />
  );
}

function RegisterTile({ type }: { type: PersonItemType }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countRegisterEntries, type, getToday()).data;
  const dueCount = counts ? counts.expired + counts.expiring : 0;
  return (
    <MenuTile
      icon={ITEM_TYPES[type].icon}
      title={t(`personItems.${type}.title`)}
      subtitle={counts && t(`personItems.${type}.count`, { count: counts.all })}
      badge={
        dueCount > 0 && {
          tone: counts?.expired ? 'danger' : 'warning',
          label: t('documents.expiry.dueCount', { count: dueCount }),
        }
      }
      onPress={() => navigation.navigate('PersonItemRegister', { type })}
    />
  );
}

export function QualificationsTile(): ReactElement {
  return <RegisterTile type="qualification" />;
}

export function EquipmentTile(): ReactElement {
  return <RegisterTile type="ppeIssue" />;
}

export function InstructionsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useReplicaQuery(countInstructions).data;
  return (
    <MenuTile
      icon="reader-outline"
      title={t('instructions.title')}
      subtitle={count === undefined ? undefined : t('instructions.count', { count })}
      onPress={() => navigation.navigate('InstructionList')}
    />
  );
}

export function ImportTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="cloud-upload-outline"
      title={t('peopleImport.title')}
      subtitle={t('peopleImport.formats')}
      onPress={() => navigation.navigate('PeopleImport')}
    />
  );
}

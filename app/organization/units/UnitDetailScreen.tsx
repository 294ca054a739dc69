import type { ReactElement } from 'react';
import { RecordHistory } from '@/components/RecordHistory';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { findOrganization } from '@/models/organization';
import { getHeadCounts } from '@/models/people';
import { listChildUnits, type Unit } from '@/models/units';
import type { ScreenProps } from '@/types/navigation';
import { formatSgkNo } from '@/utils/registrationNumbers';
import { UNIT_ICONS } from './appearance';
import { useUnitActions } from './useUnitActions';

function UnitFacts({ unit }: { unit: Unit }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const organization = useReplicaQuery(findOrganization).data;
  const hazardClass = unit.branchHazardClass ?? organization?.hazardClass;
  const ancestorNames = unit.pathIds.slice(0, -1).map(getUnitName).filter(Boolean);
  return (
    <RowGroup>
      <ListRow
        icon={UNIT_ICONS[unit.type]}
        title={unit.name}
        subtitle={ancestorNames.join(' › ') || organization?.name}
      />
      <FactRow label={t('organization.unitFields.type')} value={t(`organization.unitTypes.${unit.type}`)} />
      <FactRow
        label={t('organization.fields.hazardClass')}
        value={hazardClass && t(`organization.hazardClasses.${hazardClass}`)}
      />
      <FactRow label={t('organization.fields.sgkNo')} value={formatSgkNo(unit.branchSgkNo ?? organization?.sgkNo)} />
    </RowGroup>
  );
}

function UnitDetail({ unit }: { unit: Unit }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = usePermission('unit:write');
  const { actions, sheets } = useUnitActions(unit, navigation.goBack);
  const childUnits = useReplicaQuery(listChildUnits, unit.id).data ?? [];
  const headCounts = useReplicaQuery(getHeadCounts).data;
  const formatHeadCount = (id: string): string => t('people.count', { count: headCounts?.[id] ?? 0 });

  return (
    <Screen
      title={t('common.unit')}
      actions={canEdit ? actions : undefined}
      footer={
        canEdit && (
          <Button
            label={t('organization.unit.edit')}
            icon="create-outline"
            variant="secondary"
            onPress={() => navigation.navigate('UnitForm', { id: unit.id })}
          />
        )
      }
    >
      <ScreenContent>
        <UnitFacts unit={unit} />
        <RowGroup>
          <ListRow
            icon="people-outline"
            title={t('shell.modules.personnel.title')}
            subtitle={formatHeadCount(unit.id)}
            onPress={() => navigation.navigate('PersonList', { unitId: unit.id })}
          />
          <ListRow
            icon="documents-outline"
            title={t('organization.unit.records')}
            subtitle={t('organization.unit.recordsSummary')}
            onPress={() => navigation.navigate('UnitRecordList', { unitId: unit.id })}
          />
        </RowGroup>
        {childUnits.length > 0 && <SectionHeader title={t('organization.unit.children')} />}
        <RowGroup>
          {childUnits.map(({ id, name, type }) => (
            <ListRow
              key={id}
              icon={UNIT_ICONS[type]}
              title={name}
              subtitle={formatHeadCount(id)}
              onPress={() => navigation.push('UnitDetail', { id })}
            />
          ))}
        </RowGroup>
        <RecordHistory type="unit" id={unit.id} />
      </ScreenContent>
      {sheets}
    </Screen>
  );
}

export function UnitDetailScreen({ route }: ScreenProps<'UnitDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="unit" id={route.params.id} title={t('common.unit')}>
      {(unit) => <UnitDetail unit={unit} />}
    </RecordLoader>
  );
}

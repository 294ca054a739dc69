import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { useRowDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { ActionMenu } from '@/components/ui/ActionMenu';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { UnitFilter } from '@/components/UnitFilter';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit, useDefaultUnitId, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import {
  buildWorkedHoursDeletion,
  formatMonth,
  listEnteredMonths,
  listWorkedHours,
  type WorkedHours,
} from '@/models/workedHours';
import type { ScreenProps } from '@/types/navigation';
import { getMonthStart, listRecentMonths } from '../periods';

function WorkedHoursCard({ entry }: { entry: WorkedHours }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const canEdit = useCanEdit('workedHours:write', entry);
  const deleteAction = useRowDeleteAction(buildWorkedHoursDeletion(entry));
  const editAction: SheetAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('WorkedHoursForm', { id: entry.id }),
  };
  const title = formatMonth(entry.month);

  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={getUnitName(entry.unitId)}
        badges={entry.syncState !== 'synced' && <SyncBadge state={entry.syncState} />}
        trailing={<Typography variant="bodyStrong">{t('insights.hours.short', { hours: entry.hours })}</Typography>}
        control={canEdit && <ActionMenu title={title} actions={[editAction, deleteAction]} />}
        onPress={canEdit ? editAction.onPress : undefined}
      />
    </RowGroup>
  );
}

export function WorkedHoursListScreen({ navigation }: ScreenProps<'WorkedHoursList'>): ReactElement {
  const t = useTranslate();
  const [unitId, setUnitId] = useState<string | null>(null);
  const entries = usePagedReplicaQuery(listWorkedHours, unitId);
  const defaultUnitId = useDefaultUnitId();
  const enteredMonths = useReplicaQuery(listEnteredMonths, unitId ?? defaultUnitId).data;
  const openMonth = listRecentMonths().find((month) => month < getMonthStart(0) && !enteredMonths?.includes(month));
  const hasEntries = unitId !== null || Boolean(entries.data?.length);
  const addAction = usePermission('workedHours:write') && {
    label: t('insights.hours.add'),
    onPress: () => navigation.navigate('WorkedHoursForm', { month: openMonth, unitId }),
  };

  return (
    <Screen title={t('insights.hours.title')} addAction={hasEntries && addAction}>
      <RecordList
        query={entries}
        renderItem={(entry) => <WorkedHoursCard entry={entry} />}
        controls={hasEntries && <UnitFilter unitId={unitId} onChange={setUnitId} />}
        isFiltered={unitId !== null}
        empty={{
          icon: 'time-outline',
          title: t('insights.rates.needHoursTitle'),
          message: t('insights.rates.needHours'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}

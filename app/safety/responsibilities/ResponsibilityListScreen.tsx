import { type ReactElement, useState } from 'react';
import { PersonRow } from '@/components/PersonRow';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import {
  countResponsibilities,
  DUTY_VIEWS,
  type DutyHolder,
  type DutyView,
  listDutyHolders,
} from '@/models/responsibilities';
import type { ScreenProps } from '@/types/navigation';
import { DutyRow } from './DutyRow';

export function ResponsibilityListScreen({ navigation }: ScreenProps<'ResponsibilityList'>): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState<ListFilter<DutyView>>({ view: 'all', search: '' });
  const holders = usePagedReplicaQuery(listDutyHolders, filter);
  const counts = useReplicaQuery(countResponsibilities).data;
  const hasDuties = Boolean(counts?.all);
  const addAction = usePermission('responsibility:write') && {
    label: t('responsibilities.add'),
    onPress: () => navigation.navigate('ResponsibilityForm', {}),
  };

  function renderHolder(holder: DutyHolder): ReactElement {
    return (
      <RowGroup>
        <PersonRow person={holder} />
        {holder.responsibilities.map((duty) => (
          <DutyRow
            key={duty.id}
            responsibility={duty}
            onPress={() => navigation.navigate('ResponsibilityDetail', { id: duty.id })}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Screen
      title={t('responsibilities.title')}
      subtitle={counts && t('responsibilities.count', { count: counts.all })}
      addAction={hasDuties && addAction}
    >
      <RecordList
        query={holders}
        renderItem={renderHolder}
        controls={
          hasDuties && (
            <ListControls
              searchLabel={t('responsibilities.search')}
              views={DUTY_VIEWS}
              getViewLabel={(view) => t(`responsibilities.views.${view}`)}
              counts={counts}
              filter={filter}
              onChange={setFilter}
            />
          )
        }
        isFiltered={hasDuties}
        empty={{
          icon: 'id-card-outline',
          title: t('responsibilities.emptyTitle'),
          message: t('responsibilities.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}

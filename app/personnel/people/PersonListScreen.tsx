import { type ReactElement, useState } from 'react';
import { ListControls } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { UnitFilter } from '@/components/UnitFilter';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWorkbookExport } from '@/hooks/useWorkbookExport';
import { countPeople, countPeopleByStatus, listPeople, type PersonFilter } from '@/models/people';
import type { ScreenProps } from '@/types/navigation';
import { PersonCard } from './PersonCard';

const OTHER_STATUSES = ['terminationPending', 'candidate', 'terminated'] as const;

export function PersonListScreen({ navigation, route }: ScreenProps<'PersonList'>): ReactElement {
  const t = useTranslate();
  const canEdit = usePermission('person:write');
  const workbookExport = useWorkbookExport();
  const [filter, setFilter] = useState<Required<Pick<PersonFilter, 'status' | 'unitId' | 'search'>>>({
    status: 'employed',
    unitId: route.params?.unitId ?? null,
    search: '',
  });
  const people = usePagedReplicaQuery(listPeople, filter);
  const counts = useReplicaQuery(countPeopleByStatus, filter.unitId).data;
  const hasPeople = Boolean(useReplicaQuery(countPeople, { status: 'all' }).data);

  const importAction: SheetAction | false = canEdit && {
    label: t('peopleImport.title'),
    icon: 'cloud-upload-outline',
    onPress: () => navigation.navigate('PeopleImport'),
  };
  const exportAction: SheetAction | false = hasPeople && {
    label: t('people.export'),
    icon: 'share-outline',
    onPress: () => workbookExport.run({ path: '/exports/people', name: t('people.title'), parameters: filter }),
  };
  const otherStatuses = OTHER_STATUSES.filter((status) => counts?.[status] || status === filter.status);
  const countText = counts && t('people.count', { count: counts[filter.status] });

  function getStatusLabel(status: PersonFilter['status']): string {
    if (status === 'all') return t('common.all');
    return t(status === 'employed' ? 'people.employed' : `people.statuses.${status}`);
  }

  const controls = hasPeople && (
    <ListControls
      searchLabel={t('people.search')}
      views={['employed', ...otherStatuses, 'all']}
      getViewLabel={getStatusLabel}
      counts={counts}
      filter={{ view: filter.status, search: filter.search }}
      onChange={({ view, search }) => setFilter({ ...filter, status: view, search })}
    >
      <UnitFilter unitId={filter.unitId} onChange={(unitId) => setFilter({ ...filter, unitId })} />
    </ListControls>
  );

  return (
    <Screen
      title={t('people.title')}
      subtitle={workbookExport.isRunning ? t('people.exporting') : countText}
      actions={[importAction, exportAction]}
      addAction={
        canEdit && {
          label: t('people.add'),
          onPress: () => navigation.navigate('PersonForm', { unitId: filter.unitId }),
        }
      }
    >
      <RecordList
        query={people}
        renderItem={(person) => <PersonCard person={person} />}
        controls={controls}
        isFiltered={hasPeople}
        empty={{
          icon: 'people-outline',
          title: t('people.emptyTitle'),
          message: t(canEdit ? 'people.emptyMessage' : 'people.emptyReadOnlyMessage'),
          action: importAction,
        }}
      />
    </Screen>
  );
}

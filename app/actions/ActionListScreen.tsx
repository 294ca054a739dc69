import { type ReactElement, useState } from 'react';
import { ListControls } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { UnitFilter } from '@/components/UnitFilter';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWorkbookExport } from '@/hooks/useWorkbookExport';
import { type ActionView, countActionsByView, listActions } from '@/models/actions';
import { listUnitTree } from '@/models/units';
import type { ScreenProps } from '@/types/navigation';
import { ActionCard } from './ActionCard';

const VIEWS: ActionView[] = ['active', 'overdue', 'mine', 'toVerify', 'verified'];

export function ActionListScreen({ navigation, route }: ScreenProps<'ActionList'>): ReactElement {
  const t = useTranslate();
  const { module } = route.params;
  const { permissions } = useMembership();
  const workbookExport = useWorkbookExport();
  const [filter, setFilter] = useState({ view: route.params.view ?? 'active', search: '' });
  const [unitId, setUnitId] = useState<string | null>(null);
  const [isUnitFilterShown, setIsUnitFilterShown] = useState(false);
  const actions = usePagedReplicaQuery(listActions, { module, unitId, ...filter });
  const counts = useReplicaQuery(countActionsByView, { module, unitId }).data;
  const hasUnitChoice = (useReplicaQuery(listUnitTree).data?.length ?? 0) > 1;
  const hasActions = unitId !== null || (counts !== undefined && counts.active + counts.verified > 0);

  const addAction = module !== undefined &&
    permissions.includes(`${module}Action:write`) && {
      label: t('actions.add'),
      onPress: () => navigation.navigate('ActionForm', { module }),
    };
  const canExport = hasActions && module !== undefined && permissions.includes(`${module}Action:read`);
  const exportRegister = (): void =>
    workbookExport.run({ path: '/exports/actions', name: t('actions.registerName'), parameters: { module } });

  function toggleUnitFilter(): void {
    setIsUnitFilterShown(!isUnitFilterShown);
    setUnitId(null);
  }

  const controls = hasActions && (
    <ListControls
      searchLabel={t('actions.search')}
      views={VIEWS}
      getViewLabel={(view) => t(`actions.views.${view}`)}
      counts={counts}
      filter={filter}
      onChange={setFilter}
      searchControl={
        hasUnitChoice && (
          <IconButton icon="options-outline" tone="info" label={t('actions.filterByUnit')} onPress={toggleUnitFilter} />
        )
      }
    >
      {isUnitFilterShown && <UnitFilter unitId={unitId} onChange={setUnitId} />}
    </ListControls>
  );
  const emptyView: EmptyStateProps = {
    icon: 'checkmark-done-outline',
    title: t('actions.emptyViewTitle'),
    message: t(`actions.emptyViews.${filter.view}`),
  };
  const emptyList: EmptyStateProps = {
    icon: 'construct-outline',
    title: t('actions.emptyTitle'),
    message: t('actions.emptyMessage'),
    action: addAction && { ...addAction, icon: 'add' },
  };

  return (
    <Screen
      title={t('actions.title')}
      subtitle={counts && t('common.itemCount', { count: counts[filter.view] })}
      actions={[canExport && { label: t('actions.export'), icon: 'download-outline', onPress: exportRegister }]}
      addAction={hasActions && addAction}
    >
      <RecordList
        query={actions}
        renderItem={(action) => <ActionCard action={action} />}
        controls={controls}
        isFiltered={filter.search !== '' || unitId !== null}
        empty={hasActions ? emptyView : emptyList}
      />
    </Screen>
  );
}

import { type ReactElement, useState } from 'react';
import { ListControls } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countDeclarations, type DeclarationFilter, listDeclarations } from '@/models/transportDeclarations';
import type { ScreenProps } from '@/types/navigation';
import { DeclarationCard } from './DeclarationCard';

const VIEWS = ['all', 'draft', 'rejected', 'queued', 'sent', 'carrierDeclared', 'cancelled'] as const;

export function DeclarationListScreen({ navigation, route }: ScreenProps<'DeclarationList'>): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState<DeclarationFilter>({ status: route.params.status ?? 'all', search: '' });
  const declarations = usePagedReplicaQuery(listDeclarations, filter);
  const counts = useReplicaQuery(countDeclarations).data;
  const hasDeclarations = counts !== undefined && counts.all > 0;
  const addAction = usePermission('transportDeclaration:write') && {
    label: t('declarations.add'),
    onPress: () => navigation.navigate('DeclarationForm', {}),
  };

  const controls = hasDeclarations && (
    <ListControls
      searchLabel={t('declarations.search')}
      views={VIEWS}
      getViewLabel={(view) => t(view === 'all' ? 'common.all' : `declarations.statuses.${view}`)}
      counts={counts}
      filter={{ view: filter.status, search: filter.search }}
      onChange={({ view, search }) => setFilter({ status: view, search })}
    />
  );

  return (
    <Screen
      title={t('declarations.title')}
      subtitle={counts && t('declarations.count', { count: counts.all - counts.cancelled })}
      addAction={hasDeclarations && addAction}
    >
      <RecordList
        query={declarations}
        renderItem={(declaration) => <DeclarationCard declaration={declaration} />}
        controls={controls}
        isFiltered={hasDeclarations}
        empty={{
          icon: 'bus-outline',
          title: t('declarations.emptyTitle'),
          message: t('declarations.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}

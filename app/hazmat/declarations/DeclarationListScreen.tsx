import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { FilterPills } from '@/components/ui/FilterPills';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import {
  countDeclarations,
  type DeclarationFilter,
  type DisplayStatus,
  listDeclarations,
} from '@/models/transportDeclarations';
import type { ScreenProps } from '@/types/navigation';
import { DeclarationCard } from './DeclarationCard';

const STATUSES: DisplayStatus[] = ['draft', 'rejected', 'queued', 'sent', 'carrierDeclared'];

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
    <>
      <SearchBar
        label={t('declarations.search')}
        value={filter.search}
        onChange={(search) => setFilter({ ...filter, search })}
      />
      <FilterPills
        value={filter.status}
        onChange={(status) => setFilter({ ...filter, status })}
        options={[
          { value: 'all', label: t('common.all'), count: counts.all },
          ...STATUSES.map((value) => ({ value, label: t(`declarations.statuses.${value}`), count: counts[value] })),
        ]}
      />
    </>
  );

  return (
    <Screen
      title={t('declarations.title')}
      subtitle={counts && t('declarations.count', { count: counts.all })}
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

import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { FilterPills } from '@/components/ui/FilterPills';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countMaterials, listMaterials, type MaterialFilter } from '@/models/materials';
import type { ScreenProps } from '@/types/navigation';
import { MaterialCard } from './MaterialCard';

export function MaterialListScreen({ navigation, route }: ScreenProps<'MaterialList'>): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState<MaterialFilter>({ group: route.params.group ?? 'all', search: '' });
  const materials = usePagedReplicaQuery(listMaterials, filter);
  const counts = useReplicaQuery(countMaterials).data;
  const hasMaterials = counts !== undefined && counts.all > 0;
  const addAction = usePermission('material:write') && {
    label: t('materials.add'),
    onPress: () => navigation.navigate('MaterialForm', {}),
  };

  const controls = hasMaterials && (
    <>
      <SearchBar
        label={t('materials.search')}
        value={filter.search}
        onChange={(search) => setFilter({ ...filter, search })}
      />
      <FilterPills
        value={filter.group}
        onChange={(group) => setFilter({ ...filter, group })}
        options={[
          { value: 'all', label: t('common.all'), count: counts.all },
          { value: 'sheetDue', label: t('materials.sheetDue'), count: counts.sheetDue },
          ...counts.classes.map(({ adrClass, count }) => ({
            value: adrClass,
            label: `${t('hazmat.classNumber', { adrClass })} ·`,
            count,
          })),
        ]}
      />
    </>
  );

  return (
    <Screen
      title={t('materials.title')}
      subtitle={counts && t('materials.count', { count: counts.all })}
      addAction={hasMaterials && addAction}
    >
      <RecordList
        query={materials}
        renderItem={(material) => <MaterialCard material={material} />}
        controls={controls}
        isFiltered={hasMaterials}
        empty={{
          icon: 'flask-outline',
          title: t('materials.emptyTitle'),
          message: t('materials.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}

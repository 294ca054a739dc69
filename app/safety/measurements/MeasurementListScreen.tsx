import { type ReactElement, useState } from 'react';
import { ListControls } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countMeasurements, listMeasurements, MEASUREMENT_VIEWS } from '@/models/measurements';
import type { ScreenProps } from '@/types/navigation';
import { MeasurementCard } from './MeasurementCard';

export function MeasurementListScreen({ navigation, route }: ScreenProps<'MeasurementList'>): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState({ view: route.params.view, search: '' });
  const measurements = usePagedReplicaQuery(listMeasurements, filter);
  const counts = useReplicaQuery(countMeasurements).data;
  const hasMeasurements = Boolean(counts?.all);
  const addAction = usePermission('measurement:write') && {
    label: t('measurements.add'),
    onPress: () => navigation.navigate('MeasurementForm', {}),
  };

  return (
    <Screen
      title={t('measurements.title')}
      subtitle={counts && t('common.itemCount', { count: counts[filter.view] })}
      addAction={hasMeasurements && addAction}
    >
      <RecordList
        query={measurements}
        renderItem={(measurement) => (
          <MeasurementCard
            measurement={measurement}
            onPress={() => navigation.navigate('MeasurementDetail', { id: measurement.id })}
          />
        )}
        controls={
          hasMeasurements && (
            <ListControls
              searchLabel={t('measurements.search')}
              views={MEASUREMENT_VIEWS}
              getViewLabel={(view) => t(`measurements.views.${view}`)}
              counts={counts}
              filter={filter}
              onChange={setFilter}
            />
          )
        }
        isFiltered={hasMeasurements}
        empty={{
          icon: 'speedometer-outline',
          title: t('measurements.emptyTitle'),
          message: t('measurements.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}

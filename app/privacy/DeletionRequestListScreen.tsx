import { type ReactElement, useState } from 'react';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import {
  countDeletionRequests,
  listDeletionRequests,
  REQUEST_VIEWS,
  type RequestView,
} from '@/models/deletionRequests';
import type { ScreenProps } from '@/types/navigation';
import { DeletionRequestCard } from './DeletionRequestCard';

export function DeletionRequestListScreen({ navigation }: ScreenProps<'DeletionRequestList'>): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState<ListFilter<RequestView>>({ view: 'all', search: '' });
  const requests = usePagedReplicaQuery(listDeletionRequests, filter);
  const counts = useReplicaQuery(countDeletionRequests).data;
  const hasRequests = Boolean(counts?.all);
  const addAction = { label: t('privacy.list.add'), onPress: () => navigation.navigate('DeletionRequestForm', {}) };

  return (
    <Screen
      title={t('privacy.list.title')}
      subtitle={counts?.pending ? t('privacy.list.pendingCount', { count: counts.pending }) : undefined}
      addAction={hasRequests && addAction}
    >
      <RecordList
        query={requests}
        renderItem={(request) => (
          <DeletionRequestCard
            request={request}
            onPress={() => navigation.navigate('DeletionRequestDetail', { id: request.id })}
          />
        )}
        controls={
          hasRequests && (
            <ListControls
              searchLabel={t('privacy.list.search')}
              views={REQUEST_VIEWS}
              getViewLabel={(view) => t(`privacy.list.views.${view}`)}
              counts={counts}
              filter={filter}
              onChange={setFilter}
            />
          )
        }
        isFiltered={hasRequests}
        empty={{
          icon: 'person-remove-outline',
          title: t('privacy.list.emptyTitle'),
          message: t('privacy.list.emptyMessage'),
          action: { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}

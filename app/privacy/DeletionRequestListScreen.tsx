import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { FilterPills } from '@/components/ui/FilterPills';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countDeletionRequests, listDeletionRequests, type RequestGroup } from '@/models/deletionRequests';
import type { ScreenProps } from '@/types/navigation';
import { DeletionRequestCard } from './DeletionRequestCard';

export function DeletionRequestListScreen({ navigation }: ScreenProps<'DeletionRequestList'>): ReactElement {
  const t = useTranslate();
  const [group, setGroup] = useState<RequestGroup>('all');
  const [search, setSearch] = useState('');
  const requests = usePagedReplicaQuery(listDeletionRequests, { group, search });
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
            <>
              <SearchBar label={t('privacy.list.search')} value={search} onChange={setSearch} />
              <FilterPills<RequestGroup>
                options={[
                  { value: 'all', label: t('common.all'), count: counts?.all },
                  { value: 'pending', label: t('privacy.statuses.pending'), count: counts?.pending },
                  { value: 'closed', label: t('privacy.list.closed'), count: counts?.closed },
                ]}
                value={group}
                onChange={setGroup}
              />
            </>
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

import { type ReactElement, useState } from 'react';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { RowGroup } from '@/components/ui/RowGroup';
import { useUnitNames } from '@/hooks/useNames';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countMembersByGroup, listMembers, MEMBER_GROUPS, type MemberGroup } from '@/models/members';
import type { ScreenProps } from '@/types/navigation';
import { MemberRow } from './MemberRow';

export function MemberListScreen({ navigation, route }: ScreenProps<'MemberList'>): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const { unitId } = route.params;
  const [filter, setFilter] = useState<ListFilter<MemberGroup>>({ view: 'all', search: '' });
  const members = usePagedReplicaQuery(listMembers, { group: filter.view, search: filter.search, unitId });
  const counts = useReplicaQuery(countMembersByGroup, unitId).data;
  const countText = counts && t('members.count', { count: counts.all });

  return (
    <Screen
      title={t('members.title')}
      subtitle={unitId ? t('members.limitedTo', { name: getUnitName(unitId) }) : countText}
      addAction={{ label: t('members.invite'), onPress: () => navigation.navigate('MemberForm', {}) }}
    >
      <RecordList
        query={members}
        renderItem={(member) => (
          <RowGroup>
            <MemberRow member={member} onPress={() => navigation.navigate('MemberDetail', { id: member.id })} />
          </RowGroup>
        )}
        controls={
          <ListControls
            searchLabel={t('members.search')}
            views={MEMBER_GROUPS}
            getViewLabel={(group) => t(`members.groups.${group}`)}
            counts={counts}
            filter={filter}
            onChange={setFilter}
          />
        }
        isFiltered={counts?.all !== 0}
        empty={{ icon: 'key-outline', title: t('members.emptyTitle'), message: t('members.emptyMessage') }}
      />
    </Screen>
  );
}

import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { FilterPills } from '@/components/ui/FilterPills';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchBar } from '@/components/ui/SearchBar';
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
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<MemberGroup>('all');
  const members = usePagedReplicaQuery(listMembers, { group, search, unitId });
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
          <>
            <SearchBar label={t('members.search')} value={search} onChange={setSearch} />
            <FilterPills
              value={group}
              onChange={setGroup}
              options={MEMBER_GROUPS.map((value) => ({
                value,
                label: t(`members.groups.${value}`),
                count: counts?.[value],
              }))}
            />
          </>
        }
        isFiltered={counts?.all !== 0}
        empty={{ icon: 'key-outline', title: t('members.emptyTitle'), message: t('members.emptyMessage') }}
      />
    </Screen>
  );
}

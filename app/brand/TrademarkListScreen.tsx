import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countTrademarks, listTrademarks } from '@/models/trademarks';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { TrademarkRow } from './TrademarkRow';

export function TrademarkListScreen({ navigation }: ScreenProps<'TrademarkList'>): ReactElement {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  const trademarks = usePagedReplicaQuery(listTrademarks, search);
  const counts = useReplicaQuery(countTrademarks, getToday()).data;
  const hasTrademarks = Boolean(counts?.all);
  const addAction = { label: t('brand.trademarks.add'), onPress: () => navigation.navigate('TrademarkForm', {}) };

  return (
    <Screen
      title={t('brand.trademarks.title')}
      subtitle={counts && t('brand.trademarks.count', { count: counts.all })}
      addAction={hasTrademarks && addAction}
    >
      <RecordList
        query={trademarks}
        renderItem={(trademark) => (
          <RowGroup>
            <TrademarkRow
              trademark={trademark}
              onPress={() => navigation.navigate('TrademarkDetail', { id: trademark.id })}
            />
          </RowGroup>
        )}
        controls={
          hasTrademarks && <SearchBar label={t('brand.trademarks.search')} value={search} onChange={setSearch} />
        }
        isFiltered={hasTrademarks}
        empty={{
          icon: 'pricetag-outline',
          title: t('brand.trademarks.emptyTitle'),
          message: t('brand.trademarks.emptyMessage'),
          action: { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}

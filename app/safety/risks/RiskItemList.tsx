import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import type { ButtonAction } from '@/components/ui/Button';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import type { RiskAnalysisDetail } from '@/models/riskAnalyses';
import { type HeatMapSelection, listRiskItems } from '@/models/riskItems';
import { HeatMap } from './HeatMap';
import { RiskItemCard } from './RiskItemCard';

const MIN_SEARCHABLE_ITEM_COUNT = 15;

interface Props {
  analysis: RiskAnalysisDetail;
  itemCount: number;
  addAction: ButtonAction | false;
}

export function RiskItemList({ analysis, itemCount, addAction }: Props): ReactElement {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  const [selection, setSelection] = useState<HeatMapSelection>({ stage: 'initial', position: null });
  // A search hides the heat map, so its selection must not narrow the results.
  const items = usePagedReplicaQuery(listRiskItems, { analysisId: analysis.id, ...(search ? { search } : selection) });
  const isSearchable = itemCount >= MIN_SEARCHABLE_ITEM_COUNT || search !== '';

  return (
    <RecordList
      query={items}
      renderItem={(item) => <RiskItemCard item={item} />}
      controls={isSearchable && <SearchBar label={t('risks.items.search')} value={search} onChange={setSearch} />}
      header={
        itemCount > 0 && search === '' && <HeatMap analysis={analysis} selection={selection} onChange={setSelection} />
      }
      isFiltered={itemCount > 0}
      empty={{
        icon: 'warning-outline',
        title: t('risks.items.emptyTitle'),
        message: t('risks.items.emptyMessage'),
        action: addAction,
      }}
    />
  );
}

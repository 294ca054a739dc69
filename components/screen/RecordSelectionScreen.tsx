import type { ReactElement } from 'react';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { usePagedReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listSelectedRecords, type RecordSelection } from '@/models/recordSelections';
import type { LocalRecord, RecordTypeName } from '@/types/api';
import { RecordList } from './RecordList';
import { Screen } from './Screen';

interface Props<Type extends RecordTypeName> extends RecordSelection<Type> {
  title: string;
  renderItem(record: LocalRecord<Type>): ReactElement;
  /** By default, that the records are gone. */
  empty?: EmptyStateProps;
}

/** Lists exactly the records behind a figure that the server calculated. */
export function RecordSelectionScreen<Type extends RecordTypeName>({
  title,
  renderItem,
  empty,
  ...selection
}: Props<Type>): ReactElement {
  const t = useTranslate();
  const query = usePagedReplicaQuery(listSelectedRecords<Type>, selection);
  return (
    <Screen title={title} subtitle={t('common.itemCount', { count: selection.ids.length })}>
      <RecordList
        query={query}
        renderItem={renderItem}
        empty={
          empty ?? {
            icon: 'file-tray-outline',
            title: t('common.recordGoneTitle'),
            message: t('common.recordGoneMessage'),
          }
        }
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { useRecord } from '@/hooks/useReplicaQuery';
import type { LocalRecord, RecordTypeName } from '@/types/api';

interface Props<Type extends RecordTypeName> {
  type: Type;
  id: string;
  title: string;
  children(record: LocalRecord<Type>): ReactElement;
}

/** Shows the loading, error or "gone" screen until the record is available. */
export function RecordLoader<Type extends RecordTypeName>({ type, id, title, children }: Props<Type>): ReactElement {
  const query = useRecord(type, id);
  return query.data ? children(query.data) : <FallbackScreen title={title} query={query} />;
}

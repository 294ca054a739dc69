import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DueBadge } from '@/components/DueBadge';
import { Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listNewestIds, type Series } from '@/models/series';
import type { RecordTypeName } from '@/types/api';

const WARNING_DAYS = 30;

/** A labelled due date at the end of a Row. */
export function DueDate({ label, dueAt }: { label: string; dueAt: string }): ReactElement {
  return (
    <Row style={styles.end}>
      <Typography variant="caption" tone="neutral">
        {label}
      </Typography>
      <DueBadge dueAt={dueAt} warningDays={WARNING_DAYS} />
    </Row>
  );
}

interface Props<Type extends RecordTypeName> {
  series: Series<Type>;
  record: { id: string; nextDueAt: string | null };
}

/** The record's next due date, unless a newer record of its series supersedes it. */
export function NextDue<Type extends RecordTypeName>({ series, record }: Props<Type>): ReactElement | null {
  const t = useTranslate();
  const newestIds = useReplicaQuery(listNewestIds<Type>, series).data;
  if (!record.nextDueAt || !newestIds?.includes(record.id)) return null;
  return <DueDate label={t('measurements.next')} dueAt={record.nextDueAt} />;
}

const styles = StyleSheet.create({ end: { marginLeft: 'auto' } });

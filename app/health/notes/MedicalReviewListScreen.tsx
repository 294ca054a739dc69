import type { ReactElement } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedReplicaQuery, useRecord } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listNotesToReview, type MedicalNote } from '@/models/medicalNotes';
import { formatDate } from '@/utils/format';

function NoteCard({ note: { id, personId, notedAt } }: { note: MedicalNote }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const person = useRecord('person', personId).data;
  return (
    <RowGroup>
      <ListRow
        icon="lock-closed-outline"
        title={person?.fullName ?? t('health.note.title')}
        subtitle={t('health.note.dated', { date: formatDate(notedAt) })}
        onPress={() => navigation.navigate('MedicalNoteDetail', { id })}
      />
    </RowGroup>
  );
}

export function MedicalReviewListScreen(): ReactElement {
  const t = useTranslate();
  const notes = usePagedReplicaQuery(listNotesToReview, undefined);
  const hasNotes = Boolean(notes.data?.length);
  return (
    <Screen title={t('health.review.title')}>
      <RecordList
        query={notes}
        header={hasNotes && <Typography tone="neutral">{t('health.review.explanation')}</Typography>}
        renderItem={(note) => <NoteCard note={note} />}
        empty={{
          icon: 'checkmark-circle-outline',
          title: t('health.review.emptyTitle'),
          message: t('health.review.emptyMessage'),
        }}
      />
    </Screen>
  );
}

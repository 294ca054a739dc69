import type { ReactElement } from 'react';
import { FileRow } from '@/components/FileRow';
import { PersonRow } from '@/components/PersonRow';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { buildMedicalNoteDeletion, type MedicalNote } from '@/models/medicalNotes';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { MedicalReviewCard } from './MedicalReviewCard';

function MedicalNoteDetail({ note }: { note: MedicalNote }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getMemberName = useMemberNames();
  const person = useRecord('person', note.personId).data;
  const canEdit = useCanEdit('medicalNote:write', person);

  return (
    <DetailLayout
      title={t('health.note.title')}
      type="medicalNote"
      record={note}
      canEdit={canEdit}
      onEdit={() => navigation.navigate('MedicalNoteForm', { id: note.id })}
      deletion={buildMedicalNoteDeletion(note)}
    >
      <Banner tone="info" icon="lock-closed-outline" message={t('health.note.confidential')} />
      <RowGroup>{person && <PersonRow person={person} />}</RowGroup>
      <Card>
        <Typography variant="label" tone="neutral">
          {joinParts(formatDate(note.notedAt), getMemberName(note.createdBy))}
        </Typography>
        <Typography selectable>{note.text}</Typography>
      </Card>
      {note.pendingRedactions && <MedicalReviewCard noteId={note.id} texts={note.pendingRedactions} />}
      <RowGroup>
        {note.fileUrls.map((url, index) => (
          <FileRow key={url} url={url} title={t('health.note.file', { number: index + 1 })} />
        ))}
      </RowGroup>
    </DetailLayout>
  );
}

export function MedicalNoteDetailScreen({ route }: ScreenProps<'MedicalNoteDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="medicalNote" id={route.params.id} title={t('health.note.title')}>
      {(note) => <MedicalNoteDetail note={note} />}
    </RecordLoader>
  );
}

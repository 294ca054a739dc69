import type { ReactElement } from 'react';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { SyncBadge } from '@/components/SyncBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames } from '@/hooks/useNames';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listMedicalNotes } from '@/models/medicalNotes';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';

/** The rows show no findings, so that the physician can show the surrounding screen to a manager. */
export function MedicalNotesSection({ personId }: { personId: string }): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getMemberName = useMemberNames();
  const canRead = usePermission('medicalNote:read');
  const canAdd = useCanEdit('medicalNote:write', useRecord('person', personId).data);
  const query = useReplicaQuery(listMedicalNotes, personId);
  if (!canRead) return null;
  if (!query.data) return <QueryFallback query={query} cardCount={1} />;

  return (
    <>
      <SectionHeader
        title={t('health.note.section')}
        action={
          canAdd && {
            label: t('health.note.add'),
            icon: 'add',
            onPress: () => navigation.navigate('MedicalNoteForm', { personId }),
          }
        }
      />
      <RowGroup>
        {query.data.length === 0 && (
          <ListRow
            icon="lock-closed-outline"
            iconTone="neutral"
            title={t('health.note.none')}
            subtitle={t('health.note.confidential')}
          />
        )}
        {query.data.map(({ id, notedAt, createdBy, fileUrls, syncState }) => (
          <ListRow
            key={id}
            icon="lock-closed-outline"
            title={t('health.note.dated', { date: formatDate(notedAt) })}
            subtitle={joinParts(
              getMemberName(createdBy),
              fileUrls.length > 0 && t('common.fileCount', { count: fileUrls.length }),
            )}
            badges={syncState !== 'synced' && <SyncBadge state={syncState} />}
            onPress={() => navigation.navigate('MedicalNoteDetail', { id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

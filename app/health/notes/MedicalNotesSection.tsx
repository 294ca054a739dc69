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
import { hasUngrantedNotes } from '@/models/medicalAccess';
import { listMedicalNotes } from '@/models/medicalNotes';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { useMedicalAccess } from '../access/useMedicalAccess';

/** The rows show no findings, so that the physician can show the surrounding screen to a manager. */
function MedicalNotes({ personId }: { personId: string }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getMemberName = useMemberNames();
  const canAdd = useCanEdit('medicalNote:write', useRecord('person', personId).data);
  const query = useReplicaQuery(listMedicalNotes, personId);
  const access = useMedicalAccess();
  // A phone that could not fetch the access must not claim that no notes exist.
  const isIncomplete = access.data ? hasUngrantedNotes(access.data) : Boolean(access.error);
  const hasLockedOwnNotes = access.data?.hasLockedOwnNotes;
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
        {query.data.length === 0 && access.data && !isIncomplete && (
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
        {isIncomplete && (
          <ListRow
            icon="key-outline"
            iconTone="warning"
            title={t(hasLockedOwnNotes ? 'health.access.lockedTitle' : 'health.access.neededTitle')}
            subtitle={t(hasLockedOwnNotes ? 'health.access.lockedHint' : 'health.access.neededMessage')}
            onPress={() => navigation.navigate('MedicalAccess')}
          />
        )}
      </RowGroup>
    </>
  );
}

export function MedicalNotesSection({ personId }: { personId: string }): ReactElement | null {
  return usePermission('medicalNote:read') ? <MedicalNotes personId={personId} /> : null;
}

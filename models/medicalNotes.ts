import sql from 'sql-template-tag';
import { translateKey as t } from '@/locales/i18n';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, Schemas } from '@/types/api';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type MedicalNote = LocalRecord<'medicalNote'>;

const MEDICAL_NOTES: Collection<'medicalNote'> = { type: 'medicalNote', path: '/medical-notes' };
const NEEDS_REVIEW = sql`body ->> 'pendingRedactions' IS NOT NULL`;

export function listMedicalNotes(replica: Replica, personId: string): Promise<MedicalNote[]> {
  return replica.listRecords('medicalNote', {
    where: sql`body ->> 'personId' = ${personId}`,
    orderBy: sql`body ->> 'notedAt' DESC, body ->> 'createdAt' DESC`,
  });
}

export function listNotesToReview(replica: Replica, _filter: undefined, page: Page): Promise<MedicalNote[]> {
  return replica.listRecords('medicalNote', { where: NEEDS_REVIEW, orderBy: sql`body ->> 'notedAt' DESC, id`, page });
}

export function countNotesToReview(replica: Replica): Promise<number> {
  return replica.countRecords('medicalNote', { where: NEEDS_REVIEW });
}

function formatNoteTitle({ notedAt }: Schemas['MedicalNoteFields']): string {
  return joinParts(t('health.note.title'), formatDate(notedAt));
}

export function buildMedicalNoteSave(
  target: EditTarget<'medicalNote'>,
  fields: Required<Schemas['MedicalNoteFields']>,
): WriteRequest {
  return buildSave(MEDICAL_NOTES, target, { fields, title: formatNoteTitle(fields), newRecord: fields });
}

export function buildMedicalNoteDeletion(note: MedicalNote): WriteRequest {
  return buildDeletion(MEDICAL_NOTES, note.id, formatNoteTitle(note));
}

export function buildMedicalReview(id: string, body: Schemas['MedicalReviewInput']): OnlineRequest {
  return { method: 'POST', path: `${MEDICAL_NOTES.path}/${id}/review`, body };
}

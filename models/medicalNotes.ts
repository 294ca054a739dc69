import sql from 'sql-template-tag';
import { translateKey as t } from '@/locales/i18n';
import type { Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type MedicalNote = LocalRecord<'medicalNote'>;

const MEDICAL_NOTES: Collection<'medicalNote'> = { type: 'medicalNote', path: '/medical-notes' };

export function listMedicalNotes(replica: Replica, personId: string): Promise<MedicalNote[]> {
  return replica.listRecords('medicalNote', {
    where: sql`body ->> 'personId' = ${personId}`,
    orderBy: sql`body ->> 'notedAt' DESC, body ->> 'createdAt' DESC`,
  });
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

import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

const QUALIFICATIONS: Collection<'qualification'> = { type: 'qualification', path: '/qualifications' };

export function buildQualificationSave(
  target: EditTarget<'qualification'>,
  fields: Schemas['QualificationFields'],
): WriteRequest {
  return buildSave(QUALIFICATIONS, target, {
    fields,
    title: fields.kind,
    newRecord: { number: null, expiresAt: null, isSuperseded: false, ...fields },
  });
}

export function buildQualificationDeletion({ id, kind }: LocalRecord<'qualification'>): WriteRequest {
  return buildDeletion(QUALIFICATIONS, id, kind);
}

import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';

export const EXAMINATION_FIELDS: Omit<Schemas['ExaminationFields'], 'personId'> = {
  kind: 'periodic',
  examinedAt: '2025-06-01',
  result: 'fit',
  nextDueAt: '2099-06-01',
};

export const MEDICAL_NOTE_FIELDS = { notedAt: '2025-06-01', text: 'Audiometry shows hearing loss at 4 kHz.' };

export function createExamination(
  physician: TestClient,
  personId: string,
  fields: Partial<Schemas['ExaminationInput']> = {},
): Promise<Schemas['Examination']> {
  return physician.createRecord('examinations', { ...EXAMINATION_FIELDS, personId, ...fields });
}

/** The note has one file. */
export async function createMedicalNote(physician: TestClient, personId: string): Promise<Schemas['MedicalNote']> {
  const fileUrls = [await physician.uploadFile()];
  return physician.createRecord('medical-notes', { ...MEDICAL_NOTE_FIELDS, personId, fileUrls });
}

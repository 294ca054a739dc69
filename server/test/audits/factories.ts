import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';

export const AUDIT_FIELDS: Schemas['AuditFields'] = {
  module: 'safety',
  date: '2027-01-04',
  result: 'pass',
  nextDueAt: '2099-01-04',
};

export const CHECKLIST_FIELDS: Schemas['ChecklistFields'] = {
  module: 'safety',
  name: 'Fire safety',
  sections: [{ title: 'Exits', questions: [{ text: 'Are all exits clear?' }] }],
};

/** One section with a question per answer. */
export function buildSections(...answers: Schemas['AuditQuestion']['answer'][]): Schemas['AuditSection'][] {
  return [{ title: 'Exits', questions: answers.map((answer) => ({ text: 'Are all exits clear?', answer })) }];
}

export function buildSectionsWithPhotos(photoUrls: string[]): Schemas['AuditSection'][] {
  return [{ title: 'Exits', questions: [{ text: 'Are all exits clear?', answer: 'fail', photoUrls }] }];
}

export function createAudit(
  client: TestClient,
  fields: Partial<Schemas['AuditInput']> = {},
): Promise<Schemas['Audit']> {
  return client.createRecord('audits', { ...AUDIT_FIELDS, ...fields });
}

export function createChecklist(
  client: TestClient,
  fields: Partial<Schemas['ChecklistInput']> = {},
): Promise<Schemas['Checklist']> {
  return client.createRecord('checklists', { ...CHECKLIST_FIELDS, ...fields });
}

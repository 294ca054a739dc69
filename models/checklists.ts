import sql from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Checklist = LocalRecord<'checklist'>;

const CHECKLISTS: Collection<'checklist'> = { type: 'checklist', path: '/checklists' };

/** Alphabetical, with the archived ones last. */
export function listChecklists(
  replica: Replica,
  { module, search }: { module: Checklist['module']; search?: string },
  page?: Page,
): Promise<Checklist[]> {
  return replica.listRecords('checklist', {
    where: sql`body ->> 'module' = ${module}`,
    search,
    page,
    orderBy: sql`body ->> 'isArchived', sort_key`,
  });
}

export function countQuestions(sections: { questions: unknown[] }[]): number {
  return sections.reduce((count, section) => count + section.questions.length, 0);
}

export function buildChecklistSave(target: EditTarget<'checklist'>, fields: Schemas['ChecklistFields']): WriteRequest {
  return buildSave(CHECKLISTS, target, {
    fields,
    title: fields.name,
    newRecord: { unitId: null, intervalMonths: null, starterKey: null, isArchived: false, ...fields },
  });
}

export function buildChecklistDeletion(checklist: Checklist): WriteRequest {
  return buildDeletion(CHECKLISTS, checklist.id, checklist.name);
}

import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { createId } from '@/utils/ids';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type PpeFormValues = Schemas['PpeItemFields'] & { personIds: string[] };

export const MAX_RECIPIENT_COUNT = 500;

const PPE_ISSUES: Collection<'ppeIssue'> = { type: 'ppeIssue', path: '/ppe-issues' };

/** One record per person, in one request. */
export function buildPpeIssueSave(target: EditTarget<'ppeIssue'>, { personIds, ...item }: PpeFormValues): WriteRequest {
  const sharedFields = { replaceBy: null, isSuperseded: false, ...item };
  const [personId] = personIds;
  if (personId && personIds.length === 1) {
    return buildSave(PPE_ISSUES, target, {
      fields: { ...item, personId },
      title: item.item,
      newRecord: { ...sharedFields, personId },
    });
  }

  const issues = personIds.map((recipientId, index) => ({
    id: index === 0 ? target.id : createId(),
    personId: recipientId,
  }));
  return {
    method: 'POST',
    path: PPE_ISSUES.path,
    body: { ...item, issues } satisfies Schemas['PpeDistributionInput'],
    recordType: 'ppeIssue',
    recordId: target.id,
    title: item.item,
    overlays: issues.map((issue) => ({
      type: 'ppeIssue',
      id: issue.id,
      kind: 'create',
      fields: { ...sharedFields, ...issue },
    })),
  };
}

export function buildPpeIssueDeletion({ id, item }: LocalRecord<'ppeIssue'>): WriteRequest {
  return buildDeletion(PPE_ISSUES, id, item);
}

import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { createId } from '@/utils/ids';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type PpeFormValues = Schemas['PpeItemFields'] & { personIds: string[] };

export const MAX_RECIPIENT_COUNT = 500;

const PPE_ISSUES: Collection<'ppeIssue'> = { type: 'ppeIssue', path: '/ppe-issues' };

const NEW_ISSUE_FIELDS = { replaceBy: null, isSuperseded: false };

/** One record per person, in one request. People in `refusedIssues` keep their record ids, which later writes may name. */
export function buildPpeDistribution(
  { personIds, ...item }: PpeFormValues,
  refusedIssues: Schemas['PpeDistributionInput']['issues'] = [],
): WriteRequest {
  const issues = personIds.map(
    (personId) => refusedIssues.find((issue) => issue.personId === personId) ?? { id: createId(), personId },
  );
  if (!issues[0]) throw new Error('personIds is empty; expected at least one id.');
  return {
    method: 'POST',
    path: PPE_ISSUES.path,
    body: { ...item, issues } satisfies Schemas['PpeDistributionInput'],
    recordType: 'ppeIssue',
    recordId: issues[0].id,
    title: item.item,
    overlays: issues.map((issue) => ({
      type: 'ppeIssue',
      id: issue.id,
      kind: 'create',
      fields: { ...NEW_ISSUE_FIELDS, ...item, ...issue },
    })),
  };
}

/** A PUT for one person, and a distribution for several. */
export function buildPpeIssueSave(target: EditTarget<'ppeIssue'>, values: PpeFormValues): WriteRequest {
  const { personIds, ...item } = values;
  const [personId] = personIds;
  if (!personId || personIds.length > 1) return buildPpeDistribution(values);
  const fields = { ...item, personId };
  return buildSave(PPE_ISSUES, target, { fields, title: item.item, newRecord: { ...NEW_ISSUE_FIELDS, ...fields } });
}

export function buildPpeIssueDeletion({ id, item }: LocalRecord<'ppeIssue'>): WriteRequest {
  return buildDeletion(PPE_ISSUES, id, item);
}

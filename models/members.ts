import sql from 'sql-template-tag';
import type { Replica } from '@/services/database/replica';
import type { LocalRecord } from '@/types/api';

export type Member = LocalRecord<'member'>;

export async function getMemberNames(replica: Replica): Promise<Record<string, string>> {
  return Object.fromEntries((await replica.listRecords('member')).map((member) => [member.id, member.name]));
}

/** The members who can be the assignee, owner or approver of a record in `unitId`. */
export async function listAssignableMembers(replica: Replica, unitId: string | null): Promise<Member[]> {
  const members = await replica.listRecords('member', { where: sql`body ->> 'hasAccess'` });
  const unit = await replica.findRecord('unit', unitId);
  if (!unit) return members;
  return members.filter(({ unitScope }) => unitScope.length === 0 || unitScope.some((id) => unit.pathIds.includes(id)));
}

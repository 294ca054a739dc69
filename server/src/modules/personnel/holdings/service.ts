import type { Schemas } from '../../../api.js';
import type { AuditEvent } from '../../../sync/audit.js';
import type { WriteContext } from '../../../sync/context.js';
import { markRecordsChanged } from '../../../sync/queries.js';
import {
  type EmploymentEnd,
  type EndedRecord,
  endPpeIssues,
  endResponsibilities,
  endTeamMemberships,
} from './queries.js';

/** Built without reading the records back, because HR reads neither duties nor teams. */
function addAuditEvents(
  context: WriteContext,
  records: EndedRecord[],
  event: Pick<AuditEvent, 'action' | 'recordType' | 'fieldChanges'>,
): void {
  context.auditEvents.push(...records.map(({ id, title }) => ({ ...event, recordId: id, recordTitle: title })));
}

async function endEquipmentAndDuties(context: WriteContext, end: EmploymentEnd): Promise<void> {
  const event = { action: 'end', fieldChanges: { endedAt: { from: null, to: end.endedAt } } };
  addAuditEvents(context, await endPpeIssues(context, end), { ...event, recordType: 'ppeIssue' });
  addAuditEvents(context, await endResponsibilities(context, end), { ...event, recordType: 'responsibility' });
}

async function removeFromTeams(context: WriteContext, end: EmploymentEnd): Promise<void> {
  const teams = await endTeamMemberships(context, end);
  const teamIds = teams.map((team) => team.id);
  await markRecordsChanged(context, 'emergencyTeam', teamIds);
  addAuditEvents(context, teams, { action: 'endMembership', recordType: 'emergencyTeam', fieldChanges: {} });
}

/** Ends equipment, duties and team memberships if the change from `before` to `after` is a termination or a rehire. */
export async function endPastHoldings(
  context: WriteContext,
  before: Schemas['Person'],
  after: Schemas['Person'],
): Promise<void> {
  const personId = after.id;
  if (after.status === 'terminated' && after.terminationDate && before.status !== 'candidate') {
    await endEquipmentAndDuties(context, { personId, endedAt: after.terminationDate });
  }
  const wasEmployed = before.status === 'active' || before.status === 'terminationPending';
  if (!wasEmployed && after.status === 'active' && before.terminationDate) {
    const endedAt = before.terminationDate;
    // A record of the earlier employment can have been synced after the termination.
    await endEquipmentAndDuties(context, { personId, endedAt, maxDate: endedAt });
    // Until the rehire a team lists the person as a former member, so that its editor sees whom to replace.
    await removeFromTeams(context, { personId, endedAt });
  }
}

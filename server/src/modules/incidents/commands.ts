import { requirePermission } from '../../access/permissions.js';
import type { Schemas } from '../../api.js';
import { ConflictError } from '../../http/errors.js';
import type { WriteContext } from '../../sync/context.js';
import { applyCommand, getEditableRecord, getRecord } from '../../sync/records.js';
import { capInstant, getCalendarDate } from '../../utils/dates.js';
import { requireDateOrder } from '../date-order.js';
import { incidentType, updateIncidentStatus, updateInvestigation, updateSgkNotice } from './queries.js';

type Incident = Schemas['Incident'];

function requireNotClosed({ id, status }: Incident): void {
  if (status === 'closed') throw new ConflictError('incident_closed', `Incident ${id} has status closed.`);
}

export async function investigateIncident(
  context: WriteContext,
  id: string,
  input: Schemas['InvestigationInput'],
): Promise<Incident> {
  requirePermission(context.member, 'incident:investigate');
  const incident = await getEditableRecord(context, incidentType, id);
  requireNotClosed(incident);
  return applyCommand(context, incidentType, incident, 'investigate', () => updateInvestigation(context, id, input));
}

/** A near miss may be closed without an investigation. */
export async function closeIncident(
  context: WriteContext,
  id: string,
  input: Schemas['IncidentClosure'] = {},
): Promise<Incident> {
  requirePermission(context.member, 'incident:investigate');
  const incident = await getEditableRecord(context, incidentType, id);
  requireNotClosed(incident);
  if (incident.type === 'accident' && incident.status !== 'investigated') {
    throw new ConflictError('investigation_required', `Accident ${id} has status open; expected investigated.`);
  }
  if (incident.type === 'accident' && incident.sgkReference === null) {
    throw new ConflictError('sgk_reference_required', `Accident ${id} has no sgkReference.`);
  }
  const closedAt = capInstant(input.closedAt, context.now);
  return applyCommand(context, incidentType, incident, 'close', () =>
    updateIncidentStatus(context, id, 'closed', closedAt),
  );
}

export async function reopenIncident(context: WriteContext, id: string): Promise<Incident> {
  requirePermission(context.member, 'incident:investigate');
  const incident = await getEditableRecord(context, incidentType, id);
  if (incident.status !== 'closed') {
    throw new ConflictError('incident_not_closed', `Incident ${id} has status ${incident.status}; expected closed.`);
  }
  const status = incident.rootCause === null ? 'open' : 'investigated';
  return applyCommand(context, incidentType, incident, 'reopen', () => updateIncidentStatus(context, id, status, null));
}

/** A second call corrects the reference. */
export async function recordSgkNotice(
  context: WriteContext,
  id: string,
  input: Schemas['SgkNoticeInput'],
): Promise<Incident> {
  requirePermission(context.member, 'incident:recordSgkNotice');
  // Members with a unit scope are also mailed about an organization-wide accident, so they may record its reference.
  const incident = await getRecord(context, incidentType, id);
  if (incident.type !== 'accident') {
    throw new ConflictError('incident_not_accident', `Incident ${id} has type ${incident.type}; expected accident.`);
  }
  const accidentDate = getCalendarDate(new Date(incident.occurredAt), context.member.timeZone);
  requireDateOrder('sgkReportedAt', accidentDate, input.sgkReportedAt, 'notice_before_accident');
  const reportedAt = input.sgkReportedAt ?? getCalendarDate(context.now, context.member.timeZone);
  return applyCommand(context, incidentType, incident, 'recordSgkNotice', () =>
    updateSgkNotice(context, id, input.sgkReference.trim(), reportedAt),
  );
}

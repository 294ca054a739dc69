import type { AuditEvent } from '../../../sync/audit.js';

const IDENTITY_FIELDS = new Set(['nationalId', 'birthDate', 'phone', 'email']);

/** Moves the restricted fields of a `person` event into a `personIdentity` event, because every role reads the former. */
export function splitPersonEvent(event: AuditEvent): AuditEvent[] {
  const changes = Object.entries(event.fieldChanges);
  const jobChanges = changes.filter(([field]) => !IDENTITY_FIELDS.has(field));
  const identityChanges = changes.filter(([field]) => IDENTITY_FIELDS.has(field));

  const events: AuditEvent[] = [];
  if (jobChanges.length > 0) events.push({ ...event, fieldChanges: Object.fromEntries(jobChanges) });
  if (identityChanges.length > 0) {
    events.push({ ...event, recordType: 'personIdentity', fieldChanges: Object.fromEntries(identityChanges) });
  }
  return events;
}

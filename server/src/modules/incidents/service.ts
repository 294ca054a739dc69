import { requirePermission } from '../../access/permissions.js';
import { requireWritableUnit } from '../../access/scope.js';
import type { Schemas } from '../../api.js';
import type { WriteContext } from '../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../sync/records.js';
import { attachFiles } from '../files/service.js';
import { notifyMembers } from '../notifications/service.js';
import { incidentType, upsertIncident } from './queries.js';

const NOTIFICATION_TITLES = {
  nearMiss: { en: 'New near miss', tr: 'Yeni ramak kala bildirimi' },
  accident: { en: 'New work accident', tr: 'Yeni iş kazası bildirimi' },
};

function notifyNewIncident(context: WriteContext, id: string, type: Schemas['Incident']['type']): Promise<void> {
  const titles = NOTIFICATION_TITLES[type];
  return notifyMembers(context, {
    recipients: { roles: ['admin', 'safety', 'hr'] },
    category: 'incident',
    link: { type: incidentType, id },
    text: {
      en: { title: titles.en, body: `Reported by ${context.member.name}` },
      tr: { title: titles.tr, body: `Bildiren: ${context.member.name}` },
    },
  });
}

export async function saveIncident(
  context: WriteContext,
  id: string,
  input: Schemas['IncidentInput'],
): Promise<Saved<Schemas['Incident']>> {
  requirePermission(context.member, 'incident:write');
  await requireWritableUnit(context, input.unitId);
  return saveRecord(context, incidentType, id, input, async (edit, existing) => {
    await upsertIncident(context, edit, input);
    await attachFiles(context, incidentType, id, input.photoUrls ?? []);
    if (!existing) await notifyNewIncident(context, id, input.type);
  });
}

export async function deleteIncident(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'incident:write');
  await deleteRecord(context, incidentType, id);
}

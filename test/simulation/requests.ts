import { randomUUID } from 'node:crypto';
import { buildActionCompletion, buildActionDeletion, buildActionSave, buildActionStart } from '@/models/actions';
import {
  buildAttendanceDeletion,
  buildAttendanceMarks,
  buildAttendeeAddition,
  listAttendees,
} from '@/models/attendances';
import { buildIncidentDeletion, buildIncidentSave } from '@/models/incidents';
import { findRiskAnalysis } from '@/models/riskAnalyses';
import { buildRiskItemDeletion, buildRiskItemSave, findItemAndAnalysis } from '@/models/riskItems';
import type { Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import { ACTION_DUE_DATE, INCIDENT_FIELDS, type Organization } from './organization';
import type { SaveStep } from './steps';

/** What a screen has when its user saves. */
export interface ScreenContext {
  organization: Organization;
  replica: Replica;
  previousDescriptions: Map<string, string>;
  now: Date;
  /** The id of the record that the step's `recordIndex` selects. */
  selectRecordId(type: 'incident' | 'action' | 'riskItem'): Promise<string | undefined>;
  /** Resolves to the photo's URL. */
  takePhoto(): Promise<string>;
}

/** Null if the phone's screens would not offer the operation. Every text in a request is unique. */
type RequestBuilder = (context: ScreenContext, step: SaveStep) => Promise<WriteRequest | null>;

const buildIncidentRequest: RequestBuilder = async (context, { operation, unitIndex, hasAttachment }) => {
  const existing =
    operation === 'create'
      ? null
      : await context.replica.findRecord('incident', await context.selectRecordId('incident'));
  if (operation === 'delete') return existing && buildIncidentDeletion(existing);
  if (operation === 'edit' && !existing) return null;

  const description = randomUUID();
  if (existing) context.previousDescriptions.set(description, existing.description);
  const { unitId } = context.organization.units[unitIndex]!;
  const photoUrls = [...(existing?.photoUrls ?? []), ...(hasAttachment ? [await context.takePhoto()] : [])];
  return buildIncidentSave(
    { id: existing?.id ?? randomUUID(), existing },
    { ...INCIDENT_FIELDS, description, unitId, photoUrls },
  );
};

const buildActionRequest: RequestBuilder = async (context, { operation, unitIndex }) => {
  const { organization, replica } = context;
  const fields = {
    module: 'safety',
    description: randomUUID(),
    ownerUserId: replica.userId,
    dueAt: ACTION_DUE_DATE,
    unitId: organization.units[unitIndex]!.unitId,
  } as const;
  if (operation === 'create') {
    const sourceId = await context.selectRecordId('incident');
    const source = sourceId ? ({ sourceType: 'incident', sourceId } as const) : {};
    return buildActionSave({ id: randomUUID(), existing: null }, { ...fields, ...source });
  }

  const existing = await replica.findRecord('action', await context.selectRecordId('action'));
  if (!existing) return null;
  if (operation === 'edit') return buildActionSave({ id: existing.id, existing }, fields);
  if (operation === 'delete') return buildActionDeletion(existing);
  if (operation === 'start') return existing.status === 'open' ? buildActionStart(existing) : null;
  if (existing.status === 'done') return null;
  const evidence = { text: randomUUID(), photoUrls: [await context.takePhoto()] };
  return buildActionCompletion(existing, randomUUID(), evidence, context.now);
};

const buildRiskItemRequest: RequestBuilder = async (context, { operation, unitIndex, hasAttachment }) => {
  const { organization, replica } = context;
  const action = { id: randomUUID(), description: randomUUID(), ownerUserId: replica.userId, dueAt: ACTION_DUE_DATE };
  // A high score, which the server refuses without an action.
  const content = { hazard: randomUUID(), likelihood: 5, severity: 5 };
  if (operation === 'create') {
    const { analysisId } = organization.units[unitIndex]!;
    const analysis = await findRiskAnalysis(replica, analysisId);
    return (
      analysis && buildRiskItemSave({ id: randomUUID(), existing: null }, analysis, { ...content, analysisId, action })
    );
  }

  const id = await context.selectRecordId('riskItem');
  const { item, analysis } = (id && (await findItemAndAnalysis(replica, { id }))) || {};
  if (!item || !analysis) return null;
  if (operation === 'delete') return buildRiskItemDeletion(item);
  // In the form of a refused item, a new action would replace the refused one.
  const hasNewAction = hasAttachment && item.syncState !== 'rejected';
  const fields = { ...content, analysisId: analysis.id, ...(hasNewAction && { action }) };
  return buildRiskItemSave({ id: item.id, existing: item }, analysis, fields);
};

const buildAttendanceRequest: RequestBuilder = async ({ organization, replica, now }, { operation, recordIndex }) => {
  const { trainingId, units } = organization;
  const { personId } = units[(recordIndex ?? 0) % units.length]!;
  const training = await replica.findRecord('training', trainingId);
  if (!training) return null;
  if (operation === 'add') return buildAttendeeAddition(training, [personId]);
  if (operation === 'delete') {
    const attendees = await listAttendees(replica, { trainingId, view: 'all' });
    const attendee = attendees.find((candidate) => candidate.personId === personId);
    return attendee ? buildAttendanceDeletion(attendee) : null;
  }
  const present = operation === 'markPresent';
  return buildAttendanceMarks(training, { personIds: [personId], present, markedAt: now.toISOString() });
};

export const REQUEST_BUILDERS: Record<SaveStep['type'], RequestBuilder> = {
  incident: buildIncidentRequest,
  action: buildActionRequest,
  riskItem: buildRiskItemRequest,
  attendance: buildAttendanceRequest,
};

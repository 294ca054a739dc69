import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { actionsFeature } from '@/app/actions/manifest';
import { incidentsFeature } from '@/app/incidents/manifest';
import { risksFeature } from '@/app/safety/risks/manifest';
import { trainingsFeature } from '@/app/safety/trainings/manifest';
import { syncFeature } from '@/app/sync/manifest';
import { visitsFeature } from '@/app/visits/manifest';
import {
  type Action,
  buildActionCompletion,
  buildActionReturn,
  buildActionSave,
  buildActionStart,
} from '@/models/actions';
import { buildAttendanceMarks } from '@/models/attendances';
import { buildInvestigation } from '@/models/incidents';
import { findRiskAnalysis } from '@/models/riskAnalyses';
import { buildRiskAnalysisCopy, buildRiskAnalysisRevision } from '@/models/riskCopies';
import { listRiskItems } from '@/models/riskItems';
import { buildRecommendationAction } from '@/models/visits';
import { saveDraft } from '@/services/database/drafts';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { FeatureManifest } from '@/types/features';
import { putPerson, putTraining } from '../models/safetyRecords';
import { FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';
import { createOfflinePhone, saveIncident } from '../sync/incidentWrites';
import { NOT_FOUND, renderRefusedCommand } from './refusals';

const SYNCED = { syncState: 'synced' } as const;

/** Has the server refuse `request`, then opens its correction form. */
async function openCorrection(phone: TestPhone, feature: FeatureManifest, request: WriteRequest): Promise<void> {
  await renderRefusedCommand(phone, feature, request, NOT_FOUND);
  fireEvent.press(await screen.findByText('Correct and send'));
}

/** Has the server refuse `request`, then submits its correction form unchanged. */
async function submitCorrection(
  phone: TestPhone,
  feature: FeatureManifest,
  request: WriteRequest,
  submitLabel: string,
): Promise<void> {
  await openCorrection(phone, feature, request);
  fireEvent.press(await screen.findByText(submitLabel));
  await screen.findByText('Nothing is waiting');
}

it('reopens a closed incident before sending its investigation again', async () => {
  const server = new FakeServer();
  const { id } = server.putRecord('incident', { description: 'A hose leaked.', status: 'closed', rootCause: null });
  const phone = await new TestPhone(server).signIn();
  const input = { rootCause: 'The clamp was worn.', rootCauseCategory: 'equipment' } as const;
  const request = buildInvestigation({ id, existing: null }, input, phone.replica.userId);

  await submitCorrection(phone, incidentsFeature, request, 'Reopen and save');

  expect(server.writes).toMatchObject([
    { path: `/incidents/${id}/reopen` },
    { path: `/incidents/${id}/investigate`, body: input },
  ]);
});

it.each([
  ['evidence', (action: Action) => buildActionCompletion(action, randomUUID(), { text: 'Bolts checked.' }, new Date())],
  ['return reason', (action: Action) => buildActionReturn(action, 'Bolts checked.')],
])('saves the %s of an action that was verified meanwhile as a comment', async (_name, buildRequest) => {
  const server = new FakeServer();
  const action = server.putRecord('action', {
    description: 'Fit a guard',
    status: 'verified',
    completedAt: '2026-03-02',
  });
  const phone = await new TestPhone(server).signIn();
  for (const form of ['actionComment', 'actionCompletion']) {
    const draft = { key: `${form}:${action.id}`, recordId: randomUUID(), values: { text: 'Unrelated' }, savedAt: '' };
    await saveDraft(phone.workspace.database, server.orgId, draft);
  }

  await submitCorrection(phone, actionsFeature, buildRequest({ ...action, ...SYNCED }), 'Save as a comment');

  expect(server.writes).toMatchObject([{ body: { actionId: action.id, text: 'Bolts checked.' } }]);
});

describe('completion of a returned action', () => {
  const EVIDENCE = { text: 'Bolts checked.' };

  /** The action has no returnCount, like one that was synced before the field existed. */
  async function createPhoneWithAction(status: Action['status']): Promise<{ phone: TestPhone; action: Action }> {
    const server = new FakeServer();
    const action = server.putRecord('action', { description: 'Fit a guard', status, completedAt: null });
    return { phone: await new TestPhone(server).signIn(), action: { ...action, ...SYNCED } };
  }

  async function createOutdatedCompletion(): Promise<{ phone: TestPhone; request: WriteRequest }> {
    const { phone, action } = await createPhoneWithAction('open');
    phone.server.putRecord('action', { ...action, status: 'inProgress', returnCount: 1 });
    phone.server.putRecord('actionComment', { actionId: action.id, kind: 'returnReason', text: 'The guard is loose.' });
    return { phone, request: buildActionCompletion(action, randomUUID(), EVIDENCE, new Date()) };
  }

  it('has returnCount 0 if it was made before the first return', async () => {
    const { request } = await createOutdatedCompletion();

    expect(request.body).toMatchObject({ returnCount: 0 });
  });

  it('shows the return reason in its correction form', async () => {
    const { phone, request } = await createOutdatedCompletion();

    await openCorrection(phone, actionsFeature, request);

    expect(await screen.findByText('The guard is loose.')).toBeOnTheScreen();
  });

  it('is sent again with its evidence and the current returnCount', async () => {
    const { phone, request } = await createOutdatedCompletion();
    await openCorrection(phone, actionsFeature, request);

    fireEvent.press(await screen.findByRole('button', { name: 'Mark as done' }));

    await screen.findByText('Nothing is waiting');
    expect(phone.server.writes).toMatchObject([{ body: { ...EVIDENCE, returnCount: 1 } }]);
  });

  it('counts a return that is still queued on the same phone', async () => {
    const { phone, action } = await createPhoneWithAction('done');
    await phone.setOnline(false);
    await phone.queueWrite(buildActionReturn(action, 'The guard is loose.'));
    const returnedAction = (await phone.replica.findRecord('action', action.id))!;

    const request = buildActionCompletion(returnedAction, randomUUID(), EVIDENCE, new Date());

    expect(request.body).toMatchObject({ returnCount: 1 });
  });
});

it('sends attendance marks again without a deleted person, and keeps their time', async () => {
  const server = new FakeServer();
  const training = putTraining(server);
  const person = putPerson(server);
  const phone = await new TestPhone(server).signIn();
  const marks = { personIds: [randomUUID(), person.id], present: true, markedAt: '2026-03-02T08:00:00.000Z' };

  await submitCorrection(phone, trainingsFeature, buildAttendanceMarks(training, marks), 'Save');

  expect(server.writes).toMatchObject([{ body: { ...marks, personIds: [person.id] } }]);
});

it('sends the copy of a risk analysis again with its id, unit and dates', async () => {
  const server = new FakeServer();
  const { id } = server.putRecord('riskAnalysis', { title: 'Paint shop', method: 'matrix', unitId: null });
  const unit = server.putRecord('unit', { name: 'Packaging', parentId: null });
  const phone = await new TestPhone(server).signIn();
  const source = (await findRiskAnalysis(phone.replica, id))!;
  const destination = { unitId: unit.id, date: '2026-03-02', nextReviewAt: '2026-09-15' };
  const request = buildRiskAnalysisCopy(source, [], destination, { ownerUserId: randomUUID(), dueAt: '2026-03-16' });

  await submitCorrection(phone, risksFeature, request, 'Create copies');

  expect(server.writes).toMatchObject([{ body: request.body }]);
});

it("sends a recommendation's action again with its id and plan", async () => {
  const server = new FakeServer();
  const recommendation = { id: randomUUID(), text: 'Ventilate the charging area' };
  const visit = server.putRecord('visit', { unitId: null, recommendations: [recommendation], actionIds: {} });
  const phone = await new TestPhone(server).signIn();
  const action = { id: randomUUID(), description: 'Fit a fan', ownerUserId: randomUUID(), dueAt: '2026-03-16' };
  const request = buildRecommendationAction({ ...visit, ...SYNCED }, recommendation.id, action);

  await submitCorrection(phone, visitsFeature, request, 'Save action');

  expect(server.writes).toMatchObject([{ body: request.body }]);
});

describe('revision of a risk analysis', () => {
  const DATES = { date: '2026-03-02', nextReviewAt: '2026-09-15' };
  const ORIGIN_ID = randomUUID();

  function putRevision(server: FakeServer, fields: Partial<Schemas['RiskAnalysis']>): { id: string; itemId: string } {
    const { id } = server.putRecord('riskAnalysis', { title: 'Paint shop', method: 'matrix', unitId: null, ...fields });
    const item = server.putRecord('riskItem', { analysisId: id, originId: ORIGIN_ID, hazard: 'Solvent vapour' });
    return { id, itemId: item.id };
  }

  async function createRevisionRequest(): Promise<{ phone: TestPhone; previousId: string; request: WriteRequest }> {
    const server = new FakeServer();
    const { id } = putRevision(server, { status: 'approved', revision: 1 });
    const phone = await new TestPhone(server).signIn();
    const previous = (await findRiskAnalysis(phone.replica, id))!;
    const items = await listRiskItems(phone.replica, { analysisId: id });
    return { phone, previousId: id, request: buildRiskAnalysisRevision(previous, items, DATES) };
  }

  it('is sent again with its dates and ids', async () => {
    const { phone, request } = await createRevisionRequest();

    await submitCorrection(phone, risksFeature, request, 'Start a revision');

    expect(phone.server.writes).toMatchObject([{ path: request.path, body: request.body }]);
  });

  it('starts from the revision that was approved meanwhile, and keeps its ids', async () => {
    const { phone, previousId, request } = await createRevisionRequest();
    const latest = putRevision(phone.server, { status: 'approved', revision: 2, previousId });

    await submitCorrection(phone, risksFeature, request, 'Start a revision');

    const items = [{ sourceId: latest.itemId, id: request.overlays[1]?.id }];
    expect(phone.server.writes).toMatchObject([
      { path: `/risk-analyses/${latest.id}/revise`, body: { id: request.recordId, items } },
    ]);
  });

  it('cannot be sent while another draft revision exists', async () => {
    const { phone, previousId, request } = await createRevisionRequest();
    putRevision(phone.server, { status: 'draft', revision: 2, previousId });

    await openCorrection(phone, risksFeature, request);

    expect(await screen.findByText(/Revision 2 is already being prepared/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start a revision' })).toBeDisabled();
  });
});

/** Queues an incident, an action of it and the action's start, and has the incident refused. */
async function createPhoneWithBlockedAction(): Promise<TestPhone> {
  const phone = await createOfflinePhone();
  const source = { module: 'safety', sourceType: 'incident', sourceId: await saveIncident(phone) } as const;
  const plan = { description: 'Fit a guard', ownerUserId: phone.replica.userId, dueAt: '2026-03-16' };
  const id = randomUUID();
  await phone.queueWrite(buildActionSave({ id, existing: null }, { ...source, ...plan }));
  await phone.queueWrite(buildActionStart((await phone.replica.findRecord('action', id))!));
  phone.server.failOnce(/^PUT .*incidents/, { status: 404, code: 'not_found' });
  await phone.setOnline(true);
  return phone;
}

it("shows the start of a refused incident's action as blocked, like the action", async () => {
  renderScreen(await createPhoneWithBlockedAction(), syncFeature, 'Sync');

  expect(await screen.findAllByText('Waits for an entry that needs your attention')).toHaveLength(2);
});

it('does not count a blocked entry among those that are sent on reconnecting', async () => {
  const phone = await createPhoneWithBlockedAction();
  await phone.setOnline(false);
  await saveIncident(phone);

  renderScreen(phone, syncFeature, 'Sync');

  expect(await screen.findByText('1 is sent as soon as you reconnect.')).toBeOnTheScreen();
});

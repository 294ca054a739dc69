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
import { buildRiskAnalysisCopy } from '@/models/riskCopies';
import { buildRecommendationAction } from '@/models/visits';
import { saveDraft } from '@/services/database/drafts';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { FeatureManifest } from '@/types/features';
import { putPerson, putTraining } from '../models/safetyRecords';
import { FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';
import { createOfflinePhone, saveIncident } from '../sync/incidentWrites';

const SYNCED = { syncState: 'synced' } as const;

/** Has the server refuse `request`, then submits its correction form unchanged. */
async function submitCorrection(
  phone: TestPhone,
  feature: FeatureManifest,
  request: WriteRequest,
  submitLabel: string,
): Promise<void> {
  await phone.setOnline(false);
  await phone.queueWrite(request);
  phone.server.failOnce(/^POST/, { status: 404, code: 'not_found' });
  await phone.setOnline(true);
  renderScreen(phone, { ...feature, ...syncFeature }, 'Sync');
  fireEvent.press(await screen.findByText('Correct and send'));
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

it("shows the start of a refused incident's action as blocked, like the action", async () => {
  const phone = await createOfflinePhone();
  const source = { module: 'safety', sourceType: 'incident', sourceId: await saveIncident(phone) } as const;
  const plan = { description: 'Fit a guard', ownerUserId: phone.replica.userId, dueAt: '2026-03-16' };
  const id = randomUUID();
  await phone.queueWrite(buildActionSave({ id, existing: null }, { ...source, ...plan }));
  await phone.queueWrite(buildActionStart((await phone.replica.findRecord('action', id))!));
  phone.server.failOnce(/^PUT .*incidents/, { status: 404, code: 'not_found' });
  await phone.setOnline(true);

  renderScreen(phone, syncFeature, 'Sync');

  expect(await screen.findAllByText('Waits for an entry that needs your attention')).toHaveLength(2);
});

import { randomUUID } from 'node:crypto';
import { buildAuditReport } from '@/app/audits/auditReport';
import { calculateAuditScore, countAnswers } from '@/models/auditAnswers';
import { buildAuditSave, listRefusedActions } from '@/models/audits';
import { buildChecklistSave } from '@/models/checklists';
import type { EditTarget } from '@/models/writes';
import { SCORE_CASES } from '@/server/test/audits/score-cases';
import type { Report } from '@/services/reports/layout';
import type { Schemas } from '@/types/api';
import { createOfflinePhone } from './sync/incidentWrites';
import type { TestPhone } from './support/testPhone';

const AUDIT_ID = randomUUID();
const CHECKLIST_ID = randomUUID();
const DRAFT_METADATA = { key: 'audit', recordId: AUDIT_ID, savedAt: '2027-01-04T08:00:00.000Z' };
const ANSWERS = ['pass', 'pass', 'fail', 'notApplicable'] as const;

const AUDIT_FIELDS: Required<Schemas['AuditFields']> = {
  module: 'safety',
  title: 'Fire safety',
  checklistId: CHECKLIST_ID,
  unitId: null,
  date: '2027-01-04',
  nextDueAt: null,
  result: 'findings',
  findings: null,
  sections: [{ title: 'Exits', questions: ANSWERS.map((answer) => ({ text: 'Is the exit clear?', answer })) }],
  photoUrls: [],
  lat: null,
  lng: null,
};

function saveAudit(phone: TestPhone, fields = AUDIT_FIELDS, actions: Schemas['NewAction'][] = []): Promise<void> {
  return phone.queueWrite(buildAuditSave({ id: AUDIT_ID, existing: null }, fields, actions));
}

async function saveChecklist(phone: TestPhone, name: string, text: string): Promise<void> {
  const target = { id: CHECKLIST_ID, existing: await phone.replica.findRecord('checklist', CHECKLIST_ID) };
  const sections = [{ title: 'Exits', questions: ANSWERS.map(() => ({ text })) }];
  await phone.queueWrite(buildChecklistSave(target, { module: 'safety', name, sections }));
}

async function buildReport({ replica }: TestPhone): Promise<Report> {
  return buildAuditReport({ replica, loadImages: async () => [] }, (await replica.findRecord('audit', AUDIT_ID))!);
}

it.each(SCORE_CASES)('scores the answers %j as %j', (answers, expectedScore) => {
  const sections = [{ questions: answers.map((answer) => ({ answer })) }];

  expect(calculateAuditScore(countAnswers(sections))).toBe(expectedScore);
});

it('scores an audit that is saved offline', async () => {
  const phone = await createOfflinePhone();

  await saveAudit(phone);

  expect(await phone.replica.findRecord('audit', AUDIT_ID)).toMatchObject({ score: 66 });
});

it('builds the same report after the checklist is edited', async () => {
  const phone = await createOfflinePhone();
  await saveChecklist(phone, 'Fire safety', 'Is the exit clear?');
  await saveAudit(phone);
  const expectedReport = await buildReport(phone);

  await saveChecklist(phone, 'Alarms', 'Is the panel on?');

  expect(await buildReport(phone)).toEqual(expectedReport);
});

describe('a refused audit with an action', () => {
  const action = { id: randomUUID(), description: 'Clear the exit', ownerUserId: randomUUID(), dueAt: '2027-01-20' };
  const questions = [{ text: 'Is the exit clear?', answer: 'fail' as const, actionId: action.id }];
  const fields = { ...AUDIT_FIELDS, sections: [{ title: 'Exits', questions }] };
  let phone: TestPhone;
  let targetBeforeRefusal: EditTarget<'audit'>;

  async function getTarget(): Promise<EditTarget<'audit'>> {
    return { id: AUDIT_ID, existing: await phone.replica.findRecord('audit', AUDIT_ID) };
  }

  beforeEach(async () => {
    phone = await createOfflinePhone();
    await saveAudit(phone, fields, [action]);
    targetBeforeRefusal = await getTarget();
    await phone.syncAll();
    phone.server.failOnce(/^PUT/, { status: 422, code: 'validation_failed' });
    await phone.setOnline(true);
    await phone.setOnline(false);
  });

  it('offers the action to its correction', async () => {
    expect(await listRefusedActions(phone.replica, AUDIT_ID)).toMatchObject([action]);
  });

  it('loses the action if the correction removes it', async () => {
    await phone.queueWrite(buildAuditSave(await getTarget(), AUDIT_FIELDS, []));

    expect(await phone.listUnsentWrites()).toMatchObject([{ state: 'pending', request: { body: { actions: [] } } }]);
  });

  it('keeps the action when a form that was opened before the refusal is saved', async () => {
    await phone.queueWrite(buildAuditSave(targetBeforeRefusal, fields, []));

    expect(await listRefusedActions(phone.replica, AUDIT_ID)).toMatchObject([action]);
  });

  it('keeps the action when a draft without it is saved', async () => {
    const draft = { ...DRAFT_METADATA, values: { actions: [] } };

    await phone.queueWrite(buildAuditSave({ ...(await getTarget()), draft }, fields, []));

    expect(await listRefusedActions(phone.replica, AUDIT_ID)).toMatchObject([action]);
  });

  it('is corrected by a draft that has the action', async () => {
    const draft = { ...DRAFT_METADATA, values: { actions: [action] } };

    await phone.queueWrite(buildAuditSave({ ...(await getTarget()), draft }, fields, [action]));

    expect(await phone.listUnsentWrites()).toMatchObject([{ state: 'pending' }]);
  });
});

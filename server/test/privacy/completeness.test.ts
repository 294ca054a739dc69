import sql, { type Sql } from 'sql-template-tag';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  ORGANIZATION_TABLES,
  OWNERSHIP_POLICIES,
  SEARCHED_TABLES,
} from '../../src/modules/privacy/erasure/table-policies.js';
import { createAction, createActionComment } from '../actions/factories.js';
import { createAudit } from '../audits/factories.js';
import { createDeclaration } from '../hazmat/factories.js';
import { createExamination, MEDICAL_NOTE_FIELDS } from '../health/factories.js';
import {
  approveRequest,
  createCandidate,
  createHireRequest,
  createTerminationRequest,
  setApprovers,
} from '../hr/factories.js';
import { createIncident } from '../incidents/factories.js';
import { createFirm } from '../organization/factories.js';
import { createDocument, createPerson, createPpeIssue, createQualification } from '../personnel/factories.js';
import { createRiskAnalysis } from '../risks/factories.js';
import {
  createCertifiedAttendance,
  createEmergencyTeam,
  createTraining,
  fetchDashboard,
  markAttendance,
} from '../safety/factories.js';
import { JPEG_BYTES, type TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { getRuntime, runQueuedJobs } from '../support/test-server.js';
import { createTask, editTask } from '../tasks/factories.js';
import { dumpDatabase, dumpFileStore, FeedReplica, filterLines } from './dumps.js';
import { buildOwnFields, eraseSubject, SUBJECT } from './factories.js';

const { fullName, nationalId, email, phone } = SUBJECT;
const FORMER_NAME = 'İlkay Gökçeören';
const WORK_EMAIL = 'i.isikci@work.example';
const IDENTIFYING_TEXTS = [
  'İlkay',
  'Işıkçı',
  'Gökçeören',
  nationalId,
  'private.example',
  'work.example',
  '987 65',
  '5329876543',
];

/** Tables outside an erasure's search, each with the reason why it keeps no personal data afterwards. */
const EXEMPT_TABLES = {
  users: 'deleted with the last membership',
  sessions: 'deleted with the account',
  sign_in_codes: 'deleted with the account',
  idempotency_keys: 'deleted with the account',
  pending_result_mails: 'deleted once sent',
  pending_file_deletions: 'random keys',
  rate_limits: 'keyed hashes that expire',
  changes: 'ids',
  socket_io_attachments: 'ids',
  installation: 'no user input',
  migrations: 'no user input',
  record_template: 'always empty',
};

describe('the schema', () => {
  async function listNames(statement: Sql): Promise<string[]> {
    return (await getRuntime().database.listRows<{ name: string }>(statement)).map(({ name }) => name).sort();
  }

  it('has no table that table-policies.ts does not classify', async () => {
    const tables = await listNames(sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = current_schema`);

    expect(tables.filter((table) => !ORGANIZATION_TABLES.includes(table) && !(table in EXEMPT_TABLES))).toEqual([]);
  });

  it('has only codes and counts in the text columns of tables that are not searched', async () => {
    const columns = await listNames(sql`
      SELECT table_name || '.' || column_name AS name FROM information_schema.columns
      WHERE table_name = ANY (${ORGANIZATION_TABLES}) AND table_name <> ALL (${SEARCHED_TABLES}) AND udt_name ~ 'text|char|json'
        AND column_name <> 'device_id'`);
    const expected = [
      'approval_policies.kind',
      'file_attachments.record_type',
      'notification_settings.muted_categories',
      'score_snapshots.item_groups',
    ];

    expect(columns.filter((column) => !expected.includes(column))).toEqual([]);
  });

  it('has an ownership policy for each searched table that refers to a person or candidate', async () => {
    const tables = await listNames(sql`
      SELECT conrelid::regclass::text AS name FROM pg_constraint
      WHERE confrelid::regclass::text IN ('people', 'candidates', 'applications') AND conrelid::regclass::text = ANY (${SEARCHED_TABLES})`);

    expect(tables.filter((name) => !OWNERSHIP_POLICIES.some(({ table }) => table === name))).toEqual([]);
  });
});

function uploadPersonalFile(client: TestClient): Promise<string> {
  return client.uploadFile(Buffer.concat([JPEG_BYTES, Buffer.from(fullName)]), 'IlkayIsikci.jpg');
}

/** Hires the subject under a former name, then renames them. Resolves to the person's id. */
async function hireSubject(admin: TestClient): Promise<string> {
  const duplicate = await createCandidate(admin, { fullName, email, cvUrl: await uploadPersonalFile(admin) });
  await admin.delete(`/candidates/${duplicate.id}`).expect(204);
  const hire = await createHireRequest(
    admin,
    { fullName: FORMER_NAME, email, phone, cvUrl: await uploadPersonalFile(admin) },
    nationalId,
  );
  await approveRequest(admin, hire).expect(200);
  await admin.put(`/people/${hire.personId}`, { ...SUBJECT, baseVersion: 1 }).expect(200);
  return hire.personId!;
}

async function createOwnRecords(admin: TestClient, physician: TestClient, personId: string): Promise<void> {
  const owner = { ownerType: 'person', ownerId: personId } as const;
  await createDocument(admin, {
    ...owner,
    name: 'İlkay diploma',
    url: await uploadPersonalFile(admin),
    expiresAt: '2099-01-01',
  });
  const deleted = await createDocument(admin, { ...owner, name: 'İlkay kimlik', url: await uploadPersonalFile(admin) });
  await admin.delete(`/documents/${deleted.id}`).expect(204);
  await createQualification(admin, personId, { number: `SRC${nationalId}`, expiresAt: '2099-01-01' });
  await createPpeIssue(admin, personId);
  await admin.createRecord('responsibilities', { personId, duty: 'Keys', letterUrl: await uploadPersonalFile(admin) });
  await createEmergencyTeam(admin, { memberIds: [personId] });
  const attendance = await createCertifiedAttendance(admin, { id: personId });
  await admin
    .post(`/attendances/${attendance.id}/attach-certificate`, { certificateUrl: await uploadPersonalFile(admin) })
    .expect(200);
  // The expired training stays in the score only through an attendee who is not anonymized.
  await markAttendance(admin, { id: attendance.trainingId }, [await createPerson(admin)]).expect(200);
  await createExamination(physician, personId, { result: 'fitWithRestrictions', restrictions: 'ilkay must not lift' });
  await physician.createRecord('medical-notes', {
    ...MEDICAL_NOTE_FIELDS,
    personId,
    text: 'İlkay has asthma',
    fileUrls: [await uploadPersonalFile(physician)],
  });
  await createIncident(admin, {
    type: 'accident',
    personId,
    lostDays: 4,
    description: "İlkay'ın eli sıkıştı.",
    photoUrls: [await uploadPersonalFile(admin)],
  });
  await createTerminationRequest(admin, { personId, note: 'İlkay moves abroad' });
}

async function createMentions(admin: TestClient, physician: TestClient): Promise<void> {
  await createIncident(admin, {
    witnesses: 'Cemal Bulut, İLKAY IŞIKÇI',
    photoUrls: [await admin.uploadFile(JPEG_BYTES, 'ilkay_isikci.jpg')],
  });
  await createIncident(admin, {
    description: `${'Long text. '.repeat(6)}By ${fullName}, where the audit title is cut.`,
  });
  const deleted = await createIncident(admin, { description: `Seen by ${FORMER_NAME}` });
  await admin.delete(`/incidents/${deleted.id}`).expect(204);
  const action = await createAction(admin, { description: 'Call Isikci, Ilkay on +905329876543' });
  await createActionComment(admin, action.id, { text: `Mailed ${email.toUpperCase()}` });
  await createAudit(admin, {
    sections: [{ title: 'Exits', questions: [{ text: 'Asked:\nİlkay\nIşıkçı', answer: 'pass' }] }],
  });
  await createRiskAnalysis(admin, { team: 'Elif Demir, İ. Işıkçı' });
  await createTraining(admin, { trainer: fullName });
  await createDeclaration(admin, { driverName: fullName, driverNationalId: nationalId });
  await createFirm(admin, { name: `${fullName} Danışmanlık`, taxNo: nationalId, phone, email });
  await editTask(admin, await createTask(admin, { title: `Ask ${fullName}` }), { title: 'Ask the shift lead' });
  const { id: personId } = await createPerson(admin);
  await physician.createRecord('medical-notes', {
    ...MEDICAL_NOTE_FIELDS,
    personId,
    text: `Brought in by ${fullName}`,
  });
}

/** Gives the subject an account, with which they report, own and sign records. */
async function createSubjectMember(admin: TestClient, personId: string): Promise<TestClient> {
  const member = await createMemberClient(admin, 'admin', { name: fullName, email: WORK_EMAIL });
  await admin
    .put(`/members/${member.userId}`, { role: 'admin', unitScope: [], personId, phone, baseVersion: 1 })
    .expect(200);
  await createIncident(member);
  await createAction(admin, { ownerUserId: member.userId });
  await createTask(member, { assigneeId: admin.userId });
  await setApprovers(admin, 'termination', [member]);
  await approveRequest(member, await createTerminationRequest(admin), await uploadPersonalFile(member)).expect(200);
  await uploadPersonalFile(member);
  return member;
}

describe("after a deletion and the physician's review", () => {
  type Snapshot = Record<'database' | 'fileStore' | 'replicas', string[]> & { figures: object };
  let admin: TestClient;
  let member: TestClient;
  let replicas: FeedReplica[];
  let before: Snapshot;
  let after: Snapshot;

  async function takeSnapshot(): Promise<Snapshot> {
    const { person, incident, attendance, examination, qualification, ppeIssue, action, task, emergencyTeam } = (
      await admin.pullChanges()
    ).records;
    return {
      database: await dumpDatabase(),
      fileStore: await dumpFileStore(admin.orgId),
      replicas: (await Promise.all(replicas.map((replica) => replica.pullChanges()))).flat(),
      figures: {
        dashboard: { ...(await fetchDashboard(admin)), calculatedAt: null },
        recordCounts: [incident, attendance, examination, qualification, ppeIssue, action, task].map(
          (records) => records!.length,
        ),
        statuses: person!.map(({ status }) => status).sort(),
        lostDays: incident!.map(({ lostDays }) => lostDays).sort(),
        teamMemberIds: emergencyTeam![0]!.memberIds,
      },
    };
  }

  beforeAll(async () => {
    admin = await createAdminClient();
    const physician = await createMemberClient(admin, 'physician');
    replicas = [admin, physician, await createMemberClient(admin, 'field')].map((client) => new FeedReplica(client));
    const personId = await hireSubject(admin);
    await createOwnRecords(admin, physician, personId);
    await createMentions(admin, physician);
    member = await createSubjectMember(admin, personId);
    await runQueuedJobs();

    before = await takeSnapshot();
    await eraseSubject(admin, { ...buildOwnFields(member), note: `From ${email}` });
    for (const { id, pendingRedactions } of await physician.listRecords('medicalNote')) {
      await physician
        .post(`/medical-notes/${id}/review`, { redactedTexts: pendingRedactions, keptTexts: [] })
        .expect(200);
    }
    after = await takeSnapshot();
  }, 60_000);

  it.each(['database', 'fileStore', 'replicas'] as const)(
    'no identifier or file of the person remains in: %s',
    (store) => {
      expect(filterLines(before[store], IDENTIFYING_TEXTS).length).toBeGreaterThan(8);
      expect(filterLines(after[store], IDENTIFYING_TEXTS)).toEqual([]);
    },
  );

  it('the user id remains only as a removal in the feed', () => {
    expect(filterLines(after.database, [member.userId]).filter((line) => !line.startsWith('changes '))).toEqual([]);
  });

  it('the score, counts and lost days are unchanged', () => {
    expect(after.figures).toEqual(before.figures);
  });

  it("another record's photo stays", async () => {
    const [url] = (await admin.listRecords('incident')).flatMap(({ photoUrls }) => photoUrls);

    await admin.downloadFile(url!).expect(200);
  });

  it('a synced replica equals a fresh download', async () => {
    expect(await replicas[0]!.pullChanges()).toEqual(await new FeedReplica(admin).pullChanges());
  });
});

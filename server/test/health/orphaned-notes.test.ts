import { beforeEach, expect, it } from 'vitest';
import { SYSTEM_USER_ID } from '../../src/access/members.js';
import { grantOrphanedNotes } from '../../src/modules/health/medical-access/service.js';
import { executeWrite } from '../../src/sync/write-path.js';
import { spawnProductionScript, waitForExit } from '../operations/production-process.js';
import { createPerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';
import { createMedicalNote, listNoteIds } from './factories.js';

let admin: TestClient;
let author: TestClient;
let successor: TestClient;
let personId: string;
let orphanedNoteId: string;

beforeEach(async () => {
  admin = await createAdminClient();
  successor = await createMemberClient(admin, 'physician');
  personId = (await createPerson(admin)).id;
  author = await createMemberClient(admin, 'physician');
  orphanedNoteId = (await createMedicalNote(author, personId)).id;
  await admin.post(`/members/${author.userId}/deactivate`).expect(200);
});

async function runCommand(...options: string[]) {
  return waitForExit(await spawnProductionScript(['src/cli/grant-medical-notes.ts', ...options]));
}

function grantAsOperator({ userId }: TestClient): Promise<number> {
  const actor = { orgId: admin.orgId, userId: SYSTEM_USER_ID };
  return executeWrite(getRuntime(), actor, (context) => grantOrphanedNotes(context, userId));
}

it("grants an orphaned note through the operator's command", async () => {
  const result = await runCommand('--email', successor.email, '--organization', admin.orgId);

  expect(result).toMatchObject({ exitCode: 0 });
  expect(await listNoteIds(successor)).toEqual([orphanedNoteId]);
});

it("lists the physician's organizations, and grants nothing, without --organization", async () => {
  const result = await runCommand('--email', successor.email);

  expect(result).toEqual({ exitCode: 2, errorOutput: expect.stringContaining(admin.orgId) });
  expect(await listNoteIds(successor)).toEqual([]);
});

it('grants no note that an active physician holds', async () => {
  await createMedicalNote(await createMemberClient(admin, 'physician'), personId);

  await grantAsOperator(successor);

  expect(await listNoteIds(successor)).toEqual([orphanedNoteId]);
});

it('returns a note and its file to an author who was deactivated by accident', async () => {
  await admin.post(`/members/${author.userId}/reactivate`).expect(200);

  expect(await grantAsOperator(author)).toBe(1);

  const [note] = await author.listRecords('medicalNote');
  expect((await author.downloadFile(note!.fileUrls[0]!)).status).toBe(200);
});

it('records the grant in the audit log', async () => {
  await grantAsOperator(successor);

  const { events } = (await admin.get('/audit-events').expect(200)).body;

  expect(events[0]).toMatchObject({
    action: 'grantOrphanedNotes',
    actorId: SYSTEM_USER_ID,
    recordId: successor.userId,
  });
});

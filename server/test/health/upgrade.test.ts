import { randomBytes, randomUUID } from 'node:crypto';
import { runner } from 'node-pg-migrate';
import sql, { join, raw } from 'sql-template-tag';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createDatabaseIfMissing, DEV_DATABASE_URL, dropDatabase, replaceDatabaseName } from '../../dev/database.js';
import { getMember } from '../../src/access/members.js';
import { createDatabase, createPool } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { createLogger } from '../../src/logger.js';
import { getFileUrl, getReadableFile } from '../../src/modules/files/service.js';
import { getColleagueAccess } from '../../src/modules/health/medical-access/queries.js';
import { medicalNoteType } from '../../src/modules/health/medical-notes/queries.js';
import type { ReadContext } from '../../src/sync/context.js';
import { listChangeGroups } from '../../src/sync/feed/queries.js';
import { findRecord } from '../../src/sync/queries.js';
import { getRuntime } from '../support/test-server.js';
import { MEDICAL_NOTE_FIELDS } from './factories.js';

const LAST_MIGRATION_WITHOUT_GRANTS = 120;

const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, `baret_test_${randomBytes(6).toString('hex')}`);
const pool = createPool(databaseUrl, createLogger('silent'));
const database = createDatabase(pool);
const now = new Date();
const orgId = randomUUID();
const authorId = randomUUID();
const detachedFileId = randomUUID();
let noteId: string;
let departedAuthorNoteId: string;
let userIds: Record<'author' | 'unscoped' | 'inScope' | 'outOfScope' | 'deactivated' | 'otherRole', string>;

async function insertRow(table: string, values: Record<string, unknown>): Promise<void> {
  await database.execute(
    sql`INSERT INTO ${raw(table)} (${raw(Object.keys(values).join())}) VALUES (${join(Object.values(values))})`,
  );
}

async function insertRecord(table: string, values: object, id: string = randomUUID()): Promise<string> {
  const metadata = { org_id: orgId, id, created_at: now, created_by: authorId, updated_at: now, updated_by: authorId };
  await insertRow(table, { ...metadata, ...values });
  return id;
}

async function insertMember(values: object, id: string = randomUUID()): Promise<string> {
  await insertRow('users', { id, email: `${id}@example.com`, name: 'Test user', language: 'en' });
  return insertRecord('memberships', { name: 'Test user', role: 'physician', status: 'active', ...values }, id);
}

async function insertDetachedFile(): Promise<void> {
  await insertRow('files', {
    org_id: orgId,
    id: detachedFileId,
    name: 'result.pdf',
    content_type: 'application/pdf',
    byte_count: 1,
    sha256: '',
    storage_key: '',
    uploaded_by: authorId,
    uploaded_at: now,
  });
  await insertRow('audit_events', {
    org_id: orgId,
    actor_id: authorId,
    action: 'update',
    record_type: 'medicalNote',
    record_id: noteId,
    record_title: '',
    field_changes: { fileUrls: { from: [getFileUrl(orgId, detachedFileId)], to: [] } },
    created_at: now,
  });
}

async function createContext(userId: string): Promise<ReadContext> {
  const source = { database, registry: getRuntime().registry };
  return { ...source, member: await getMember(source, orgId, userId), now };
}

beforeAll(async () => {
  await createDatabaseIfMissing(databaseUrl);
  await runner({
    databaseUrl,
    dir: 'migrations',
    migrationsTable: 'migrations',
    direction: 'up',
    count: LAST_MIGRATION_WITHOUT_GRANTS,
    timestamp: true,
    log: () => {},
  });

  await insertRecord('organizations', {}, orgId);
  const [unitId, otherUnitId] = [randomUUID(), randomUUID()];
  for (const id of [unitId, otherUnitId]) await insertRecord('units', { name: id, type: 'branch', path_ids: [id] }, id);
  userIds = {
    author: await insertMember({}, authorId),
    unscoped: await insertMember({}),
    inScope: await insertMember({ unit_scope: [unitId] }),
    outOfScope: await insertMember({ unit_scope: [otherUnitId] }),
    deactivated: await insertMember({ status: 'disabled' }),
    otherRole: await insertMember({ role: 'hr' }),
  };
  const personId = await insertRecord('people', {
    unit_id: unitId,
    full_name: 'Murat Kaya',
    national_id: '10000000146',
    status: 'active',
  });
  const { text, notedAt } = MEDICAL_NOTE_FIELDS;
  noteId = await insertRecord('medical_notes', { person_id: personId, noted_at: notedAt, text });
  departedAuthorNoteId = await insertRecord('medical_notes', {
    person_id: personId,
    noted_at: notedAt,
    text,
    created_by: userIds.deactivated,
  });
  await insertDetachedFile();

  await migrateDatabase(databaseUrl);
  await database.execute(sql`UPDATE memberships SET role = 'physician', status = 'active', unit_scope = '{}'`);
});

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseUrl);
});

it.each(['author', 'unscoped', 'inScope'] as const)('keeps the note for a physician who read it: %s', async (name) => {
  expect(await findRecord(await createContext(userIds[name]), medicalNoteType, noteId)).toMatchObject(
    MEDICAL_NOTE_FIELDS,
  );
});

it.each(['outOfScope', 'deactivated', 'otherRole'] as const)(
  'hides the note from a member who becomes an unrestricted physician afterwards: %s',
  async (name) => {
    expect(await findRecord(await createContext(userIds[name]), medicalNoteType, noteId)).toBeUndefined();
  },
);

it('hides a note from its author who is reactivated afterwards', async () => {
  const context = await createContext(userIds.deactivated);

  expect(await findRecord(context, medicalNoteType, departedAuthorNoteId)).toBeUndefined();
});

it('lets the author revoke the note', async () => {
  const { member: reader } = await createContext(userIds.unscoped);

  expect(await getColleagueAccess(await createContext(authorId), reader)).toMatchObject({ revocableNoteCount: 1 });
});

it.each([
  { name: 'unscoped', expectedGroups: [{ changeCount: 2 }] },
  { name: 'outOfScope', expectedGroups: [] },
] as const)('keeps the notes only in the feeds of their readers: $name', async ({ name, expectedGroups }) => {
  const context = await createContext(userIds[name]);

  expect(await listChangeGroups(context, 0, 10, ['medicalNote'], [])).toMatchObject(expectedGroups);
});

it('hides a file that was detached from a note from its uploader', async () => {
  await expect(getReadableFile(await createContext(authorId), detachedFileId)).rejects.toMatchObject({ status: 404 });
});

import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { matchColumns } from '../../src/modules/personnel/import/headers.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { createPerson, setEmployment } from './factories.js';
import { downloadWorkbook, listWorkbookRows, previewFile } from './spreadsheets.js';

async function listExportedNames(client: TestClient, query: object = {}): Promise<unknown[]> {
  const rows = await listWorkbookRows(await downloadWorkbook(client, '/exports/people', query));
  return rows.slice(1).map(([fullName]) => fullName);
}

it('sorts Çelik between Can and Demir', async () => {
  const admin = await createAdminClient();
  for (const fullName of ['Demir', 'Çelik', 'Can']) await createPerson(admin, { fullName });

  expect(await listExportedNames(admin)).toEqual(['Can', 'Çelik', 'Demir']);
});

it('writes a name that starts with = as text', async () => {
  const admin = await createAdminClient();
  await createPerson(admin, { fullName: '=1+1' });

  const sheetXml = unzipSync(await downloadWorkbook(admin, '/exports/people'))['xl/worksheets/sheet1.xml']!;

  expect(strFromU8(sheetXml)).not.toContain('<f>');
  expect(await listExportedNames(admin)).toEqual(['=1+1']);
});

it("applies the list's search, status and unit", async () => {
  const admin = await createAdminClient();
  const unitId = (await createUnit(admin)).id;
  await createPerson(admin, { fullName: 'Ada IŞIK', unitId });
  await createPerson(admin, { fullName: 'Ece Işık' });
  await createPerson(admin, { fullName: 'Can Demir', unitId });
  await setEmployment(admin, (await createPerson(admin, { fullName: 'Efe Işık', unitId })).id, {
    status: 'terminated',
  });

  expect(await listExportedNames(admin, { search: 'isik', status: 'employed', unitId })).toEqual(['Ada IŞIK']);
});

it('accepts an empty search', async () => {
  const admin = await createAdminClient();
  await createPerson(admin);

  expect(await listExportedNames(admin, { search: '' })).toHaveLength(1);
});

it("leaves out people beyond the member's scope", async () => {
  const admin = await createAdminClient();
  const ops = await createMemberClient(admin, 'ops', { unitScope: [(await createUnit(admin)).id] });
  await createPerson(admin, { unitId: (await createUnit(admin)).id });

  expect(await listExportedNames(ops)).toEqual([]);
});

it('leaves out the national ID for a role that may not read it', async () => {
  const admin = await createAdminClient();
  const person = await createPerson(admin);

  const workbook = await downloadWorkbook(await createMemberClient(admin, 'ops'), '/exports/people');

  expect((await listWorkbookRows(workbook)).flat()).not.toContain(person.nationalId);
});

it.each(['en', 'tr'])('imports its own %s export as unchanged', async (language) => {
  const admin = await createAdminClient();
  const unitId = (await createUnit(admin)).id;
  await createPerson(admin, { unitId, birthDate: '1990-05-17', phone: '0555 000 00 00', email: 'ali@example.com' });

  const report = await previewFile(admin, await downloadWorkbook(admin, '/exports/people', { language }));

  expect(report.unchangedCount).toBe(1);
});

it.each(['en', 'tr'])('recognizes every column of the %s template', async (language) => {
  const template = await downloadWorkbook(await createAdminClient(), '/imports/people/template', { language });

  const [titles = []] = await listWorkbookRows(template);

  expect(matchColumns(titles.map(String)).filter((field) => field !== 'ignored')).toHaveLength(8);
});

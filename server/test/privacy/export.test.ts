import readExcelFile from 'read-excel-file/node';
import { beforeEach, expect, it } from 'vitest';
import { createChecklist } from '../audits/factories.js';
import { createExamination, createMedicalNote, MEDICAL_NOTE_FIELDS } from '../health/factories.js';
import { createIncident } from '../incidents/factories.js';
import { createPerson } from '../personnel/factories.js';
import { downloadWorkbook } from '../personnel/spreadsheets.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

/** The rows of each sheet, as objects keyed by column title. */
async function downloadSheets(): Promise<Record<string, Record<string, unknown>[]>> {
  const sheets = await readExcelFile(await downloadWorkbook(admin, '/exports/organization'), { trim: false });
  return Object.fromEntries(
    sheets.map(({ sheet, data: [titles, ...rows] }) => [
      sheet,
      rows.map((cells) => Object.fromEntries(titles!.map((title, index) => [title, cells[index]]))),
    ]),
  );
}

function listKeys(recordsByType: Record<string, { id?: unknown }[]>): string[] {
  return Object.entries(recordsByType)
    .flatMap(([type, records]) => records.map(({ id }) => `${type}:${String(id)}`))
    .sort();
}

it("holds exactly the records of the admin's feed, and no medical note", async () => {
  const physician = await createMemberClient(admin, 'physician');
  const { id } = await createPerson(admin);
  await createExamination(physician, id);
  await createMedicalNote(physician, id);
  await createPerson(await createAdminClient());

  const sheets = await downloadSheets();

  expect(listKeys(sheets)).toEqual(listKeys((await admin.pullChanges()).records));
  expect(sheets.examination).toHaveLength(1);
  expect(JSON.stringify(sheets)).not.toContain(MEDICAL_NOTE_FIELDS.text);
});

it('writes a formula as text and a number as a number', async () => {
  const fields = { type: 'accident', description: '=SUM(A1:A9) şğİ', lostDays: 3 } as const;
  await createIncident(admin, fields);

  expect((await downloadSheets()).incident).toMatchObject([fields]);
});

it('continues a value that exceeds a cell in further columns', async () => {
  const questions = Array.from({ length: 50 }, () => ({ text: 'x'.repeat(200) }));
  const { sections } = await createChecklist(admin, { sections: ['A', 'B'].map((title) => ({ title, questions })) });

  const row = (await downloadSheets()).checklist![0]!;

  expect(JSON.parse([row.sections, row['sections (2)']].join(''))).toEqual(sections);
});

it('is recorded in the audit log', async () => {
  await downloadSheets();

  const { events } = (await admin.get('/audit-events').expect(200)).body;

  expect(events[0]).toMatchObject({ action: 'export', recordType: 'organization', actorId: admin.userId });
});

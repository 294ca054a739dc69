import { describe, expect, it } from 'vitest';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { createPerson, createQualification, setEmployment } from './factories.js';
import { formatCsv, HEADER, importFile, listStoredRows, previewFile, ROWS } from './spreadsheets.js';

const CSV = formatCsv([HEADER, ...ROWS]);

function formatRow(...cells: (string | null)[]): string {
  return formatCsv([HEADER, cells.map((cell) => cell ?? '')]);
}

describe('a preview', () => {
  it('stores nothing', async () => {
    const admin = await createAdminClient();
    const { cursor } = await admin.pullChanges();

    await previewFile(admin, CSV);

    expect((await admin.pullChanges(cursor)).records).toEqual({});
  });

  it('lists the old and new value of a changed field', async () => {
    const admin = await createAdminClient();
    const person = await createPerson(admin, { jobTitle: 'Operator' });

    const report = await previewFile(admin, formatRow(person.fullName, person.nationalId, 'Foreman'));

    expect(report.changed.rows).toMatchObject([{ changes: [{ field: 'jobTitle', from: 'Operator', to: 'Foreman' }] }]);
  });

  it('names the required field that has no column', async () => {
    const report = await previewFile(await createAdminClient(), 'Ad Soyad;Vatandaşlık\nAda Ak;12345678901');

    expect(report.missingFields).toEqual(['nationalId']);
  });

  it.each([
    ['Ada Ak,3.14159E+10', { column: 'National ID', code: 'import_national_id_scientific' }],
    ['Ada Ak,1234567890', { column: 'National ID', code: 'import_national_id_invalid' }],
    ['Ada Ak,31415926590', { column: 'National ID', code: 'import_national_id_repeated', otherRowNumber: 2 }],
    ['Ada Ak,12345678901,,,30.02.2022', { column: 'Hire date', code: 'import_date_invalid', value: '30.02.2022' }],
    ['Ada Ak,12345678901,,,12/25/2022', { column: 'Hire date', code: 'import_date_month_first' }],
    [',12345678901', { column: 'Full name', code: 'import_value_missing' }],
    ['I??k Ak,12345678901', { column: 'Full name', code: 'import_letters_lost' }],
    ['Ada Ak,12345678901,Usta, gece,,01.02.2022', { code: 'import_extra_cells' }],
  ])('names the row, column and cause for %s', async (line, error) => {
    const report = await previewFile(await createAdminClient(), CSV + line);

    expect(report.faulty.rows).toMatchObject([{ rowNumber: 4, errors: [error] }]);
  });
});

describe('an import', () => {
  it('answers 422 for a faulty row', async () => {
    const response = await importFile(await createAdminClient(), `${CSV}Ada Ak,12`);

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'rows.4.nationalId' }] });
  });

  it('stores nothing if one row is faulty', async () => {
    const admin = await createAdminClient();
    const { cursor } = await admin.pullChanges();

    await importFile(admin, `${CSV}Ada Ak,12`);

    expect((await admin.pullChanges(cursor)).records).toEqual({});
  });

  it('changes nothing the second time', async () => {
    const admin = await createAdminClient();
    await importFile(admin, CSV).expect(200);
    const { cursor } = await admin.pullChanges();

    await importFile(admin, CSV, { dryRun: false }).expect(200);

    expect((await admin.pullChanges(cursor)).records).toEqual({});
  });

  it('updates the person with the same national ID', async () => {
    const admin = await createAdminClient();
    const person = await createPerson(admin);

    await importFile(admin, formatRow('Ali Kaya', person.nationalId), { dryRun: false }).expect(200);

    expect(await admin.listRecords('person')).toMatchObject([{ id: person.id, fullName: 'Ali Kaya', version: 2 }]);
  });

  it('keeps the stored value of an empty cell', async () => {
    const admin = await createAdminClient();
    const person = await createPerson(admin, { jobTitle: 'Operator' });

    await importFile(admin, formatRow('Ali Kaya', person.nationalId, '')).expect(200);

    expect(await admin.listRecords('person')).toMatchObject([{ jobTitle: 'Operator' }]);
  });

  it("refuses a hire date after a former employee's last day", async () => {
    const admin = await createAdminClient();
    const { id, fullName, nationalId } = await createPerson(admin);
    await setEmployment(admin, id, { status: 'terminated', terminationDate: '2025-06-30' });

    const response = await importFile(admin, formatRow(fullName, nationalId, '', '', '01.07.2025'));

    expect(response.body.errors).toMatchObject([{ field: 'rows.2.hireDate', code: 'hire_after_termination' }]);
  });

  it("removes a moved person's records from the replicas of the old unit", async () => {
    const admin = await createAdminClient();
    const unit = await createUnit(admin);
    const ops = await createMemberClient(admin, 'ops', { unitScope: [unit.id] });
    const person = await createPerson(admin, { unitId: unit.id });
    const qualification = await createQualification(admin, person.id);
    const { cursor } = await ops.pullChanges();

    await importFile(admin, formatRow(person.fullName, person.nationalId, '', 'Kalite')).expect(200);

    expect((await ops.pullChanges(cursor)).removedIds.qualification).toEqual([qualification.id]);
  });
});

describe('the unit column', () => {
  it('matches an existing unit whatever its case and Turkish letters', async () => {
    const admin = await createAdminClient();
    await createUnit(admin, { name: 'URETİM' });

    expect((await previewFile(admin, CSV)).missingUnits).toEqual(['Kalite']);
  });

  it('creates a missing unit below the existing unit of its path', async () => {
    const admin = await createAdminClient();
    const branch = await createUnit(admin, { name: 'Gebze' });

    await importFile(admin, formatRow('Ada Ak', '12345678901', '', 'Gebze / Depo')).expect(200);

    expect(await admin.listRecords('unit')).toContainEqual(
      expect.objectContaining({ name: 'Depo', parentId: branch.id }),
    );
  });

  it.each([
    ['Gebze', 'Gebze / Depo'],
    ['Gebze / Depo', 'Gebze'],
  ])('creates a missing unit below another missing unit, from the rows %s and %s', async (firstUnit, secondUnit) => {
    const admin = await createAdminClient();
    const rows = [
      ['Ada Ak', '12345678901', '', firstUnit],
      ['Can Ak', '12345678902', '', secondUnit],
    ];

    await importFile(admin, formatCsv([HEADER, ...rows])).expect(200);

    const units = await admin.listRecords('unit');
    const parentId = units.find(({ name }) => name === 'Gebze')?.id;
    expect(units.filter(({ id }) => id !== parentId)).toMatchObject([{ name: 'Depo', parentId }]);
  });

  it('refuses a name that two units have', async () => {
    const admin = await createAdminClient();
    await createUnit(admin, { name: 'Depo', parentId: (await createUnit(admin, { name: 'Gebze' })).id });
    await createUnit(admin, { name: 'Depo', parentId: (await createUnit(admin, { name: 'İzmir' })).id });

    const report = await previewFile(admin, formatRow('Ada Ak', '12345678901', '', 'Depo'));

    expect(report.faulty.rows).toMatchObject([{ errors: [{ code: 'import_unit_ambiguous' }] }]);
  });

  it('refuses a missing unit for a role that may not create units', async () => {
    const hr = await createMemberClient(await createAdminClient(), 'hr');

    const response = await importFile(hr, formatRow('Ada Ak', '12345678901', '', 'Depo'));

    expect(response.body.errors).toMatchObject([{ code: 'import_unit_missing' }]);
  });

  it('omits a missing unit on request', async () => {
    const hr = await createMemberClient(await createAdminClient(), 'hr');

    await importFile(hr, formatRow('Ada Ak', '12345678901', '', 'Depo'), { omitMissingUnits: true }).expect(200);

    expect(await listStoredRows(hr)).toEqual([['Ada Ak', '12345678901', null, undefined, null]]);
  });
});

describe('a member with a unit scope', () => {
  it('learns nothing about a person outside it', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr', { unitScope: [(await createUnit(admin)).id] });
    const person = await createPerson(admin, { unitId: (await createUnit(admin, { name: 'Laboratory' })).id });

    const report = await previewFile(hr, formatRow(person.fullName, person.nationalId));

    expect(report.faulty.rows).toMatchObject([{ changes: [], errors: [{ code: 'import_person_out_of_scope' }] }]);
  });

  it('cannot import a person without a unit', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr', { unitScope: [(await createUnit(admin)).id] });

    const response = await importFile(hr, formatRow('Ada Ak', '12345678901'));

    expect(response.body.errors).toMatchObject([{ code: 'unit_required' }]);
  });
});

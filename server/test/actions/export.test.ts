import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { createAction } from './factories.js';

async function fetchRegister(client: TestClient, query: object): Promise<unknown[][]> {
  const response = await client.get('/exports/actions').query(query).responseType('blob').expect(200);
  return readSheet(response.body);
}

it('writes labels in the requested language, and dates as dates', async () => {
  const admin = await createAdminClient();
  const owner = await createMemberClient(admin, 'field', { name: 'Şule Işık' });
  await createAction(admin, { description: 'Koruyucu takılması', ownerUserId: owner.userId, dueAt: '2027-01-20' });

  const rows = await fetchRegister(admin, { language: 'tr' });

  expect(rows.map((row) => row.slice(0, 4))).toEqual([
    ['Faaliyet', 'Durum', 'Sorumlu', 'Termin'],
    ['Koruyucu takılması', 'Açık', 'Şule Işık', new Date('2027-01-20')],
  ]);
});

it("holds only the requested module's actions within the member's scope", async () => {
  const admin = await createAdminClient();
  const unitId = (await createUnit(admin)).id;
  const ops = await createMemberClient(admin, 'ops', { unitScope: [unitId] });
  await createAction(admin, { description: 'Included', module: 'hazmat', unitId });
  await createAction(admin, { module: 'safety', unitId });
  await createAction(admin, { module: 'hazmat', unitId: (await createUnit(admin)).id });

  const rows = await fetchRegister(ops, { module: 'hazmat' });

  expect(rows.slice(1).map(([description]) => description)).toEqual(['Included']);
});

import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { createPerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { createIncident } from './factories.js';

async function fetchRegisterRows(client: TestClient): Promise<unknown[][]> {
  const response = await client.get('/exports/incidents').query({ language: 'tr' }).responseType('blob').expect(200);
  return (await readSheet(response.body)).slice(1);
}

it("writes an accident in the requested language and the organization's time zone", async () => {
  const admin = await createAdminClient();
  const person = await createPerson(admin, { fullName: 'Okan Ateş' });
  await createIncident(admin, {
    type: 'accident',
    occurredAt: '2027-01-04T21:30:00Z',
    description: '=1+1',
    personId: person.id,
  });

  const [row] = await fetchRegisterRows(admin);

  expect(row?.slice(0, 6)).toEqual([new Date('2027-01-05'), '00:30', 'İş kazası', null, '=1+1', 'Okan Ateş']);
});

it('omits the incidents that the member may not read', async () => {
  const admin = await createAdminClient();
  await createIncident(admin, { type: 'nearMiss' });

  const rows = await fetchRegisterRows(await createMemberClient(admin, 'hr'));

  expect(rows).toEqual([]);
});

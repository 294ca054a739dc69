import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createPerson } from '../personnel/factories.js';
import { createAdminClient } from '../support/organization.js';

it('returns 422 when a person gets the same common duty twice', async () => {
  const admin = await createAdminClient();
  const fields = { personId: (await createPerson(admin)).id, kind: 'employeeRepresentative', duty: 'Representative' };
  await admin.createRecord('responsibilities', fields);

  const response = await admin.put(`/responsibilities/${randomUUID()}`, { ...fields, duty: 'Çalışan temsilcisi' });

  expect(response.body.errors).toMatchObject([{ field: 'kind', code: 'duty_already_assigned' }]);
});

it('gives a person several custom duties', async () => {
  const admin = await createAdminClient();
  const personId = (await createPerson(admin)).id;

  await admin.createRecord('responsibilities', { personId, duty: 'Hot work permits' });
  await admin.createRecord('responsibilities', { personId, duty: 'Ladder inspection' });

  expect(await admin.listRecords('responsibility')).toMatchObject([{ kind: 'other' }, { kind: 'other' }]);
});

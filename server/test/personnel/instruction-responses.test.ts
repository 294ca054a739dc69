import { expect, it } from 'vitest';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { createInstruction, createPerson } from './factories.js';

it("lists in ackPersonIds the acknowledging people within the caller's unit scope", async () => {
  const admin = await createAdminClient();
  const unit = await createUnit(admin);
  const personInScope = await createPerson(admin, { unitId: unit.id });
  const personOutOfScope = await createPerson(admin, { unitId: (await createUnit(admin)).id });
  const specialist = await createMemberClient(admin, 'safety', { unitScope: [unit.id] });
  const path = `/instructions/${(await createInstruction(admin)).id}/acknowledge`;
  await admin.post(path, { personIds: [personOutOfScope.id] }).expect(200);

  const response = await specialist.post(path, { personIds: [personInScope.id] });

  expect(response.body.ackPersonIds).toEqual([personInScope.id]);
});

import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { Role, Schemas } from '../../src/api.js';
import { updatePasswordHash } from '../../src/modules/accounts/account/queries.js';
import { saveFirm } from '../../src/modules/organization/firms/service.js';
import { acceptInvitations, addMember } from '../../src/modules/organization/members/service.js';
import { createOrganization, saveOrganization } from '../../src/modules/organization/profile/service.js';
import { saveUnit } from '../../src/modules/organization/units/service.js';
import type { Runtime } from '../../src/runtime.js';
import type { WriteContext } from '../../src/sync/context.js';
import { executeWrite } from '../../src/sync/write-path.js';
import { DEMO_LOGINS, DEMO_PASSWORD, NEW_ADMIN_LOGIN } from '../logins.js';
import type { Demo } from './demo.js';

export const SAFETY_FIRM: Schemas['FirmFields'] = {
  name: 'Körfez OSGB',
  kind: 'safety',
  taxNo: '5840213670',
  phone: '0262 000 00 10',
  email: 'osgb@example.com',
};

export const HAZMAT_FIRM: Schemas['FirmFields'] = {
  name: 'Anadolu TMGDK',
  kind: 'hazmat',
  taxNo: '0681934521',
  phone: '0216 000 00 20',
  email: 'tmgdk@example.com',
};

async function addUnit(context: WriteContext, fields: Schemas['UnitFields']): Promise<string> {
  const id = randomUUID();
  await saveUnit(context, id, { ...fields, updatedAt: context.now.toISOString() });
  return id;
}

export async function addFirm(context: WriteContext, fields: Schemas['FirmFields']): Promise<string> {
  const id = randomUUID();
  await saveFirm(context, id, { ...fields, updatedAt: context.now.toISOString() });
  return id;
}

export async function addDemoMember(
  context: WriteContext,
  role: Role,
  fields: Partial<Schemas['MemberFields']> = {},
): Promise<string> {
  return (await addMember(context, { ...DEMO_LOGINS[role], language: 'tr' }, { role, unitScope: [], ...fields })).id;
}

async function seedManufacturer(context: WriteContext): Promise<Pick<Demo, 'unitIds' | 'userIds' | 'firmIds'>> {
  const gebze = await addUnit(context, { name: 'Gebze fabrikası', type: 'branch' });
  const production = await addUnit(context, { name: 'Üretim', type: 'department', parentId: gebze });
  const unitIds = {
    gebze,
    production,
    filling: await addUnit(context, { name: 'Dolum hattı', type: 'department', parentId: production }),
    tankFarm: await addUnit(context, { name: 'Tank sahası', type: 'department', parentId: production }),
    warehouse: await addUnit(context, { name: 'Depo', type: 'department', parentId: gebze }),
    laboratory: await addUnit(context, { name: 'Laboratuvar', type: 'department', parentId: gebze }),
    maintenance: await addUnit(context, { name: 'Bakım', type: 'department', parentId: gebze }),
    canteen: await addUnit(context, { name: 'Yemekhane', type: 'annex', parentId: gebze }),
    izmir: await addUnit(context, {
      name: 'İzmir deposu',
      type: 'branch',
      hazardClass: 'hazardous',
      sgkNo: '25210010176543210350934000',
    }),
  };
  const firmIds = { safety: await addFirm(context, SAFETY_FIRM), hazmat: await addFirm(context, HAZMAT_FIRM) };
  const userIds = {
    admin: context.member.userId,
    safety: await addDemoMember(context, 'safety', { firmId: firmIds.safety, phone: '0500 000 00 11' }),
    hazmat: await addDemoMember(context, 'hazmat', { firmId: firmIds.hazmat }),
    hr: await addDemoMember(context, 'hr'),
    ops: await addDemoMember(context, 'ops', { unitScope: [gebze] }),
    field: await addDemoMember(context, 'field', { unitScope: [gebze] }),
    physician: await addDemoMember(context, 'physician', { firmId: firmIds.safety, phone: '0500 000 00 12' }),
  };
  await saveOrganization(context, {
    name: 'Marmara Kimya A.Ş.',
    taxOffice: 'İlyasbey',
    taxNo: '1234567890',
    sgkNo: '22059010112345670410712000',
    address: 'Organize Sanayi Bölgesi, 1600. Sokak No: 12',
    district: 'Gebze',
    province: 'Kocaeli',
    phone: '0262 000 00 00',
    email: 'info@example.com',
    hazardClass: 'veryHazardous',
    naceCode: '203011',
    specialistUserId: userIds.safety,
    physicianUserId: userIds.physician,
    updatedAt: context.now.toISOString(),
  });
  return { unitIds, userIds, firmIds };
}

export async function activateLogin(runtime: Runtime, userId: string): Promise<void> {
  await updatePasswordHash(runtime.database, userId, await hash(DEMO_PASSWORD));
  await acceptInvitations(runtime, userId);
}

export async function seedOrganizations(runtime: Runtime): Promise<Demo> {
  const admin = await createOrganization(runtime, { ...DEMO_LOGINS.admin, language: 'tr' });
  const newAdmin = await createOrganization(runtime, { ...NEW_ADMIN_LOGIN, language: 'tr' });
  const ids = await executeWrite(runtime, { orgId: admin.orgId, userId: admin.id }, seedManufacturer);

  for (const userId of [...Object.values(ids.userIds), newAdmin.id]) await activateLogin(runtime, userId);
  return { runtime, orgId: admin.orgId, ...ids };
}

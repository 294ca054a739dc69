import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { configureModule } from '../organization/factories.js';
import { createDocument } from '../personnel/factories.js';
import { formatCsv, importFile } from '../personnel/spreadsheets.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import {
  approveRequest,
  createFormerEmployee,
  createHireRequest,
  createOffer,
  getPendingRequest,
  OFFER_FIELDS,
  rejectRequest,
} from './factories.js';

const OLD_DETAILS = { fullName: 'Zeynep Kaya', phone: '0532 111 11 11', email: 'kaya@example.com' };
const NEW_DETAILS = { fullName: 'Zeynep Arslan', phone: '0533 222 22 22', email: 'arslan@example.com' };

describe('rehiring a former employee', () => {
  it("stores the candidate's phone and e-mail, and keeps the other identity fields", async () => {
    const admin = await createAdminClient();
    const { nationalId, birthDate } = await createFormerEmployee(admin, { ...OLD_DETAILS, birthDate: '1990-05-17' });

    await approveRequest(admin, await createHireRequest(admin, NEW_DETAILS, nationalId!));

    const { phone, email } = NEW_DETAILS;
    expect(await admin.listRecords('personIdentity')).toMatchObject([{ phone, email, nationalId, birthDate }]);
  });

  it("uses the candidate's name in the request and the file", async () => {
    const admin = await createAdminClient();
    const { nationalId } = await createFormerEmployee(admin, OLD_DETAILS);

    await approveRequest(admin, await createHireRequest(admin, NEW_DETAILS, nationalId!));

    expect((await admin.pullChanges()).records).toMatchObject({
      approvalRequest: [{ subjectName: NEW_DETAILS.fullName }],
      person: [{ fullName: NEW_DETAILS.fullName }],
    });
  });

  it('keeps a stored value that the candidate lacks', async () => {
    const admin = await createAdminClient();
    const { nationalId } = await createFormerEmployee(admin, OLD_DETAILS);

    await approveRequest(admin, await createHireRequest(admin, { phone: NEW_DETAILS.phone }, nationalId!));

    expect(await admin.listRecords('personIdentity')).toMatchObject([
      { phone: NEW_DETAILS.phone, email: OLD_DETAILS.email },
    ]);
  });

  it("keeps a stored value that was entered after the candidate's", async () => {
    const admin = await createAdminClient();
    const { id, nationalId, version } = await createFormerEmployee(admin, OLD_DETAILS);
    const { applicationId } = await createOffer(admin, NEW_DETAILS);
    const phone = '0534 333 33 33';
    await admin.put(`/people/${id}`, { ...OLD_DETAILS, nationalId, phone, baseVersion: version }).expect(200);
    await admin.post(`/applications/${applicationId}/request-hire`, { nationalId }).expect(200);

    await approveRequest(admin, await getPendingRequest(admin, applicationId));

    expect(await admin.listRecords('personIdentity')).toMatchObject([{ phone, email: NEW_DETAILS.email }]);
  });

  it("keeps a stored value that was imported after the candidate's", async () => {
    const admin = await createAdminClient();
    const { fullName, nationalId } = await createFormerEmployee(admin, OLD_DETAILS);
    const { applicationId } = await createOffer(admin, NEW_DETAILS);
    const phone = '0534 333 33 33';
    await importFile(
      admin,
      formatCsv([
        ['Full name', 'National ID', 'Phone'],
        [fullName, nationalId!, phone],
      ]),
    ).expect(200);
    await admin.post(`/applications/${applicationId}/request-hire`, { nationalId }).expect(200);

    await approveRequest(admin, await getPendingRequest(admin, applicationId));

    expect(await admin.listRecords('personIdentity')).toMatchObject([{ phone, email: NEW_DETAILS.email }]);
  });

  it('keeps the new job when an edit from before the rehire is synced', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr');
    const { id, fullName, nationalId, jobTitle, hireDate, version } = await createFormerEmployee(admin);
    await approveRequest(admin, await createHireRequest(admin, { fullName }, nationalId!));
    const edit = { baseVersion: version, updatedAt: '2025-06-01T09:00:00.000Z' };

    await hr.put(`/people/${id}`, { fullName, nationalId, jobTitle, hireDate, ...edit }).expect(200);

    expect(await admin.listRecords('person')).toMatchObject([
      { jobTitle: 'Process technician', hireDate: OFFER_FIELDS.startAt },
    ]);
  });

  it('keeps the stored phone and e-mail on rejection', async () => {
    const admin = await createAdminClient();
    const { nationalId, phone, email } = await createFormerEmployee(admin, OLD_DETAILS);

    await rejectRequest(admin, await createHireRequest(admin, NEW_DETAILS, nationalId!));

    expect(await admin.listRecords('personIdentity')).toMatchObject([{ phone, email }]);
  });

  it('renews the file for a scoped HR officer while approvals are disabled', async () => {
    const admin = await createAdminClient();
    const { id: unitId } = await createUnit(admin);
    const hr = await createMemberClient(admin, 'hr', { unitScope: [unitId] });
    await configureModule(admin, 'approvals', { isEnabled: false });
    const { nationalId } = await createFormerEmployee(admin, { ...OLD_DETAILS, unitId });
    const { applicationId } = await createOffer(hr, { ...NEW_DETAILS, unitId });

    await hr.post(`/applications/${applicationId}/request-hire`, { nationalId }).expect(200);

    expect(await hr.listRecords('personIdentity')).toMatchObject([{ phone: NEW_DETAILS.phone }]);
  });

  it('audits the new phone only under the restricted record type', async () => {
    const admin = await createAdminClient();
    const { nationalId } = await createFormerEmployee(admin, OLD_DETAILS);

    await approveRequest(admin, await createHireRequest(admin, NEW_DETAILS, nationalId!));

    const events: Schemas['AuditEvent'][] = (await admin.get('/audit-events?action=update')).body.events;
    expect(events.filter((event) => JSON.stringify(event).includes(NEW_DETAILS.phone))).toMatchObject([
      { recordType: 'personIdentity' },
    ]);
  });

  it('adds no second copy of a CV that the file has', async () => {
    const admin = await createAdminClient();
    const { id, nationalId } = await createFormerEmployee(admin);
    const { url } = await createDocument(admin, { ownerType: 'person', ownerId: id });

    await approveRequest(admin, await createHireRequest(admin, { cvUrl: url }, nationalId!)).expect(200);

    expect(await admin.listRecords('document')).toHaveLength(1);
  });
});

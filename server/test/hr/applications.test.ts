import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { createApplication, createCandidate, createOffer, createOpenPosting } from './factories.js';

const INTERVIEW_TIME = '2031-01-14T11:00:00.000Z';

describe('applying', () => {
  it('refuses a second application to the same posting', async () => {
    const admin = await createAdminClient();
    const { postingId, candidateId } = await createApplication(admin);

    const response = await admin.put(`/applications/${randomUUID()}`, { postingId, candidateId });

    expect(response.body).toMatchObject({ status: 409, code: 'already_applied' });
  });

  it('accepts an application to another posting', async () => {
    const admin = await createAdminClient();
    const { candidateId } = await createApplication(admin);
    const posting = await createOpenPosting(admin);

    const response = await admin.put(`/applications/${randomUUID()}`, { postingId: posting.id, candidateId });

    expect(response.body).toMatchObject({ stage: 'applied' });
  });

  it('refuses a closed posting', async () => {
    const admin = await createAdminClient();
    const posting = await createOpenPosting(admin);
    const candidate = await createCandidate(admin);
    await admin.post(`/postings/${posting.id}/close`);

    const response = await admin.put(`/applications/${randomUUID()}`, {
      postingId: posting.id,
      candidateId: candidate.id,
    });

    expect(response.body).toMatchObject({ status: 409, code: 'posting_not_open' });
  });

  it("refuses a change of an application's candidate", async () => {
    const admin = await createAdminClient();
    const { id, postingId } = await createApplication(admin);

    const response = await admin.put(`/applications/${id}`, {
      postingId,
      candidateId: (await createCandidate(admin)).id,
    });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'candidateId' }] });
  });
});

describe('the pipeline', () => {
  it('records when the stage changed', async () => {
    const admin = await createAdminClient();
    const { id } = await createApplication(admin);
    clock.setNow('2031-01-10T08:00:00.000Z');

    const response = await admin.post(`/applications/${id}/move`, { stage: 'screening' });

    expect(response.body).toMatchObject({ stage: 'screening', stageChangedAt: '2031-01-10T08:00:00.000Z' });
  });

  it('does not reach hired through a move', async () => {
    const admin = await createAdminClient();
    const { id } = await createApplication(admin);

    expect((await admin.post(`/applications/${id}/move`, { stage: 'hired' })).status).toBe(422);
  });

  it('does not reach hired through a PUT', async () => {
    const admin = await createAdminClient();
    const { id, postingId, candidateId } = await createApplication(admin);

    expect((await admin.put(`/applications/${id}`, { postingId, candidateId, stage: 'hired' })).status).toBe(422);
  });

  it('stores the rejection reason', async () => {
    const admin = await createAdminClient();
    const { id } = await createApplication(admin);

    const response = await admin.post(`/applications/${id}/reject`, { reason: 'Position filled' });

    expect(response.body).toMatchObject({ stage: 'rejected', rejectionReason: 'Position filled' });
  });

  it('publishes an interview as a deadline', async () => {
    const admin = await createAdminClient();
    const { id } = await createApplication(admin);

    await admin.post(`/applications/${id}/schedule-interview`, { interviewAt: INTERVIEW_TIME });

    expect(await admin.listRecords('deadline')).toMatchObject([
      { kind: 'interview', title: 'Zeynep Arslan · Process technician', dueAt: INTERVIEW_TIME },
    ]);
  });

  it('renames an interview deadline with its posting', async () => {
    const admin = await createAdminClient();
    const { id, postingId } = await createApplication(admin);
    await admin.post(`/applications/${id}/schedule-interview`, { interviewAt: INTERVIEW_TIME });

    await admin.put(`/postings/${postingId}`, { title: 'Shift lead' }).expect(200);

    expect(await admin.listRecords('deadline')).toMatchObject([{ title: 'Zeynep Arslan · Shift lead' }]);
  });

  it("removes a rejected applicant's interview deadline", async () => {
    const admin = await createAdminClient();
    const { id } = await createApplication(admin);
    await admin.post(`/applications/${id}/schedule-interview`, { interviewAt: INTERVIEW_TIME });

    await admin.post(`/applications/${id}/reject`, { reason: 'Withdrew' });

    expect(await admin.listRecords('deadline')).toEqual([]);
  });

  it('removes an offer from a scoped replica when its posting leaves the scope', async () => {
    const admin = await createAdminClient();
    const unit = await createUnit(admin);
    const hr = await createMemberClient(admin, 'hr', { unitScope: [unit.id] });
    const offer = await createOffer(admin, { unitId: unit.id });
    const [posting] = await admin.listRecords('posting');
    const { cursor } = await hr.pullChanges();

    await admin.put(`/postings/${posting!.id}`, { title: 'Moved', unitId: (await createUnit(admin)).id }).expect(200);

    expect((await hr.pullChanges(cursor)).removedIds.offer).toEqual([offer.id]);
  });
});

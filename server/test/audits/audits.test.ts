import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildNewAction } from '../actions/factories.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import {
  AUDIT_FIELDS,
  buildSections,
  buildSectionsWithPhotos,
  CHECKLIST_FIELDS,
  createAudit,
  createChecklist,
} from './factories.js';
import { SCORE_CASES } from './score-cases.js';

describe('saving an audit', () => {
  it.each(SCORE_CASES)('scores the answers %j as %j', async (answers, expectedScore) => {
    const admin = await createAdminClient();

    const audit = await createAudit(admin, { sections: buildSections(...answers) });

    expect(audit.score).toBe(expectedScore);
  });

  it('stores the result findings when an answer fails', async () => {
    const admin = await createAdminClient();

    const audit = await createAudit(admin, { result: 'pass', sections: buildSections('pass', 'fail') });

    expect(audit.result).toBe('findings');
  });

  it('returns 422 for 21 photos across the audit and its questions', async () => {
    const admin = await createAdminClient();
    const [photoUrl, ...questionUrls] = Array.from(
      { length: 21 },
      () => `/organizations/${admin.orgId}/files/${randomUUID()}`,
    );

    const response = await admin.put(`/audits/${randomUUID()}`, {
      ...AUDIT_FIELDS,
      photoUrls: [photoUrl],
      sections: buildSectionsWithPhotos(questionUrls),
    });

    expect(response.body).toMatchObject({ status: 422, errors: [{ code: 'too_many_audit_photos' }] });
  });

  it('returns 422 when the module changes', async () => {
    const admin = await createAdminClient();
    const audit = await createAudit(admin, { module: 'safety' });

    const response = await admin.put(`/audits/${audit.id}`, { ...AUDIT_FIELDS, module: 'hazmat' });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'module' }] });
  });

  it('gives a field user their own audits only', async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field');
    await createAudit(admin);

    const ownAudit = await createAudit(field);

    expect(await field.listRecords('audit')).toEqual([ownAudit]);
  });
});

describe('actions saved with an audit', () => {
  it('notifies the owner', async () => {
    const admin = await createAdminClient();
    const owner = await createMemberClient(admin, 'ops');
    const action = buildNewAction(owner.userId);

    await createAudit(admin, { actions: [action] });

    expect(await owner.listRecords('notification')).toMatchObject([{ linkType: 'action', linkId: action.id }]);
  });

  it('creates an action once when an edit repeats it', async () => {
    const admin = await createAdminClient();
    const actions = [buildNewAction(admin.userId)];
    const audit = await createAudit(admin, { actions });

    await admin.put(`/audits/${audit.id}`, { ...AUDIT_FIELDS, actions }).expect(200);

    expect(await admin.listRecords('action')).toMatchObject([{ sourceType: 'audit', sourceId: audit.id, version: 1 }]);
  });

  it('keeps the action of an edit that loses to a later one', async () => {
    const admin = await createAdminClient();
    const safety = await createMemberClient(admin, 'safety');
    const audit = await createAudit(admin);
    const action = buildNewAction(admin.userId);

    await safety.put(`/audits/${audit.id}`, { ...AUDIT_FIELDS, actions: [action], updatedAt: '2020-01-01T00:00:00Z' });

    expect(await admin.listRecords('action')).toMatchObject([{ id: action.id }]);
  });

  it('stores no audit when an owner is refused', async () => {
    const admin = await createAdminClient();

    await admin
      .put(`/audits/${randomUUID()}`, { ...AUDIT_FIELDS, actions: [buildNewAction(randomUUID())] })
      .expect(422);

    expect(await admin.listRecords('audit')).toEqual([]);
  });
});

describe('the checklist of an audit', () => {
  it('can be edited without changing the audit', async () => {
    const admin = await createAdminClient();
    const checklist = await createChecklist(admin);
    const audit = await createAudit(admin, {
      checklistId: checklist.id,
      title: checklist.name,
      sections: buildSections('pass'),
    });
    const sections = [
      { title: 'Alarms', questions: [{ text: 'Is the panel on?' }, { text: 'Is the siren audible?' }] },
    ];

    await admin.put(`/checklists/${checklist.id}`, { ...CHECKLIST_FIELDS, name: 'Renamed', sections }).expect(200);

    expect(await admin.listRecords('audit')).toEqual([audit]);
  });

  it('cannot be deleted', async () => {
    const admin = await createAdminClient();
    const checklist = await createChecklist(admin);
    await createAudit(admin, { checklistId: checklist.id });

    const response = await admin.delete(`/checklists/${checklist.id}`);

    expect(response.body).toMatchObject({ status: 409, code: 'record_in_use' });
  });

  it('may have been deleted while the audit was offline', async () => {
    const admin = await createAdminClient();
    const checklist = await createChecklist(admin);
    await admin.delete(`/checklists/${checklist.id}`).expect(204);

    const audit = await createAudit(admin, { checklistId: checklist.id, sections: buildSections('pass') });

    expect(audit).toMatchObject({ checklistId: null, score: 100 });
  });

  it('must belong to the same module', async () => {
    const admin = await createAdminClient();
    const checklist = await createChecklist(admin, { module: 'hazmat' });

    const response = await admin.put(`/audits/${randomUUID()}`, { ...AUDIT_FIELDS, checklistId: checklist.id });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'checklistId' }] });
  });
});

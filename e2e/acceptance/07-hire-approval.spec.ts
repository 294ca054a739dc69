import { expect, test } from '../support/fixtures';

test("the admin's approval of a hire activates the person and hires the application", async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const hr = await api.createMember(admin, 'hr');
  const postingId = await api.createRecord(hr, 'postings', { title: 'Process technician' });
  await api.send(hr, 'POST', `/postings/${postingId}/open`);
  const candidateId = await api.createRecord(hr, 'candidates', { fullName: 'Zeynep Arslan' });
  const applicationId = await api.createRecord(hr, 'applications', { postingId, candidateId });
  await api.send(hr, 'POST', `/applications/${applicationId}/move`, { stage: 'offer' });
  await api.send(hr, 'POST', `/applications/${applicationId}/request-hire`, {
    nationalId: '10000000146',
    hireDate: '2031-02-03',
  });
  const phone = await openPhone(admin);

  await phone.tap('1 approval waits for you');
  await phone.tap('Zeynep Arslan');
  await phone.tap('Approve');

  await expect(phone.getText(`Approved by ${admin.name}`)).toBeVisible();
  await phone.tap('Zeynep Arslan');
  await expect(phone.getText(/^Hired$/)).toBeVisible();
  await phone.tap('Open personnel file');
  await expect(phone.getText(/^Active$/)).toBeVisible();
});

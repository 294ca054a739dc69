import { expect, test } from '../support/fixtures';

test('an HR officer goes from a posting to an active employee, through two approvers', async ({ api, openPhone }) => {
  // Three browser contexts each start the app.
  test.slow();
  const admin = await api.createOrganization();
  const ops = await api.createMember(admin, 'ops');
  await api.createRecord(admin, 'units', { name: 'Production', type: 'department' });
  await api.createRecord(admin, 'approval-policies', { kind: 'hire', approverIds: [ops.userId, admin.userId] });
  const officer = await openPhone(await api.createMember(admin, 'hr'));
  const authority = await openPhone(admin);

  await test.step('open a posting', async () => {
    await officer.openTile('hr', 'Postings');
    await officer.tap('New posting');
    await officer.fillField('Position', 'Process technician');
    await officer.selectOption('Unit', 'Production');
    await officer.tap('Save');
    await officer.tap('Open for applications');
    await officer.tap('Show pipeline');
  });

  await test.step('add a candidate with a CV and screen her', async () => {
    await officer.tap('Add a candidate');
    await officer.chooseInSheet('New candidate');
    await officer.fillField('Full name', 'Zeynep Arslan');
    await officer.tap('Attach a PDF or photo');
    await officer.chooseFile('server/dev/demo/files/document.pdf', () => officer.tapInSheet('Choose a PDF'));
    await expect(officer.getControl('Clear: CV')).toBeVisible();
    await officer.tap('Save');
    await officer.tap('More actions: Zeynep Arslan');
    await officer.chooseInSheet('Move to Screening');
    await officer.tap('Screening 1');
    await officer.tap('Zeynep Arslan');
    await officer.tap('Schedule interview');
    await officer.chooseInSheet('Done');
  });

  await test.step('have the offer approved and accepted', async () => {
    await officer.tap('Prepare offer');
    await officer.fillField('Monthly salary', '52.500');
    await officer.tap('Save');
    await officer.tap('Send for approval');
    await authority.openTab('Inbox');
    await authority.tap('Zeynep Arslan');
    await expect(authority.getText('₺52,500.00')).toBeVisible();
    await authority.tap('Approve');
    await officer.tap('Accepted');
  });

  await test.step('request the hire', async () => {
    await officer.tap('Hire this candidate');
    await officer.fillField('National ID', '10000000146');
    await officer.tap('Send for approval');
    await expect(officer.getText(`Waiting for ${ops.name}`)).toBeVisible();
  });

  await test.step('approve it in order', async () => {
    await authority.goBack();
    await expect(authority.getText('Nothing waits for you')).toBeVisible();
    const manager = await openPhone(ops);
    await manager.tap('1 approval waits for you');
    await manager.tap('Zeynep Arslan');
    await manager.tap('Approve');
    await authority.tap('Zeynep Arslan');
    await expect(authority.getText('Step 2 of 2')).toBeVisible();
    await authority.tap('Approve');
  });

  await officer.goBack();
  await officer.tap('Open personnel file');
  await expect(officer.getText(/^Active$/)).toBeVisible();
  await officer.tap('Documents');
  await expect(officer.getControl('CV')).toBeVisible();
});

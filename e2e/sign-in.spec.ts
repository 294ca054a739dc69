import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

test('an invitee enters with a mailed code, sets a password and signs in with it', async ({ api, openPhone }) => {
  const email = `invitee-${randomUUID()}@example.com`;
  await api.send(await api.createOrganization(), 'POST', '/invitations', {
    email,
    name: 'Invitee',
    role: 'field',
    unitScope: [],
  });
  const phone = await openPhone();

  await phone.fillField('Work e-mail', email.toUpperCase());
  await phone.tap('E-mail me a one-time code');
  await expect(phone.getText('Check your e-mail')).toBeVisible();
  const codeMail = (await api.listMails(email)).find((mail) => mail.subject === 'Your Baret sign-in code');
  await phone.page.getByRole('textbox', { name: 'One-time code' }).first().fill(codeMail!.text.match(/\d{6}/)![0]);
  await phone.fillField('New password', 'correct horse battery');
  await phone.tap('Save password');
  await expect(phone.getText('Compliance score')).toBeVisible();
  await phone.chooseFromSideMenu('Sign out');
  await phone.chooseInSheet('Sign out');
  await phone.signIn(email, 'correct horse battery');

  await expect(phone.getText('Compliance score')).toBeVisible();
});

test('an unknown address is told to contact the administrator', async ({ openPhone }) => {
  const phone = await openPhone({ email: 'unknown@example.com' });

  await expect(phone.page.getByRole('alert')).toContainText('No access, contact your administrator');
});

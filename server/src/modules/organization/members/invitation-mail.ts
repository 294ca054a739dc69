import { findMember } from '../../../access/members.js';
import type { JobPayload, QueuedJob } from '../../../jobs/job.js';
import type { Runtime } from '../../../runtime.js';

export async function sendInvitationMail(runtime: Runtime, { orgId, recordId }: JobPayload): Promise<void> {
  const invitee = await findMember(runtime, orgId, recordId);
  if (!invitee) return;

  const { name, email, orgName } = invitee;
  const content = {
    en: {
      subject: 'You are invited to Baret',
      text:
        `Hello ${name},\n\nYou now have access to ${orgName ?? 'your new organization'} in Baret.\n\n` +
        `Open the Baret app, enter ${email} and choose “E-mail me a one-time code”. You can set a password after that.`,
    },
    tr: {
      subject: "Baret'e davet edildiniz",
      text:
        `Merhaba ${name},\n\nBaret'te ${orgName ?? 'yeni işletmeniz'} için erişiminiz açıldı.\n\n` +
        `Baret uygulamasını açın, ${email} adresini yazın ve “Tek kullanımlık kod gönder” seçeneğine dokunun. ` +
        'Ardından bir şifre belirleyebilirsiniz.',
    },
  };
  await runtime.mailer.sendMail({ to: email, ...content[invitee.language] });
}

export const invitationMailJob: QueuedJob = { name: 'sendInvitationMail', run: sendInvitationMail };

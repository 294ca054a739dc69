import { listMembers } from '../../access/members.js';
import type { Schemas } from '../../api.js';
import { ValidationError } from '../../http/errors.js';
import type { WriteContext } from '../../sync/context.js';
import { notifyMembers } from '../notifications/service.js';
import { memberType } from '../organization/members/queries.js';

/** An admin who could take the physician role could read medical notes. */
export function requireOtherAppointee({ member }: WriteContext, appointee: Schemas['Member']): void {
  if (appointee.id !== member.userId) return;
  throw new ValidationError({
    field: 'role',
    code: 'physician_self_appointed',
    message: `user ${member.userId} cannot assign role physician to their own membership`,
  });
}

/** The server cannot tell who controls an account, so the current physicians learn of each new reader. */
export async function notifyPhysiciansOfAppointment(
  context: WriteContext,
  { id, name }: Schemas['Member'],
): Promise<void> {
  const physicians = await listMembers(context, { roles: ['physician'] });
  const adminName = context.member.name;
  await notifyMembers(context, {
    recipients: { userIds: physicians.map((physician) => physician.userId).filter((userId) => userId !== id) },
    category: 'medicalAccess',
    link: { type: memberType, id },
    text: {
      en: { title: 'New access to medical notes', body: `${adminName} made ${name} a workplace physician.` },
      tr: { title: 'Tıbbi notlara yeni erişim', body: `${adminName}, ${name} adlı kullanıcıyı işyeri hekimi yaptı.` },
    },
  });
}

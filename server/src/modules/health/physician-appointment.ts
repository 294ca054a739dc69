import { listMembers } from '../../access/members.js';
import type { Schemas } from '../../api.js';
import { ValidationError } from '../../http/errors.js';
import type { WriteContext } from '../../sync/context.js';
import { notifyMembers } from '../notifications/service.js';
import { memberType } from '../organization/members/queries.js';

/** An admin could otherwise make their own account eligible for a grant. */
export function requireOtherAppointee({ member }: WriteContext, appointee: Schemas['Member']): void {
  if (appointee.id !== member.userId) return;
  throw new ValidationError({
    field: 'role',
    code: 'physician_self_appointed',
    message: `user ${member.userId} cannot assign role physician to their own membership`,
  });
}

/** The role grants no note, so the current physicians are asked to decide on a grant. */
export async function notifyPhysiciansOfAppointment(
  context: WriteContext,
  { id, name }: Schemas['Member'],
): Promise<void> {
  const physicians = await listMembers(context, { roles: ['physician'] });
  const adminName = context.member.name;
  notifyMembers(context, {
    recipients: { userIds: physicians.map((physician) => physician.userId).filter((userId) => userId !== id) },
    category: 'medicalAccess',
    link: { type: memberType, id },
    text: {
      en: {
        title: 'New workplace physician',
        body: `${adminName} appointed ${name}, who reads your medical notes only after a handover.`,
      },
      tr: {
        title: 'Yeni işyeri hekimi',
        body: `${name}, ${adminName} tarafından atandı. Devir yapılmadıkça tıbbi notlarınızı okuyamaz.`,
      },
    },
  });
}

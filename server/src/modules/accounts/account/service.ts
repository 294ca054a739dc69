import { hash, verify } from '@node-rs/argon2';
import { listMembersOfUser } from '../../../access/members.js';
import type { Schemas } from '../../../api.js';
import { runTransaction } from '../../../database/queries.js';
import { ValidationError } from '../../../http/errors.js';
import { REGULATIONS } from '../../../regulations.js';
import type { Runtime } from '../../../runtime.js';
import { addToInstant } from '../../../utils/dates.js';
import { APPROVER_ROLES } from '../../approvals/approvers.js';
import { acceptInvitations, renameMemberships } from '../../organization/members/service.js';
import { consumeRateLimit, refundRateLimit } from '../rate-limits.js';
import { deleteOtherSessions, type Session } from '../sessions/queries.js';
import { getUser, updateName, updatePasswordHash, type UserRow } from './queries.js';

const PASSWORD_RESET_WINDOW_MINUTES = 30;

/** Reading the account accepts its open invitations, since the user now sees those organizations. */
export async function getAccount(runtime: Runtime, userId: string): Promise<Schemas['Account']> {
  await acceptInvitations(runtime, userId);
  const { passwordHash, ...user } = await getUser(runtime.database, userId);
  const members = await listMembersOfUser(runtime, userId);
  return {
    approverRoles: APPROVER_ROLES,
    trainingAssigneeRoles: runtime.registry.permissionGrants.find(({ permission }) => permission === 'training:read')
      ?.roles,
    regulations: REGULATIONS,
    user: {
      ...user,
      authId: user.id,
      orgIds: members.map((member) => member.orgId),
      status: members.length > 0 ? 'active' : 'disabled',
      hasPassword: passwordHash !== null,
    },
    memberships: members.map(({ orgId, orgName, role, unitScope, firmId, firmName, modules, permissions }) => {
      return { userId, orgId, orgName, role, unitScope, firmId, firmName, modules, permissions };
    }),
  };
}

export async function setName(runtime: Runtime, userId: string, input: Schemas['NameInput']): Promise<void> {
  const name = input.name.trim();
  await updateName(runtime.database, userId, name);
  await renameMemberships(runtime, userId, name);
}

/** Throws 429 after too many wrong passwords. */
export async function isPasswordCorrect(runtime: Runtime, user: UserRow, password: string): Promise<boolean> {
  await consumeRateLimit(runtime, 'passwordFailures', user.email);
  const isCorrect = user.passwordHash !== null && (await verify(user.passwordHash, password.normalize()));
  if (isCorrect) await refundRateLimit(runtime, 'passwordFailures', user.email);
  return isCorrect;
}

export async function setPassword(runtime: Runtime, session: Session, input: Schemas['PasswordInput']): Promise<void> {
  const user = await getUser(runtime.database, session.userId);
  const resetDeadline = addToInstant(new Date(session.createdAt), PASSWORD_RESET_WINDOW_MINUTES, 'minute');
  const isReset = session.method === 'code' && runtime.clock.getNow() < resetDeadline;
  if (
    user.passwordHash !== null &&
    !isReset &&
    !(await isPasswordCorrect(runtime, user, input.currentPassword ?? ''))
  ) {
    throw new ValidationError({
      field: 'currentPassword',
      code: 'wrong_password',
      message: 'does not match the stored password',
    });
  }

  // The library's default algorithm is argon2id.
  const passwordHash = await hash(input.password.normalize());
  await runTransaction(runtime.pool, 'write', async (database) => {
    await updatePasswordHash(database, user.id, passwordHash);
    await deleteOtherSessions(database, session);
  });
  runtime.realtime.reauthorizeUsers([user.id]);
}

import { randomInt } from 'node:crypto';
import type { Schemas } from '../../../api.js';
import { ForbiddenError, RetryableError, UnauthorizedError } from '../../../http/errors.js';
import type { Runtime } from '../../../runtime.js';
import { addToInstant } from '../../../utils/dates.js';
import { normalizeEmail } from '../../../utils/text.js';
import { findUserWithAccess, updateLanguage, type UserRow } from '../account/queries.js';
import { isPasswordCorrect } from '../account/service.js';
import { consumeRateLimit, hashWithSecret, refundRateLimit } from '../rate-limits.js';
import type { Session } from '../sessions/queries.js';
import { createSession } from '../sessions/service.js';
import { buildCodeMail, CODE_LIFETIME_MINUTES } from './code-mail.js';
import { redeemSignInCode, upsertSignInCode } from './queries.js';

type DeviceDetails = Pick<Schemas['CodeSignInInput'], 'deviceName' | 'language'>;

async function getUserWithAccess(runtime: Runtime, email: string): Promise<UserRow> {
  const user = await findUserWithAccess(runtime.database, normalizeEmail(email));
  if (!user) throw new ForbiddenError('no_access', 'No access, contact your administrator');
  return user;
}

async function completeSignIn(
  runtime: Runtime,
  user: UserRow,
  method: Session['method'],
  device: DeviceDetails,
): Promise<Schemas['Token']> {
  if (device.language) await updateLanguage(runtime.database, user.id, device.language);
  return { token: await createSession(runtime, user.id, method, device.deviceName ?? null) };
}

export async function signInWithPassword(
  runtime: Runtime,
  input: Schemas['PasswordSignInInput'],
): Promise<Schemas['Token']> {
  const user = await getUserWithAccess(runtime, input.email);
  if (!(await isPasswordCorrect(runtime, user, input.password))) {
    throw new UnauthorizedError('invalid_credentials', 'The password is wrong or has not been set.');
  }
  return completeSignIn(runtime, user, 'password', input);
}

export async function requestSignInCode(runtime: Runtime, input: Schemas['CodeRequestInput']): Promise<void> {
  const user = await getUserWithAccess(runtime, input.email);
  await consumeRateLimit(runtime, 'codeRequests', user.email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = addToInstant(runtime.clock.getNow(), CODE_LIFETIME_MINUTES, 'minute');
  await upsertSignInCode(runtime.database, user.id, hashWithSecret(runtime, user.id + code), expiresAt);
  try {
    // Sent here rather than by a job, whose payload would store the code as plain text.
    await runtime.mailer.sendMail(buildCodeMail(user.email, input.language ?? user.language, code));
  } catch (error) {
    runtime.logger.error({ error }, 'Sending a sign-in code failed');
    await refundRateLimit(runtime, 'codeRequests', user.email);
    throw new RetryableError(503, 'mail_unavailable', 'The SMTP server did not accept the message.', 60);
  }
}

export async function signInWithCode(runtime: Runtime, input: Schemas['CodeSignInInput']): Promise<Schemas['Token']> {
  const user = await getUserWithAccess(runtime, input.email);
  const codeHash = hashWithSecret(runtime, user.id + input.code);
  if (!(await redeemSignInCode(runtime.database, user.id, codeHash, runtime.clock.getNow()))) {
    throw new UnauthorizedError('invalid_code', 'The code is wrong, expired, used, or past the limit of 5 attempts.');
  }
  return completeSignIn(runtime, user, 'code', input);
}

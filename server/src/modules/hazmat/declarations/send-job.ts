import { SYSTEM_USER_ID } from '../../../access/members.js';
import type { Schemas } from '../../../api.js';
import type { TransportCredentials, TransportResult } from '../../../gateways/transport.js';
import type { JobPayload, QueuedJob } from '../../../jobs/job.js';
import type { Runtime } from '../../../runtime.js';
import type { WriteContext } from '../../../sync/context.js';
import { findRecord } from '../../../sync/queries.js';
import { applyCommand } from '../../../sync/records.js';
import { executeWrite } from '../../../sync/write-path.js';
import { addToInstant } from '../../../utils/dates.js';
import { notifyMembers } from '../../notifications/service.js';
import { findCredentials } from '../credentials/service.js';
import { isExemptByPoints, listLoads } from './loads.js';
import { declarationType } from './queries.js';
import {
  findQueueState,
  type QueueState,
  updateCheckpoint,
  updateLastAttempt,
  updateResult,
  updateToDraft,
} from './status-queries.js';

// Shorter than the four days of graphile-worker's 25 attempts, after which nothing would end the queued status.
const RETRY_PERIOD_HOURS = 72;

const NOTIFICATION_TITLES = {
  accept: { en: 'Transport declaration sent', tr: 'Taşıma bildirimi gönderildi' },
  reject: { en: 'Transport declaration rejected', tr: 'Taşıma bildirimi reddedildi' },
};

interface Attempt extends QueueState {
  declaration: Schemas['TransportDeclaration'];
  credentials: TransportCredentials | null;
}

/** Resolves to undefined if there is nothing to send. */
async function startAttempt(context: WriteContext, id: string, secretKey: string): Promise<Attempt | undefined> {
  const queueState = await findQueueState(context, id);
  if (!queueState) return undefined;
  const declaration = await findRecord(context, declarationType, id);
  if (declaration) return { ...queueState, declaration, credentials: await findCredentials(context, secretKey) };
  // The module was disabled after the declaration was queued.
  await updateToDraft(context, id, { isDeclaredByCarrier: false });
  return undefined;
}

async function finishAttempt(
  context: WriteContext,
  { declaration, queuedBy }: Attempt,
  result: TransportResult,
): Promise<void> {
  const { id } = declaration;
  // A disabled module's records are invisible, so they cannot be audited or linked to.
  if (!context.member.modules.includes('hazmat')) return updateResult(context, id, result);

  const action = 'remoteRef' in result ? 'accept' : 'reject';
  await applyCommand(context, declarationType, declaration, action, () => updateResult(context, id, result));
  const titles = NOTIFICATION_TITLES[action];
  // The error text stays out of the body, because it can quote the driver's national ID.
  const body = declarationType.getTitle(declaration);
  notifyMembers(context, {
    recipients: { userIds: [queuedBy] },
    category: 'transport',
    link: { type: declarationType, id },
    text: { en: { title: titles.en, body }, tr: { title: titles.tr, body } },
  });
}

async function sendDeclaration(runtime: Runtime, { orgId, recordId: id }: JobPayload): Promise<void> {
  const actor = { orgId, userId: SYSTEM_USER_ID };
  const attempt = await executeWrite(runtime, actor, (context) =>
    startAttempt(context, id, runtime.settings.secretKey),
  );
  if (!attempt) return;
  const { declaration, credentials, checkpoint, queuedAt } = attempt;

  let result: TransportResult;
  try {
    // Outside the organization's lock. A queued declaration is read-only, so it cannot change meanwhile.
    result = await runtime.transportGateway.send({
      id,
      trip: declaration,
      loads: listLoads(declaration),
      isExempt: isExemptByPoints(declaration),
      credentials,
      checkpoint,
      storeCheckpoint: (value) => executeWrite(runtime, actor, (context) => updateCheckpoint(context, id, value)),
    });
  } catch (error) {
    if (runtime.clock.getNow() < addToInstant(new Date(queuedAt), RETRY_PERIOD_HOURS, 'hour')) {
      await executeWrite(runtime, actor, (context) => updateLastAttempt(context, id));
      throw error;
    }
    result = { error: `No answer within ${RETRY_PERIOD_HOURS} hours.`, failureReason: 'unreachable' };
  }
  await executeWrite(runtime, actor, (context) => finishAttempt(context, attempt, result));
}

export const sendDeclarationJob: QueuedJob = { name: 'sendTransportDeclaration', run: sendDeclaration };

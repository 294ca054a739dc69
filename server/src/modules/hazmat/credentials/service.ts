import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import type { TransportCredentials } from '../../../gateways/transport.js';
import type { Dependencies } from '../../../runtime.js';
import { addAuditEvent } from '../../../sync/audit.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { getRecord } from '../../../sync/records.js';
import { organizationType } from '../../organization/profile/queries.js';
import { decryptCredentials, encryptCredentials } from './encryption.js';
import { deleteCredentialsRow, findCredentialsRow, upsertCredentialsRow } from './queries.js';

async function auditChange(context: WriteContext, action: string): Promise<void> {
  addAuditEvent(context, organizationType, await getRecord(context, organizationType, context.member.orgId), action);
}

/** For the gateway only. No response holds the result. */
export async function findCredentials(context: ReadContext, secretKey: string): Promise<TransportCredentials | null> {
  const row = await findCredentialsRow(context);
  return row ? decryptCredentials(secretKey, context.member.orgId, row.encryptedValue) : null;
}

export async function getTransportSetup(
  context: ReadContext,
  { settings, transportGateway }: Dependencies,
): Promise<Schemas['TransportSetup']> {
  requirePermission(context.member, 'transportDeclaration:write');
  const row = await findCredentialsRow(context);
  const isDecryptable =
    row && decryptCredentials(settings.secretKey, context.member.orgId, row.encryptedValue) !== null;
  return { hasAddress: transportGateway.isConfigured, credentialsSavedAt: isDecryptable ? row.savedAt : null };
}

export async function saveCredentials(
  context: WriteContext,
  secretKey: string,
  credentials: TransportCredentials,
): Promise<void> {
  requirePermission(context.member, 'transportCredentials:write');
  await upsertCredentialsRow(context, encryptCredentials(secretKey, context.member.orgId, credentials));
  await auditChange(context, 'saveTransportCredentials');
}

export async function deleteCredentials(context: WriteContext): Promise<void> {
  requirePermission(context.member, 'transportCredentials:write');
  await deleteCredentialsRow(context);
  await auditChange(context, 'deleteTransportCredentials');
}

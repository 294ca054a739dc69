import { randomUUID } from 'node:crypto';
import { requirePermission } from '../../access/permissions.js';
import type { Permission, Schemas } from '../../api.js';
import type { ReadContext, WriteContext } from '../../sync/context.js';
import type { RecordType } from '../../sync/record-type.js';
import { deleteRecord, getEditableRecord, type Saved, saveRecord } from '../../sync/records.js';
import { attachFiles } from '../files/service.js';
import { organizationType } from '../organization/profile/queries.js';
import { unitType } from '../organization/units/queries.js';
import { personType } from '../personnel/people/queries.js';
import { documentType, upsertDocument } from './queries.js';

const OWNERS: Record<Schemas['Document']['ownerType'], { type: RecordType; permission: Permission }> = {
  person: { type: personType, permission: 'personDocument:write' },
  organization: { type: organizationType, permission: 'companyDocument:write' },
  unit: { type: unitType, permission: 'companyDocument:write' },
};

async function requireEditableOwner(
  context: ReadContext,
  { ownerType, ownerId }: Schemas['DocumentFields'],
): Promise<void> {
  const { type, permission } = OWNERS[ownerType];
  requirePermission(context.member, permission);
  await getEditableRecord(context, type, ownerId);
}

export async function saveDocument(
  context: WriteContext,
  id: string,
  input: Schemas['DocumentInput'],
): Promise<Saved<Schemas['Document']>> {
  await requireEditableOwner(context, input);
  return saveRecord(context, documentType, id, input, async (edit, existing) => {
    if (existing) await requireEditableOwner(context, existing);
    await upsertDocument(context, edit, input);
    await attachFiles(context, documentType, id, [input.url]);
  });
}

/** Files a document as part of another write. */
export async function createDocument(context: WriteContext, fields: Schemas['DocumentFields']): Promise<void> {
  await saveDocument(context, randomUUID(), { ...fields, updatedAt: context.now.toISOString() });
}

export async function deleteDocument(context: WriteContext, id: string): Promise<void> {
  await deleteRecord(context, documentType, id, (document) => requireEditableOwner(context, document));
}

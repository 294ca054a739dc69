import type { Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import type { EditTarget } from './writes';

export type Organization = LocalRecord<'organization'>;

export function findOrganization(replica: Replica): Promise<Organization | null> {
  return replica.findRecord('organization', replica.orgId);
}

export function buildOrganizationSave(
  { id, existing }: EditTarget<'organization'>,
  fields: Schemas['OrganizationFields'],
): WriteRequest {
  return {
    method: 'PUT',
    path: '',
    body: { ...fields, baseVersion: existing?.version },
    recordType: 'organization',
    recordId: id,
    title: fields.name,
    overlays: [{ type: 'organization', id, kind: 'update', fields }],
  };
}

import sql from 'sql-template-tag';
import type { Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type StoredDocument = LocalRecord<'document'>;
export type DocumentOwner = Pick<StoredDocument, 'ownerType' | 'ownerId'>;

const DOCUMENTS: Collection<'document'> = { type: 'document', path: '/documents' };

/** Those that expire first come first. */
export function listDocuments(replica: Replica, ownerId: string): Promise<StoredDocument[]> {
  return replica.listRecords('document', {
    where: sql`body ->> 'ownerId' = ${ownerId}`,
    orderBy: sql`body ->> 'expiresAt' NULLS LAST, sort_key`,
  });
}

/** The documents of the organization and of its units. */
export function listCompanyDocuments(replica: Replica): Promise<StoredDocument[]> {
  return replica.listRecords('document', {
    where: sql`body ->> 'ownerId' IN (SELECT ${replica.orgId} UNION ALL SELECT +id FROM ${replica.selectRecords('unit')})`,
    orderBy: sql`body ->> 'ownerId'`,
  });
}

export function buildDocumentSave(target: EditTarget<'document'>, fields: Schemas['DocumentFields']): WriteRequest {
  return buildSave(DOCUMENTS, target, { fields, title: fields.name, newRecord: { expiresAt: null, ...fields } });
}

export function buildDocumentDeletion(document: StoredDocument): WriteRequest {
  return buildDeletion(DOCUMENTS, document.id, document.name);
}

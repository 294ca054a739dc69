import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../access/queries.js';
import type { Schemas } from '../../api.js';
import type { ReadContext, WriteContext } from '../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';
import type { DeadlineSource } from '../manifest.js';

const DOCUMENTS_WITH_PEOPLE = sql`
  documents LEFT JOIN people ON people.org_id = documents.org_id AND people.id = documents.person_id`;
const OWNER_UNIT_ID = sql`coalesce(people.unit_id, documents.unit_id)`;

export const documentType: RecordType<Schemas['Document']> = {
  name: 'document',
  table: 'documents',
  parents: [{ type: 'person', column: 'person_id' }],
  getTitle: (document) => document.name,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('documents')}, owner_type AS "ownerType", owner_id AS "ownerId", name, url,
      expires_at AS "expiresAt"
    FROM ${DOCUMENTS_WITH_PEOPLE}
    WHERE documents.org_id = ${member.orgId} AND ${isInScope(member, OWNER_UNIT_ID)}
      AND (owner_type <> 'person' OR ${isPermitted(member, 'personDocument:write')})`,
};

export const documentDeadlineSource: DeadlineSource = {
  kind: 'documentExpiry',
  recordType: documentType,
  label: { en: 'Document expiry', tr: 'Belge süresi bitişi' },
  selectDeadlines: sql`
    SELECT documents.org_id, documents.id AS record_id, ${OWNER_UNIT_ID} AS unit_id,
      concat_ws(' · ', name, full_name) AS title, documents.created_by AS recipient_id, expires_at AS due_date,
      NULL::timestamptz AS due_at
    FROM ${DOCUMENTS_WITH_PEOPLE}
    WHERE expires_at IS NOT NULL AND (owner_type <> 'person' OR is_employed)`,
};

export async function upsertDocument(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['DocumentFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO documents (${EDIT_COLUMNS}, owner_type, owner_id, name, url, expires_at)
    VALUES (${listEditValues(edit)}, ${fields.ownerType}, ${fields.ownerId}, ${fields.name}, ${fields.url}, ${fields.expiresAt})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, owner_type = excluded.owner_type,
      owner_id = excluded.owner_id, name = excluded.name, url = excluded.url, expires_at = excluded.expires_at`);
}

export async function hasPersonDocument(
  { database, member }: ReadContext,
  personId: string,
  url: string,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT 1 FROM documents WHERE org_id = ${member.orgId} AND person_id = ${personId} AND url = ${url}`);
  return rowCount > 0;
}

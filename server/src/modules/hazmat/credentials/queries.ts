import sql from 'sql-template-tag';
import type { ReadContext, WriteContext } from '../../../sync/context.js';

interface CredentialsRow {
  encryptedValue: Buffer;
  savedAt: string;
}

export function findCredentialsRow({ database, member }: ReadContext): Promise<CredentialsRow | undefined> {
  return database.findRow(sql`
    SELECT encrypted_value AS "encryptedValue", saved_at AS "savedAt"
    FROM transport_credentials WHERE org_id = ${member.orgId}`);
}

export async function upsertCredentialsRow(
  { database, member, now }: WriteContext,
  encryptedValue: Buffer,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO transport_credentials (org_id, encrypted_value, saved_at) VALUES (${member.orgId}, ${encryptedValue}, ${now})
    ON CONFLICT (org_id) DO UPDATE SET encrypted_value = excluded.encrypted_value, saved_at = excluded.saved_at`);
}

export async function deleteCredentialsRow({ database, member }: WriteContext): Promise<void> {
  await database.execute(sql`DELETE FROM transport_credentials WHERE org_id = ${member.orgId}`);
}

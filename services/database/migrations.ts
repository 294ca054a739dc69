import { REPLICA_HINTS } from '@/services/api/schemas';
import type { SqliteConnection } from '@/services/device/types';

// PRAGMA user_version counts the applied entries. A released entry is never edited.
const MIGRATIONS = [
  `
  -- What screens read: the server's copy of each record with its overlays applied.
  CREATE TABLE records (
    org_id TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    sync_state TEXT NOT NULL DEFAULT 'synced',
    is_stale INTEGER NOT NULL DEFAULT 0,
    sort_key TEXT NOT NULL,
    search_text TEXT NOT NULL,
    -- JSONB, which ->> reads without parsing. Select the whole record as json(body).
    body BLOB NOT NULL,
    PRIMARY KEY (org_id, type, id)
  );
  CREATE INDEX records_by_sort_key ON records (org_id, type, sort_key);
  CREATE INDEX stale_records ON records (org_id) WHERE is_stale = 1;

  CREATE TABLE write_queue (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    idempotency_key TEXT NOT NULL UNIQUE,
    org_id TEXT NOT NULL,
    record_id TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('pending', 'rejected', 'acknowledged')),
    request TEXT NOT NULL,
    problem TEXT,
    created_at TEXT NOT NULL
  );

  -- The expected effect of each queued write on each record.
  CREATE TABLE overlays (
    write_position INTEGER NOT NULL,
    org_id TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('create', 'update', 'delete')),
    fields TEXT NOT NULL
  );
  CREATE INDEX overlays_by_record ON overlays (org_id, type, id);
  CREATE INDEX overlays_by_write ON overlays (write_position);

  -- The server's copy of each record that has an overlay. body is NULL if the server has sent none.
  CREATE TABLE server_copies (
    org_id TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    is_stale INTEGER NOT NULL DEFAULT 0,
    body TEXT,
    PRIMARY KEY (org_id, type, id)
  );

  -- The notifications that this phone has shown, or has scheduled for show_at. A sign-out keeps those already shown.
  CREATE TABLE shown_messages (id TEXT PRIMARY KEY, show_at TEXT);

  CREATE TABLE feed_states (org_id TEXT PRIMARY KEY, cursor TEXT NOT NULL, synced_at TEXT);
  CREATE TABLE drafts (org_id TEXT NOT NULL, key TEXT NOT NULL, draft TEXT NOT NULL, PRIMARY KEY (org_id, key));
  CREATE TABLE responses (path TEXT PRIMARY KEY, body TEXT NOT NULL, fetched_at TEXT NOT NULL);
  CREATE TABLE files (
    url TEXT PRIMARY KEY,
    path TEXT NOT NULL,
    name TEXT NOT NULL,
    content_type TEXT NOT NULL,
    is_uploaded INTEGER NOT NULL
  );
  `,
];

/** A partial index, so a query uses it only if it names the type as a literal. */
function buildFieldIndexStatement(type: string, fields: string[]): string {
  const columns = fields.map((field) => `body ->> '${field}'`).join(', ');
  return `CREATE INDEX IF NOT EXISTS ${type}_by_${fields.join('_')} ON records (org_id, type, ${columns}) WHERE type = '${type}';`;
}

function listFieldIndexStatements(): string[] {
  return Object.entries(REPLICA_HINTS).flatMap(([type, hints]) =>
    (hints['x-indexed-fields'] ?? []).map((fields) => buildFieldIndexStatement(type, [fields].flat())),
  );
}

export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`The database has version ${version}; this release supports up to ${MIGRATIONS.length}.`);
  }
  const statements = [...MIGRATIONS.slice(version), ...listFieldIndexStatements()];
  try {
    await connection.execAsync(`BEGIN; ${statements.join('\n')} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`);
  } catch (error) {
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/baret_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `callback` on the maintenance database of the server that `databaseUrl` names. */
async function useMaintenanceClient(
  databaseUrl: string,
  callback: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await callback(client, getDatabaseName(databaseUrl));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string, templateName = 'template0'): Promise<void> {
  return useMaintenanceClient(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount !== 0) return;
    const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
    await client.query(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${template}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return useMaintenanceClient(databaseUrl, (client, databaseName) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}

import cors from 'cors';
import { migrateDatabase } from '../src/database/migrations.js';
import { createServer, serveUntilSignal } from '../src/server.js';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './database.js';
import { seedDemoData } from './demo/index.js';
import { createDevDependencies } from './dependencies.js';
import { formatLogins } from './logins.js';

try {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
} catch (error) {
  const reason = error instanceof Error && error.message ? ` (${error.message})` : '';
  console.error(`Cannot use PostgreSQL at ${new URL(DEV_DATABASE_URL).host}${reason}. Start it, or set DATABASE_URL.`);
  process.exit(1);
}
await migrateDatabase(DEV_DATABASE_URL);

const dependencies = createDevDependencies({
  databaseUrl: DEV_DATABASE_URL,
  // Every interface, so that a phone on the same network connects.
  host: process.env.HOST ?? '0.0.0.0',
  port: Number(process.env.PORT ?? 3000),
  fileStorageDirectory: process.env.FILE_STORAGE_DIRECTORY ?? '.storage',
});
// The browser preview is served from Expo's port, which is another origin.
const server = createServer(dependencies, [
  cors({ exposedHeaders: ['Baret-Server-Time', 'Retry-After'], maxAge: 600 }),
]);
await seedDemoData(server.runtime);

await serveUntilSignal(server, (port) =>
  console.log(`API: http://localhost:${port}\nPreview: http://localhost:8081\n${formatLogins()}`),
);

import { listPendingMigrations } from './database/migrations.js';
import { createProductionDependencies } from './production-dependencies.js';
import { createServer, serveUntilSignal } from './server.js';

const server = createServer(createProductionDependencies());

const pendingMigrations = await listPendingMigrations(server.runtime.database);
if (pendingMigrations.length > 0) {
  console.error(`Pending migrations: ${pendingMigrations.join(', ')}. Run \`npm run migrate\` first.`);
  process.exit(1);
}
await serveUntilSignal(server, (port) => server.runtime.logger.info({ port }, 'Server listening'));

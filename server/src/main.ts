import { createProductionDependencies } from './production-dependencies.js';
import { createServer, serveUntilSignal } from './server.js';

await serveUntilSignal(createServer(createProductionDependencies()));

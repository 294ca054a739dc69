import { once } from 'node:events';
import type { RequestHandler } from 'express';
import type { Runner } from 'graphile-worker';
import { createHttpApp } from './http/app.js';
import { authenticateSocket } from './http/authentication.js';
import { createHttpServer } from './http/create-server.js';
import { startJobRunner } from './jobs/runner.js';
import { closeRuntime, createRuntime, type Dependencies, type Runtime } from './runtime.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface Server {
  runtime: Runtime;
  /** Resolves to the bound port. */
  listen(): Promise<number>;
  startJobs(): Promise<void>;
  /** Lets running requests and jobs finish, then closes every connection. */
  close(): Promise<void>;
}

/** `middleware` runs ahead of the API's routes. */
export function createServer(dependencies: Dependencies, middleware: RequestHandler[] = []): Server {
  const runtime = createRuntime(dependencies);
  const httpServer = createHttpServer(createHttpApp(runtime, middleware));
  runtime.realtime.attach(httpServer, (token) => authenticateSocket(runtime, token));
  let jobRunner: Runner | undefined;

  return {
    runtime,
    async listen() {
      await once(httpServer.listen(runtime.settings.port, runtime.settings.host), 'listening');
      const address = httpServer.address();
      if (address === null || typeof address === 'string') throw new Error('The HTTP server has no TCP address.');
      return address.port;
    },
    async startJobs() {
      jobRunner = await startJobRunner(runtime);
    },
    async close() {
      const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      const httpClosed = once(httpServer.close(), 'close');
      runtime.realtime.closeLocalSockets();
      await Promise.all([httpClosed, jobRunner?.stop()]);
      clearTimeout(timer);
      await closeRuntime(runtime);
    },
  };
}

export async function serveUntilSignal(server: Server, onListening: (port: number) => void): Promise<void> {
  const signal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.startJobs();
  onListening(await server.listen());
  await signal;
  await server.close();
  server.runtime.logger.info('Server stopped');
  process.exit(0);
}

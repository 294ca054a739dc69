import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import { middleware as createValidator } from 'express-openapi-validator';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { pingDatabase } from '../database/queries.js';
import { dashboardRouter } from '../modules/dashboard/routes.js';
import { incidentRouter } from '../modules/incidents/routes.js';
import type { Runtime } from '../runtime.js';
import { feedRouter } from '../sync/feed/routes.js';
import { requireMembership, requireSession } from './authentication.js';
import { handleError } from './error-handler.js';
import { API_SPECIFICATION_PATH } from './specification.js';

const MAX_FILE_BYTE_COUNT = 25 * 1024 * 1024;

export function createHttpApp(runtime: Runtime, middleware: RequestHandler[]): Express {
  const app = express();
  app.set('trust proxy', runtime.settings.trustedProxyCount);
  app.set('etag', false);

  app.use((_request, response, next) => {
    response.locals.runtime = runtime;
    // Keeps personal data out of proxies and the phone's HTTP cache.
    response.set('Cache-Control', 'no-store');
    // The app corrects its clock by this header, and takes a response without it for a proxy's or Wi-Fi portal's.
    response.set('Baret-Server-Time', runtime.clock.getNow().toISOString());
    next();
  });
  app.use(
    pinoHttp({
      logger: runtime.logger,
      // Headers, query strings and addresses can hold secrets or personal data.
      serializers: {
        req: ({ id, method, url }) => ({ id, method, path: url.split('?')[0] }),
        res: ({ statusCode }) => ({ statusCode }),
      },
    }),
    ...middleware,
    helmet(),
    compression(),
  );

  // Access is checked before any body is read.
  app.use('/organizations/:orgId', requireMembership);
  app.use(requireSession);
  app.use(
    express.json({ limit: '1mb' }),
    createValidator({
      apiSpec: API_SPECIFICATION_PATH,
      // `npm run check` lints the file.
      validateApiSpec: false,
      validateSecurity: false,
      validateRequests: { allErrors: true },
      ajvFormats: { mode: 'full' },
      fileUploader: { limits: { fileSize: MAX_FILE_BYTE_COUNT, files: 1, fields: 10 }, defParamCharset: 'utf8' },
    }),
  );

  app.get('/health', async (_request, response) => {
    await pingDatabase(runtime.database);
    response.json({ status: 'ok' });
  });
  // Each router without a matching route costs a turn of the event loop, so the most frequent requests come first.
  const routers = new Set([feedRouter, incidentRouter, dashboardRouter, ...runtime.registry.organizationRouters]);
  app.use('/organizations/:orgId', express.Router().use([...routers]));
  app.use(runtime.registry.accountRouters);
  app.use(handleError);
  return app;
}

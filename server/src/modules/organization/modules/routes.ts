import { type Request, Router } from 'express';
import type { ModuleName } from '../../../api.js';
import { respondToWrite } from '../../../http/handlers.js';
import { findRecord } from '../../../sync/queries.js';
import { organizationType } from '../profile/queries.js';
import { configureModule } from './service.js';

export const moduleRouter = Router();

moduleRouter.post('/modules/:module/configure', (request: Request<{ module: ModuleName }>, response) =>
  respondToWrite(
    request,
    response,
    (context) => configureModule(context, request.params.module, request.body),
    (context) => findRecord(context, organizationType, context.member.orgId),
  ),
);

import { Router } from 'express';
import { respondToWrite } from '../../../http/handlers.js';
import { findRecord } from '../../../sync/queries.js';
import { organizationType } from './queries.js';
import { saveOrganization } from './service.js';

export const profileRouter = Router();

profileRouter.put('/', (request, response) =>
  respondToWrite(
    request,
    response,
    (context) => saveOrganization(context, request.body),
    (context) => findRecord(context, organizationType, context.member.orgId),
  ),
);

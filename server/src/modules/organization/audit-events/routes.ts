import { type Request, Router } from 'express';
import { getReadContext } from '../../../http/handlers.js';
import { listAuditEvents, listRecordHistory } from './service.js';

function findBeforeId({ query }: Request): number | undefined {
  return query.beforeId ? Number(query.beforeId) : undefined;
}

export const auditEventRouter = Router();

auditEventRouter.get('/audit-events', async (request, response) => {
  const { actorId, action, recordType, lastDate } = request.query;
  const page = await listAuditEvents(getReadContext(response), {
    beforeId: findBeforeId(request),
    actorId: actorId?.toString(),
    action: action?.toString(),
    recordType: recordType?.toString(),
    lastDate: lastDate?.toString(),
  });
  response.json(page);
});

auditEventRouter.get('/audit-events/:recordType/:id', async (request, response) => {
  const { recordType, id: recordId } = request.params;
  const filter = { recordType, recordId, beforeId: findBeforeId(request) };
  response.json(await listRecordHistory(getReadContext(response), filter));
});

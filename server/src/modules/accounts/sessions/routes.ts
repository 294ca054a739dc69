import { Router } from 'express';
import { listDeviceSessions } from './queries.js';
import { revokeSession } from './service.js';

export const sessionRouter = Router();

sessionRouter.get('/me/sessions', async (_request, response) => {
  const { runtime, session } = response.locals;
  response.json(await listDeviceSessions(runtime.database, session, runtime.clock.getNow()));
});

sessionRouter.delete('/me/sessions/:id', async (request, response) => {
  const { runtime, session } = response.locals;
  await revokeSession(runtime, { id: request.params.id, userId: session.userId });
  response.status(204).end();
});

import { Router } from 'express';
import { getAccount, setPassword } from './service.js';

export const accountRouter = Router();

accountRouter.get('/me', async (_request, response) => {
  response.json(await getAccount(response.locals.runtime, response.locals.session.userId));
});

accountRouter.put('/me/password', async (request, response) => {
  await setPassword(response.locals.runtime, response.locals.session, request.body);
  response.status(204).end();
});

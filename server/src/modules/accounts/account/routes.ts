import { Router } from 'express';
import { updateLanguage } from './queries.js';
import { getAccount, setName, setPassword } from './service.js';

export const accountRouter = Router();

accountRouter.get('/me', async (_request, response) => {
  response.json(await getAccount(response.locals.runtime, response.locals.session.userId));
});

accountRouter.put('/me/password', async (request, response) => {
  await setPassword(response.locals.runtime, response.locals.session, request.body);
  response.status(204).end();
});

accountRouter.put('/me/name', async (request, response) => {
  await setName(response.locals.runtime, response.locals.session.userId, request.body);
  response.status(204).end();
});

accountRouter.put('/me/language', async (request, response) => {
  await updateLanguage(response.locals.runtime.database, response.locals.session.userId, request.body.language);
  response.status(204).end();
});

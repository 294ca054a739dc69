import { Router } from 'express';
import { consumeRateLimit } from '../rate-limits.js';
import { revokeSession } from '../sessions/service.js';
import { requestSignInCode, signInWithCode, signInWithPassword } from './service.js';

export const signInRouter = Router();

signInRouter.use(['/auth/login', '/auth/code'], async (request, response, next) => {
  await consumeRateLimit(response.locals.runtime, 'signInsPerIpAddress', request.ip ?? '');
  next();
});

signInRouter.post('/auth/login', async (request, response) => {
  response.json(await signInWithPassword(response.locals.runtime, request.body));
});

signInRouter.post('/auth/code/request', async (request, response) => {
  await requestSignInCode(response.locals.runtime, request.body);
  response.status(204).end();
});

signInRouter.post('/auth/code/verify', async (request, response) => {
  response.json(await signInWithCode(response.locals.runtime, request.body));
});

signInRouter.post('/auth/logout', async (_request, response) => {
  await revokeSession(response.locals.runtime, response.locals.session);
  response.status(204).end();
});

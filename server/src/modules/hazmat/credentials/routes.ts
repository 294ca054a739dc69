import { Router } from 'express';
import { getReadContext, respondToWrite } from '../../../http/handlers.js';
import { deleteCredentials, getTransportSetup, saveCredentials } from './service.js';

export const credentialsRouter = Router();

credentialsRouter.get('/transport-setup', async (_request, response) => {
  response.json(await getTransportSetup(getReadContext(response), response.locals.runtime));
});

credentialsRouter.put('/transport-credentials', (request, response) => {
  const { secretKey } = response.locals.runtime.settings;
  return respondToWrite(request, response, (context) => saveCredentials(context, secretKey, request.body));
});

credentialsRouter.delete('/transport-credentials', (request, response) =>
  respondToWrite(request, response, deleteCredentials),
);

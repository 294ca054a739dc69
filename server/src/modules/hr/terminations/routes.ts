import { Router } from 'express';
import { getReadContext, handleRecordWrite } from '../../../http/handlers.js';
import { personType } from '../../personnel/people/queries.js';
import { cancelTermination, getTerminationSummary, requestTermination } from './service.js';

export const terminationRouter = Router();

terminationRouter.post('/people/:id/request-termination', handleRecordWrite(personType, requestTermination));
terminationRouter.post('/people/:id/cancel-termination', handleRecordWrite(personType, cancelTermination));
terminationRouter.get('/people/:id/termination-summary', async (request, response) => {
  response.json(await getTerminationSummary(getReadContext(response), request.params.id));
});

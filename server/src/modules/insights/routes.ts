import { Router } from 'express';
import { handleRecordWrite } from '../../http/handlers.js';
import { respondFromSnapshot } from '../../http/snapshot-response.js';
import { getInsights } from './service.js';
import { workedHoursType } from './worked-hours/queries.js';
import { deleteWorkedHours, saveWorkedHours } from './worked-hours/service.js';

export const insightsRouter = Router();

insightsRouter.get('/insights', async (request, response) => {
  const { year } = request.query;
  await respondFromSnapshot(response, (context) => getInsights(context, year === undefined ? undefined : Number(year)));
});
insightsRouter.put('/worked-hours/:id', handleRecordWrite(workedHoursType, saveWorkedHours));
insightsRouter.delete('/worked-hours/:id', handleRecordWrite(workedHoursType, deleteWorkedHours));

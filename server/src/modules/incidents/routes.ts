import { Router } from 'express';
import { getReadContext, handleRecordWrite } from '../../http/handlers.js';
import { getRequestedLanguage, sendWorkbook } from '../../spreadsheets/write.js';
import { closeIncident, investigateIncident, recordSgkNotice, reopenIncident } from './commands.js';
import { incidentType } from './queries.js';
import { buildIncidentRegister } from './register.js';
import { deleteIncident, saveIncident } from './service.js';

export const incidentRouter = Router();

incidentRouter.put('/incidents/:id', handleRecordWrite(incidentType, saveIncident));
incidentRouter.delete('/incidents/:id', handleRecordWrite(incidentType, deleteIncident));
incidentRouter.post('/incidents/:id/investigate', handleRecordWrite(incidentType, investigateIncident));
incidentRouter.post('/incidents/:id/record-sgk-notice', handleRecordWrite(incidentType, recordSgkNotice));
incidentRouter.post('/incidents/:id/close', handleRecordWrite(incidentType, closeIncident));
incidentRouter.post('/incidents/:id/reopen', handleRecordWrite(incidentType, reopenIncident));
incidentRouter.get('/exports/incidents', async (request, response) => {
  const language = getRequestedLanguage(request, response);
  await sendWorkbook(response, await buildIncidentRegister(getReadContext(response), language));
});

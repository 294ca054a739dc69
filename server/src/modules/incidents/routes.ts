import { Router } from 'express';
import { handleRecordWrite } from '../../http/handlers.js';
import { incidentType } from './queries.js';
import { deleteIncident, saveIncident } from './service.js';

export const incidentRouter = Router();

incidentRouter.put('/incidents/:id', handleRecordWrite(incidentType, saveIncident));
incidentRouter.delete('/incidents/:id', handleRecordWrite(incidentType, deleteIncident));

import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { activatePerson } from './activation.js';
import { personType, personWithIdentityType } from './queries.js';
import { deletePerson, savePerson } from './service.js';

export const personRouter = Router();

personRouter.put('/people/:id', handleRecordWrite(personWithIdentityType, savePerson));
personRouter.delete('/people/:id', handleRecordWrite(personType, deletePerson));
personRouter.post('/people/:id/activate', handleRecordWrite(personWithIdentityType, activatePerson));

import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { candidateType } from './queries.js';
import { deleteCandidate, saveCandidate } from './service.js';

export const candidateRouter = Router();

candidateRouter.put('/candidates/:id', handleRecordWrite(candidateType, saveCandidate));
candidateRouter.delete('/candidates/:id', handleRecordWrite(candidateType, deleteCandidate));

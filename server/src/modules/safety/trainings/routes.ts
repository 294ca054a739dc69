import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { trainingType } from './queries.js';
import { deleteTraining, saveTraining } from './service.js';

export const trainingRouter = Router();

trainingRouter.put('/trainings/:id', handleRecordWrite(trainingType, saveTraining));
trainingRouter.delete('/trainings/:id', handleRecordWrite(trainingType, deleteTraining));

import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { measurementType } from './queries.js';
import { deleteMeasurement, saveMeasurement } from './service.js';

export const measurementRouter = Router();

measurementRouter.put('/measurements/:id', handleRecordWrite(measurementType, saveMeasurement));
measurementRouter.delete('/measurements/:id', handleRecordWrite(measurementType, deleteMeasurement));

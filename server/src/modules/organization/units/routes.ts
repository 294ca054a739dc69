import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { unitType } from './queries.js';
import { deleteUnit, saveUnit } from './service.js';

export const unitRouter = Router();

unitRouter.put('/units/:id', handleRecordWrite(unitType, saveUnit));
unitRouter.delete('/units/:id', handleRecordWrite(unitType, deleteUnit));

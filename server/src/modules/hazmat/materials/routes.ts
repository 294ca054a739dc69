import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { materialType } from './queries.js';
import { deleteMaterial, saveMaterial } from './service.js';

export const materialRouter = Router();

materialRouter.put('/materials/:id', handleRecordWrite(materialType, saveMaterial));
materialRouter.delete('/materials/:id', handleRecordWrite(materialType, deleteMaterial));

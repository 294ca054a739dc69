import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { riskItemType } from './queries.js';
import { deleteRiskItem, saveRiskItem } from './service.js';

export const riskItemRouter = Router();

riskItemRouter.put('/risk-items/:id', handleRecordWrite(riskItemType, saveRiskItem));
riskItemRouter.delete('/risk-items/:id', handleRecordWrite(riskItemType, deleteRiskItem));

import { Router } from 'express';
import { handleRecordWrite } from '../../http/handlers.js';
import { brandType, trademarkType } from './queries.js';
import { deleteTrademark, saveBrand, saveTrademark } from './service.js';

export const brandRouter = Router();

brandRouter.put('/brands/:id', handleRecordWrite(brandType, saveBrand));
brandRouter.put('/trademarks/:id', handleRecordWrite(trademarkType, saveTrademark));
brandRouter.delete('/trademarks/:id', handleRecordWrite(trademarkType, deleteTrademark));

import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { firmType } from './queries.js';
import { deleteFirm, linkFirm, saveFirm, unlinkFirm } from './service.js';

export const firmRouter = Router();

firmRouter.put('/firms/:id', handleRecordWrite(firmType, saveFirm));
firmRouter.delete('/firms/:id', handleRecordWrite(firmType, deleteFirm));
firmRouter.post('/firms/:id/link', handleRecordWrite(firmType, linkFirm));
firmRouter.post('/firms/:id/unlink', handleRecordWrite(firmType, unlinkFirm));

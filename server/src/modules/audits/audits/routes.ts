import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { auditType } from './queries.js';
import { deleteAudit, saveAudit } from './service.js';

export const auditRouter = Router();

auditRouter.put('/audits/:id', handleRecordWrite(auditType, saveAudit));
auditRouter.delete('/audits/:id', handleRecordWrite(auditType, deleteAudit));

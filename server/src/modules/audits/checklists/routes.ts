import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { checklistType } from './queries.js';
import { deleteChecklist, saveChecklist } from './service.js';

export const checklistRouter = Router();

checklistRouter.put('/checklists/:id', handleRecordWrite(checklistType, saveChecklist));
checklistRouter.delete('/checklists/:id', handleRecordWrite(checklistType, deleteChecklist));

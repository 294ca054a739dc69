import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { workPlanItemType } from './queries.js';
import { completeWorkPlanItem, deleteWorkPlanItem, reopenWorkPlanItem, saveWorkPlanItem } from './service.js';

export const workPlanRouter = Router();

workPlanRouter.put('/work-plan-items/:id', handleRecordWrite(workPlanItemType, saveWorkPlanItem));
workPlanRouter.delete('/work-plan-items/:id', handleRecordWrite(workPlanItemType, deleteWorkPlanItem));
workPlanRouter.post('/work-plan-items/:id/complete', handleRecordWrite(workPlanItemType, completeWorkPlanItem));
workPlanRouter.post('/work-plan-items/:id/reopen', handleRecordWrite(workPlanItemType, reopenWorkPlanItem));

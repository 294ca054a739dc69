import { Router } from 'express';
import { handleRecordWrite } from '../../../../http/handlers.js';
import { drillType } from './queries.js';
import { deleteDrill, saveDrill } from './service.js';

export const drillRouter = Router();

drillRouter.put('/drills/:id', handleRecordWrite(drillType, saveDrill));
drillRouter.delete('/drills/:id', handleRecordWrite(drillType, deleteDrill));

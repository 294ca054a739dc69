import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { workplaceAnalysisType } from './queries.js';
import { deleteWorkplaceAnalysis, saveWorkplaceAnalysis } from './service.js';

export const workplaceAnalysisRouter = Router();

workplaceAnalysisRouter.put('/workplace-analyses/:id', handleRecordWrite(workplaceAnalysisType, saveWorkplaceAnalysis));
workplaceAnalysisRouter.delete(
  '/workplace-analyses/:id',
  handleRecordWrite(workplaceAnalysisType, deleteWorkplaceAnalysis),
);

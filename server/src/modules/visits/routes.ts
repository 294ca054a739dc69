import { Router } from 'express';
import { handleRecordWrite } from '../../http/handlers.js';
import { contractType } from './contracts/queries.js';
import { deleteContract, saveContract } from './contracts/service.js';
import { visitType } from './queries.js';
import { createRecommendationAction, deleteVisit, saveVisit } from './service.js';

export const visitRouter = Router();

visitRouter.put('/contracts/:id', handleRecordWrite(contractType, saveContract));
visitRouter.delete('/contracts/:id', handleRecordWrite(contractType, deleteContract));
visitRouter.put('/visits/:id', handleRecordWrite(visitType, saveVisit));
visitRouter.delete('/visits/:id', handleRecordWrite(visitType, deleteVisit));
visitRouter.post('/visits/:id/create-action', handleRecordWrite(visitType, createRecommendationAction));

import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { responsibilityType } from './queries.js';
import { deleteResponsibility, saveResponsibility } from './service.js';

export const responsibilityRouter = Router();

responsibilityRouter.put('/responsibilities/:id', handleRecordWrite(responsibilityType, saveResponsibility));
responsibilityRouter.delete('/responsibilities/:id', handleRecordWrite(responsibilityType, deleteResponsibility));

import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { qualificationType } from './queries.js';
import { deleteQualification, saveQualification } from './service.js';

export const qualificationRouter = Router();

qualificationRouter.put('/qualifications/:id', handleRecordWrite(qualificationType, saveQualification));
qualificationRouter.delete('/qualifications/:id', handleRecordWrite(qualificationType, deleteQualification));

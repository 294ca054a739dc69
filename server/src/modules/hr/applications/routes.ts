import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { requestHire } from './hire.js';
import { applicationType } from './queries.js';
import {
  deleteApplication,
  moveApplication,
  rejectApplication,
  saveApplication,
  scheduleInterview,
} from './service.js';

export const applicationRouter = Router();

applicationRouter.put('/applications/:id', handleRecordWrite(applicationType, saveApplication));
applicationRouter.delete('/applications/:id', handleRecordWrite(applicationType, deleteApplication));
applicationRouter.post('/applications/:id/move', handleRecordWrite(applicationType, moveApplication));
applicationRouter.post('/applications/:id/schedule-interview', handleRecordWrite(applicationType, scheduleInterview));
applicationRouter.post('/applications/:id/reject', handleRecordWrite(applicationType, rejectApplication));
applicationRouter.post('/applications/:id/request-hire', handleRecordWrite(applicationType, requestHire));

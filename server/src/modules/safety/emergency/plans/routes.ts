import { Router } from 'express';
import { handleRecordWrite } from '../../../../http/handlers.js';
import { emergencyPlanType } from './queries.js';
import { deleteEmergencyPlan, saveEmergencyPlan } from './service.js';

export const emergencyPlanRouter = Router();

emergencyPlanRouter.put('/emergency-plans/:id', handleRecordWrite(emergencyPlanType, saveEmergencyPlan));
emergencyPlanRouter.delete('/emergency-plans/:id', handleRecordWrite(emergencyPlanType, deleteEmergencyPlan));

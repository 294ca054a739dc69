import { Router } from 'express';
import { handleRecordWrite } from '../../../../http/handlers.js';
import { emergencyTeamType } from './queries.js';
import { deleteEmergencyTeam, saveEmergencyTeam } from './service.js';

export const emergencyTeamRouter = Router();

emergencyTeamRouter.put('/emergency-teams/:id', handleRecordWrite(emergencyTeamType, saveEmergencyTeam));
emergencyTeamRouter.delete('/emergency-teams/:id', handleRecordWrite(emergencyTeamType, deleteEmergencyTeam));

import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { instructionType } from './queries.js';
import { acknowledgeInstruction, deleteInstruction, saveInstruction, withdrawAcknowledgement } from './service.js';

export const instructionRouter = Router();

instructionRouter.put('/instructions/:id', handleRecordWrite(instructionType, saveInstruction));
instructionRouter.delete('/instructions/:id', handleRecordWrite(instructionType, deleteInstruction));
instructionRouter.post('/instructions/:id/acknowledge', handleRecordWrite(instructionType, acknowledgeInstruction));
instructionRouter.post(
  '/instructions/:id/withdraw-acknowledgement',
  handleRecordWrite(instructionType, withdrawAcknowledgement),
);

import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { instructionType, instructionWithAcknowledgementsType } from './queries.js';
import { acknowledgeInstruction, deleteInstruction, saveInstruction, withdrawAcknowledgement } from './service.js';

export const instructionRouter = Router();

instructionRouter.put('/instructions/:id', handleRecordWrite(instructionWithAcknowledgementsType, saveInstruction));
instructionRouter.delete('/instructions/:id', handleRecordWrite(instructionType, deleteInstruction));
instructionRouter.post(
  '/instructions/:id/acknowledge',
  handleRecordWrite(instructionWithAcknowledgementsType, acknowledgeInstruction),
);
instructionRouter.post(
  '/instructions/:id/withdraw-acknowledgement',
  handleRecordWrite(instructionWithAcknowledgementsType, withdrawAcknowledgement),
);

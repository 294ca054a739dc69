import { Router } from 'express';
import { handleRecordWrite, respondToWrite } from '../../../http/handlers.js';
import { memberType } from './queries.js';
import { inviteMember, saveMember } from './service.js';

export const memberRouter = Router();

memberRouter.post('/invitations', (request, response) =>
  respondToWrite(request, response, (context) => inviteMember(context, request.body)),
);
memberRouter.put('/members/:id', handleRecordWrite(memberType, saveMember));

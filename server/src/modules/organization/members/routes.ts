import { Router } from 'express';
import { handleRecordWrite, respondToWrite } from '../../../http/handlers.js';
import { withdrawInvitation } from './invitation-withdrawal.js';
import { memberType } from './queries.js';
import { deactivateMember, inviteMember, reactivateMember, resendInvitation, saveMember } from './service.js';

export const memberRouter = Router();

memberRouter.post('/invitations', (request, response) =>
  respondToWrite(request, response, (context) => inviteMember(context, request.body)),
);
memberRouter.put('/members/:id', handleRecordWrite(memberType, saveMember));
memberRouter.delete('/members/:id', handleRecordWrite(memberType, withdrawInvitation));
memberRouter.post('/members/:id/resend-invitation', handleRecordWrite(memberType, resendInvitation));
memberRouter.post('/members/:id/deactivate', handleRecordWrite(memberType, deactivateMember));
memberRouter.post('/members/:id/reactivate', handleRecordWrite(memberType, reactivateMember));

import { Router } from 'express';
import { handleRecordWrite } from '../../http/handlers.js';
import { approvalPolicyType } from './policies/queries.js';
import { saveApprovalPolicy } from './policies/service.js';
import { approvalRequestType } from './requests/queries.js';
import { approveRequest, rejectRequest, replaceApprover, withdrawRequest } from './requests/service.js';

export const approvalRouter = Router();

approvalRouter.put('/approval-policies/:id', handleRecordWrite(approvalPolicyType, saveApprovalPolicy));
approvalRouter.post('/approval-requests/:id/approve', handleRecordWrite(approvalRequestType, approveRequest));
approvalRouter.post('/approval-requests/:id/reject', handleRecordWrite(approvalRequestType, rejectRequest));
approvalRouter.post('/approval-requests/:id/withdraw', handleRecordWrite(approvalRequestType, withdrawRequest));
approvalRouter.post('/approval-requests/:id/replace-approver', handleRecordWrite(approvalRequestType, replaceApprover));

import { Router } from 'express';
import { handleRecordWrite, respondToWrite } from '../../../http/handlers.js';
import { ppeIssueType } from './queries.js';
import { deletePpeIssue, distributePpe, savePpeIssue } from './service.js';

export const ppeIssueRouter = Router();

ppeIssueRouter.post('/ppe-issues', (request, response) =>
  respondToWrite(request, response, (context) => distributePpe(context, request.body)),
);
ppeIssueRouter.put('/ppe-issues/:id', handleRecordWrite(ppeIssueType, savePpeIssue));
ppeIssueRouter.delete('/ppe-issues/:id', handleRecordWrite(ppeIssueType, deletePpeIssue));

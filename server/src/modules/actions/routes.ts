import { Router } from 'express';
import { getReadContext, handleRecordWrite } from '../../http/handlers.js';
import { getRequestedLanguage, sendWorkbook } from '../../spreadsheets/write.js';
import { actionCommentType } from './comments/queries.js';
import { deleteActionComment, saveActionComment } from './comments/service.js';
import { buildActionWorkbook } from './export/service.js';
import { actionType } from './queries.js';
import { deleteAction, saveAction } from './service.js';
import { completeAction, returnAction, startAction, verifyAction } from './workflow.js';

export const actionRouter = Router();

actionRouter.put('/actions/:id', handleRecordWrite(actionType, saveAction));
actionRouter.delete('/actions/:id', handleRecordWrite(actionType, deleteAction));
actionRouter.post('/actions/:id/start', handleRecordWrite(actionType, startAction));
actionRouter.post('/actions/:id/complete', handleRecordWrite(actionType, completeAction));
actionRouter.post('/actions/:id/verify', handleRecordWrite(actionType, verifyAction));
actionRouter.post('/actions/:id/return', handleRecordWrite(actionType, returnAction));
actionRouter.put('/action-comments/:id', handleRecordWrite(actionCommentType, saveActionComment));
actionRouter.delete('/action-comments/:id', handleRecordWrite(actionCommentType, deleteActionComment));

actionRouter.get('/exports/actions', async (request, response) => {
  const module = request.query.module === 'hazmat' ? 'hazmat' : 'safety';
  const language = getRequestedLanguage(request, response);
  await sendWorkbook(response, await buildActionWorkbook(getReadContext(response), module, language));
});

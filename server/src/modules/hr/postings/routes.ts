import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { postingType } from './queries.js';
import { closePosting, deletePosting, openPosting, savePosting } from './service.js';

export const postingRouter = Router();

postingRouter.put('/postings/:id', handleRecordWrite(postingType, savePosting));
postingRouter.delete('/postings/:id', handleRecordWrite(postingType, deletePosting));
postingRouter.post('/postings/:id/open', handleRecordWrite(postingType, openPosting));
postingRouter.post('/postings/:id/close', handleRecordWrite(postingType, closePosting));

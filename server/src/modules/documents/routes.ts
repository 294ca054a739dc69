import { Router } from 'express';
import { handleRecordWrite } from '../../http/handlers.js';
import { documentType } from './queries.js';
import { deleteDocument, saveDocument } from './service.js';

export const documentRouter = Router();

documentRouter.put('/documents/:id', handleRecordWrite(documentType, saveDocument));
documentRouter.delete('/documents/:id', handleRecordWrite(documentType, deleteDocument));

import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { declarationType } from './queries.js';
import {
  deleteDeclaration,
  markCancelled,
  markCarrierDeclared,
  queueDeclaration,
  saveDeclaration,
  unmarkCancelled,
  unmarkCarrierDeclared,
} from './service.js';

const PATH = '/transport-declarations/:id';

export const declarationRouter = Router();

declarationRouter.put(PATH, handleRecordWrite(declarationType, saveDeclaration));
declarationRouter.delete(PATH, handleRecordWrite(declarationType, deleteDeclaration));
declarationRouter.post(`${PATH}/send`, handleRecordWrite(declarationType, queueDeclaration));
declarationRouter.post(`${PATH}/mark-carrier-declared`, handleRecordWrite(declarationType, markCarrierDeclared));
declarationRouter.post(`${PATH}/unmark-carrier-declared`, handleRecordWrite(declarationType, unmarkCarrierDeclared));
declarationRouter.post(`${PATH}/mark-cancelled`, handleRecordWrite(declarationType, markCancelled));
declarationRouter.post(`${PATH}/unmark-cancelled`, handleRecordWrite(declarationType, unmarkCancelled));

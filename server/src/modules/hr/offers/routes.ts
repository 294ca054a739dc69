import { Router } from 'express';
import { handleRecordWrite } from '../../../http/handlers.js';
import { offerType } from './queries.js';
import { acceptOffer, declineOffer, deleteOffer, reviseOffer, saveOffer, submitOffer } from './service.js';

export const offerRouter = Router();

offerRouter.put('/offers/:id', handleRecordWrite(offerType, saveOffer));
offerRouter.delete('/offers/:id', handleRecordWrite(offerType, deleteOffer));
offerRouter.post('/offers/:id/submit', handleRecordWrite(offerType, submitOffer));
offerRouter.post('/offers/:id/accept', handleRecordWrite(offerType, acceptOffer));
offerRouter.post('/offers/:id/decline', handleRecordWrite(offerType, declineOffer));
offerRouter.post('/offers/:id/revise', handleRecordWrite(offerType, reviseOffer));

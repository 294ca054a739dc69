import { Router } from 'express';
import { handleRecordWrite, respondToWrite } from '../../http/handlers.js';
import { respondFromSnapshot } from '../../http/snapshot-response.js';
import { examinationType } from './examinations/queries.js';
import { deleteExamination, saveExamination } from './examinations/service.js';
import { getMedicalAccess, grantMedicalAccess, revokeMedicalAccess } from './medical-access/service.js';
import { medicalNoteType } from './medical-notes/queries.js';
import { deleteMedicalNote, saveMedicalNote } from './medical-notes/service.js';

export const healthRouter = Router();

healthRouter.put('/examinations/:id', handleRecordWrite(examinationType, saveExamination));
healthRouter.delete('/examinations/:id', handleRecordWrite(examinationType, deleteExamination));
healthRouter.put('/medical-notes/:id', handleRecordWrite(medicalNoteType, saveMedicalNote));
healthRouter.delete('/medical-notes/:id', handleRecordWrite(medicalNoteType, deleteMedicalNote));

healthRouter.get('/medical-access', (_request, response) => respondFromSnapshot(response, getMedicalAccess));
healthRouter.post('/medical-access/:id/grant', (request, response) =>
  respondToWrite(request, response, (context) => grantMedicalAccess(context, request.params.id, request.body)),
);
healthRouter.post('/medical-access/:id/revoke', (request, response) =>
  respondToWrite(request, response, (context) => revokeMedicalAccess(context, request.params.id)),
);

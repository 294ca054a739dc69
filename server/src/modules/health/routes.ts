import { Router } from 'express';
import { handleRecordWrite } from '../../http/handlers.js';
import { examinationType } from './examinations/queries.js';
import { deleteExamination, saveExamination } from './examinations/service.js';
import { medicalNoteType } from './medical-notes/queries.js';
import { deleteMedicalNote, saveMedicalNote } from './medical-notes/service.js';

export const healthRouter = Router();

healthRouter.put('/examinations/:id', handleRecordWrite(examinationType, saveExamination));
healthRouter.delete('/examinations/:id', handleRecordWrite(examinationType, deleteExamination));
healthRouter.put('/medical-notes/:id', handleRecordWrite(medicalNoteType, saveMedicalNote));
healthRouter.delete('/medical-notes/:id', handleRecordWrite(medicalNoteType, deleteMedicalNote));

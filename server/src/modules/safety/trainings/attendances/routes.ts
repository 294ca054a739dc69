import { Router } from 'express';
import { handleRecordWrite } from '../../../../http/handlers.js';
import { attachCertificate, issueCertificates } from '../certificates/service.js';
import { trainingType } from '../queries.js';
import { attendanceType } from './queries.js';
import { addAttendees, deleteAttendance, markAttendance } from './service.js';

export const attendanceRouter = Router();

attendanceRouter.post('/trainings/:id/add-attendees', handleRecordWrite(trainingType, addAttendees));
attendanceRouter.post('/trainings/:id/mark-attendance', handleRecordWrite(trainingType, markAttendance));
attendanceRouter.post('/trainings/:id/issue-certificates', handleRecordWrite(trainingType, issueCertificates));
attendanceRouter.post('/attendances/:id/attach-certificate', handleRecordWrite(attendanceType, attachCertificate));
attendanceRouter.delete('/attendances/:id', handleRecordWrite(attendanceType, deleteAttendance));

import { Router } from 'express';
import { getReadContext, handleRecordWrite } from '../../http/handlers.js';
import { respondFromSnapshot } from '../../http/snapshot-response.js';
import { sendSheets } from '../../spreadsheets/write.js';
import { medicalNoteType } from '../health/medical-notes/queries.js';
import { exportOrganization } from './export/service.js';
import { reviewMedicalNote } from './medical-review/service.js';
import { deletionRequestType } from './requests/queries.js';
import {
  completeDeletionRequest,
  declineDeletionRequest,
  getErasurePreview,
  saveDeletionRequest,
  withdrawDeletionRequest,
} from './requests/service.js';

export const privacyRouter = Router();

privacyRouter.put('/deletion-requests/:id', handleRecordWrite(deletionRequestType, saveDeletionRequest));
privacyRouter.post('/deletion-requests/:id/withdraw', handleRecordWrite(deletionRequestType, withdrawDeletionRequest));
privacyRouter.post('/deletion-requests/:id/decline', handleRecordWrite(deletionRequestType, declineDeletionRequest));
privacyRouter.post('/deletion-requests/:id/complete', handleRecordWrite(deletionRequestType, completeDeletionRequest));
privacyRouter.post('/medical-notes/:id/review', handleRecordWrite(medicalNoteType, reviewMedicalNote));

privacyRouter.get('/deletion-requests/:id/preview', async ({ params, query }, response) => {
  const includedIds = typeof query.includedIds === 'string' ? query.includedIds.split(',') : [];
  await respondFromSnapshot(response, (context) => getErasurePreview(context, params.id, includedIds));
});

privacyRouter.get('/exports/organization', async (_request, response) => {
  await exportOrganization(response.locals.runtime, getReadContext(response), (sheets) =>
    sendSheets(response, 'organization', sheets),
  );
});

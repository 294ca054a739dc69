import { Router } from 'express';
import { getReadContext } from '../../../http/handlers.js';
import { getRequestedLanguage, sendWorkbook } from '../../../spreadsheets/write.js';
import { buildPeopleWorkbook } from './service.js';

export const peopleExportRouter = Router();

peopleExportRouter.get('/exports/people', async (request, response) => {
  const language = getRequestedLanguage(request, response);
  await sendWorkbook(response, await buildPeopleWorkbook(getReadContext(response), request.query, language));
});

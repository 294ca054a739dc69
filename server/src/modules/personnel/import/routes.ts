import { Router } from 'express';
import { getReadContext, getUploadedFile, respondToWrite } from '../../../http/handlers.js';
import { getRequestedLanguage, sendWorkbook } from '../../../spreadsheets/write.js';
import { applyImport, buildImportTemplate, type ImportOptions, previewImport, readImportFile } from './service.js';

export const peopleImportRouter = Router();

peopleImportRouter.post('/imports/people', async (request, response) => {
  const options: ImportOptions = request.query;
  const file = await readImportFile(getReadContext(response), getUploadedFile(request).bytes, options);
  if (options.dryRun) response.json(await previewImport(getReadContext(response), file, options));
  else await respondToWrite(request, response, (context) => applyImport(context, file, options));
});

peopleImportRouter.get('/imports/people/template', (request, response) =>
  sendWorkbook(response, buildImportTemplate(getReadContext(response), getRequestedLanguage(request, response))),
);

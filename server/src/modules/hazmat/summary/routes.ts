import { Router } from 'express';
import { getReadContext } from '../../../http/handlers.js';
import { getRequestedLanguage, sendWorkbook } from '../../../spreadsheets/write.js';
import { getTransportSummary } from './service.js';
import { buildSummaryWorkbook } from './workbook.js';

export const summaryRouter = Router();

summaryRouter.get('/transport-summaries/:year', async (request, response) => {
  response.json(await getTransportSummary(getReadContext(response), Number(request.params.year)));
});

summaryRouter.get('/transport-summaries/:year/export', async (request, response) => {
  const year = Number(request.params.year);
  const summary = await getTransportSummary(getReadContext(response), year);
  await sendWorkbook(response, buildSummaryWorkbook(summary, year, getRequestedLanguage(request, response)));
});

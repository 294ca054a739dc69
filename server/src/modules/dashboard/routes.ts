import { Router } from 'express';
import { getReadContext } from '../../http/handlers.js';
import { getDashboard } from './service.js';

export const dashboardRouter = Router();

dashboardRouter.get('/dashboard', async (_request, response) => {
  response.json(await getDashboard(getReadContext(response)));
});

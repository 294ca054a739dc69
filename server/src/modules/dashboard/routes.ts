import { Router } from 'express';
import { respondFromSnapshot } from '../../http/snapshot-response.js';
import { getDashboard } from './service.js';

export const dashboardRouter = Router();

dashboardRouter.get('/dashboard', (_request, response) => respondFromSnapshot(response, getDashboard));

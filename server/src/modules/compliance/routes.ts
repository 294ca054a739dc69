import { Router } from 'express';
import { respondFromSnapshot } from '../../http/snapshot-response.js';
import { getObligations } from './obligations/service.js';
import { getPortfolio } from './portfolio/service.js';

export const obligationRouter = Router();
export const portfolioRouter = Router();

obligationRouter.get('/obligations', (_request, response) => respondFromSnapshot(response, getObligations));

portfolioRouter.get('/me/portfolio', async (_request, response) => {
  response.json(await getPortfolio(response.locals.runtime, response.locals.session.userId));
});

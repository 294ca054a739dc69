import { Router } from 'express';
import { getReadContext } from '../../http/handlers.js';
import { getObligations } from './obligations/service.js';
import { getPortfolio } from './portfolio/service.js';

export const obligationRouter = Router();
export const portfolioRouter = Router();

obligationRouter.get('/obligations', async (_request, response) => {
  response.json(await getObligations(getReadContext(response)));
});

portfolioRouter.get('/me/portfolio', async (_request, response) => {
  response.json(await getPortfolio(response.locals.runtime, response.locals.session.userId));
});

import { Router } from 'express';
import { getReadContext } from '../../http/handlers.js';
import { readFeedPage } from './service.js';

const DEFAULT_PAGE_SIZE = 1000;

export const feedRouter = Router();

feedRouter.get('/changes', async (request, response) => {
  const { cursor, limit, types } = request.query;
  const { runtime, feedHead } = response.locals;
  const page = await readFeedPage(runtime, getReadContext(response), feedHead, {
    cursor: cursor?.toString(),
    limit: Number(limit ?? DEFAULT_PAGE_SIZE),
    typeNames: types?.toString().split(','),
  });
  response.type('application/json').send(page);
});

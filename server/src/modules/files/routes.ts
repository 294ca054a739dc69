import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { getReadContext, getUploadedFile } from '../../http/handlers.js';
import { getReadableFile, storeFile } from './service.js';

export const fileRouter = Router();

fileRouter.put('/files/:id', async (request, response) => {
  const { runtime, member } = response.locals;
  response.json(await storeFile(runtime, member, { id: request.params.id, ...getUploadedFile(request) }));
});

fileRouter.get('/files/:id', async (request, response) => {
  const file = await getReadableFile(getReadContext(response), request.params.id);
  const stream = await response.locals.runtime.fileStorage.openReadStream(file.storageKey);
  response.attachment(file.name).type(file.contentType).set('Content-Length', String(file.byteCount));
  await pipeline(stream, response);
});

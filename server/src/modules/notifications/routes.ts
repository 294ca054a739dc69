import { Router } from 'express';
import { respondToWrite } from '../../http/handlers.js';
import { updateAllAsRead, upsertCategorySetting } from './queries.js';
import { markNotificationRead } from './service.js';

export const notificationRouter = Router();

notificationRouter.post('/notifications/:id/mark-read', (request, response) =>
  respondToWrite(request, response, (context) => markNotificationRead(context, request.params.id)),
);
notificationRouter.post('/notifications/mark-all-read', (request, response) =>
  respondToWrite(request, response, (context) => updateAllAsRead(context, request.body)),
);
notificationRouter.post('/notification-settings/set-category', (request, response) =>
  respondToWrite(request, response, (context) => upsertCategorySetting(context, request.body)),
);

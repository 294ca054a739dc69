import type { ModuleManifest } from '../manifest.js';
import { notificationSettingType } from './queries.js';
import { notificationRouter } from './routes.js';

export const notificationsManifest: ModuleManifest = {
  organizationRouters: [notificationRouter],
  recordTypes: [notificationSettingType],
};

import { accountRouter } from './accounts/account/routes.js';
import { sessionRouter } from './accounts/sessions/routes.js';
import { signInRouter } from './accounts/sign-in/routes.js';
import { dashboardRouter } from './dashboard/routes.js';
import { fileRouter } from './files/routes.js';
import type { ModuleManifest } from './manifest.js';

export const coreManifest: ModuleManifest = {
  accountRouters: [signInRouter, accountRouter, sessionRouter],
  organizationRouters: [dashboardRouter, fileRouter],
};

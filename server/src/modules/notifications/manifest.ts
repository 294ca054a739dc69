import type { ModuleManifest } from '../manifest.js';
import { notificationType } from './queries.js';

export const notificationsManifest: ModuleManifest = { recordTypes: [notificationType] };

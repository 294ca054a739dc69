import type { ApiClient } from '@/services/api/client';
import type { Database } from '@/services/database/database';
import type { FileService } from './fileService';

/** One signed-in user's storage and connection. */
export interface SyncContext {
  userId: string;
  database: Database;
  api: ApiClient;
  files: FileService;
  /** The device's time, corrected by the last known offset from the server's. */
  getNow(): Date;
}

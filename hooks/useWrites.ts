import type { QueuedWrite, WriteRequest } from '@/services/database/writeQueue';
import { type OnlineRequest, sendOnlineWrite, submitWrite } from '@/services/sync/writes';
import { useMembership, useSession } from './useSession';

interface Writes {
  /**
   * Works offline. Throws only if the phone cannot store the write, or the server refuses it at once.
   * With `refusedCommand`, `request` replaces it in the queue.
   */
  queueWrite(request: WriteRequest, refusedCommand?: QueuedWrite): Promise<void>;
  /** For accounts, units, modules, approval decisions and imports. Throws ConnectionError offline. */
  sendOnline<Body>(request: OnlineRequest): Promise<Body>;
}

export function useWrites(): Writes {
  const { workspace } = useSession();
  const { orgId } = useMembership();
  return {
    queueWrite: (request, refusedCommand) => submitWrite(workspace, orgId, request, refusedCommand?.position),
    sendOnline: (request) => sendOnlineWrite(workspace, orgId, request),
  };
}

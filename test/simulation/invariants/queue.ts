import { listFileUrls } from '@/services/database/files';
import type { QueuedWrite } from '@/services/database/writeQueue';
import { listBlockedWrites } from '@/services/sync/push';
import type { Schemas } from '@/types/api';
import type { SimulatedPhone } from '../simulatedPhone';

/** The unsent writes that the Sync screen shows as neither refused nor blocked. */
export function listUnexplainedWrites(writes: QueuedWrite[]): string[] {
  const blockedWrites = listBlockedWrites(writes);
  return writes
    .filter((write) => !(write.state === 'rejected' && write.problem) && !blockedWrites.includes(write))
    .map(({ request }) => `${request.method} ${request.path} is neither sent nor shown with a reason.`);
}

/** An edit also names its record's earlier photos. The server has those, so the phone need not. */
export function listMissingPhotos({ photos, device, network }: SimulatedPhone, writes: QueuedWrite[]): string[] {
  const queuedUrls = listFileUrls(writes);
  const storedUrls = listFileUrls([...device.storedFilePaths, ...network.listAcceptedBodies()]);
  return photos
    .filter(({ url }) => queuedUrls.includes(url) && !storedUrls.includes(url))
    .map(({ url }) => `Photo ${url} of an unsent write was deleted.`);
}

/** A write must not be sent before an earlier one that changes the same record, or that creates its source. */
export function listOrderViolations({ reorderings }: SimulatedPhone): string[] {
  return reorderings.flatMap(({ request, earlierRequest }) => {
    const { sourceId }: Partial<Schemas['ActionFields']> = request.body ?? {};
    const isDependent = earlierRequest.overlays.some(
      ({ id, kind }) => request.overlays.some((overlay) => overlay.id === id) || (kind === 'create' && id === sourceId),
    );
    return isDependent
      ? `${request.method} ${request.path} was sent before the earlier ${earlierRequest.method} ${earlierRequest.path}.`
      : [];
  });
}

import { useFilePrefetch } from '@/hooks/useFile';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { listSafetyDataSheetUrls } from '@/models/materials';

/** Downloads every safety data sheet in advance, because it is needed in an emergency, with or without a connection. */
export function SafetyDataSheetDownloader(): null {
  useFilePrefetch(useReplicaQuery(listSafetyDataSheetUrls).data);
  return null;
}

import { useFilePrefetch } from '@/hooks/useFile';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { listLogoUrls } from '@/models/letterhead';

/** Downloads each organization's logo as soon as it syncs, so that a report made offline has it. */
export function LogoDownloader(): null {
  useFilePrefetch(useReplicaQuery(listLogoUrls).data);
  return null;
}

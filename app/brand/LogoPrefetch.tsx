import type { ReactElement } from 'react';
import { useFile } from '@/hooks/useFile';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { listLogoUrls } from '@/models/letterhead';

function FilePrefetch({ url }: { url: string }): null {
  useFile(url);
  return null;
}

/** Downloads each organization's logo as soon as it syncs, so that a report made offline has it. */
export function LogoPrefetch(): ReactElement[] | undefined {
  return useReplicaQuery(listLogoUrls).data?.map((url) => <FilePrefetch key={url} url={url} />);
}

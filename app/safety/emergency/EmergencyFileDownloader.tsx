import type { ReactElement } from 'react';
import { useFile } from '@/hooks/useFile';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { listEmergencyFileUrls } from '@/models/emergencyPlans';

function FileDownload({ url }: { url: string }): null {
  useFile(url);
  return null;
}

/** Downloads the files of plans and teams before anyone opens them, because an emergency can take the network down. */
export function EmergencyFileDownloader(): ReactElement[] {
  const urls = useReplicaQuery(listEmergencyFileUrls).data ?? [];
  return urls.map((url) => <FileDownload key={url} url={url} />);
}

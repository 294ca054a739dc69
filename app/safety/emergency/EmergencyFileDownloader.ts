import { useFilePrefetch } from '@/hooks/useFile';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { listEmergencyFileUrls } from '@/models/emergencyPlans';

/** Downloads the files of plans and teams before anyone opens them, because an emergency can take the network down. */
export function EmergencyFileDownloader(): null {
  useFilePrefetch(useReplicaQuery(listEmergencyFileUrls).data);
  return null;
}

import { useEffect } from 'react';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useSession } from '@/hooks/useSession';
import { listSafetyDataSheetUrls } from '@/models/materials';

/** Downloads every safety data sheet in advance, because it is needed in an emergency, with or without a connection. */
export function SafetyDataSheetDownloader(): null {
  const { files } = useSession().workspace;
  const { isOnline } = useConnectivity();
  const urls = useReplicaQuery(listSafetyDataSheetUrls).data;

  useEffect(() => {
    let isCancelled = !isOnline;
    async function downloadSheets(): Promise<void> {
      for (const url of urls ?? []) {
        if (isCancelled) return;
        // A failed download is repeated on reconnect, and on the material's screen, which reports it.
        await files.getFile(url).catch(() => {});
      }
    }
    void downloadSheets();
    return () => {
      isCancelled = true;
    };
  }, [files, isOnline, urls]);

  return null;
}

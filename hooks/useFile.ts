import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { DeviceFile } from '@/services/device/types';
import { useAppContext } from './useAppContext';
import { useConnectivity } from './useConnectivity';
import { type Operation, useOperation } from './useOperation';
import type { QueryState } from './useReplicaQuery';
import { useSession } from './useSession';

/** The phone's copy of a record's file, downloaded if necessary. */
export function useFile(url: string): QueryState<DeviceFile> {
  const { files } = useSession().workspace;
  const { isOnline } = useConnectivity();
  const { data, error, refetch } = useQuery({ queryKey: ['file', url], queryFn: () => files.getFile(url), gcTime: 0 });

  useEffect(() => {
    if (isOnline && !data) void refetch({ cancelRefetch: false });
  }, [isOnline, data, refetch]);

  return { data, error, retry: refetch };
}

/** Downloads `urls` one at a time. A failed download is repeated on reconnect, and by the screen that shows the file. */
export function useFilePrefetch(urls: string[] | undefined): void {
  const { files } = useSession().workspace;
  const { isOnline } = useConnectivity();

  useEffect(() => {
    let isCancelled = !isOnline;
    async function downloadFiles(): Promise<void> {
      for (const url of urls ?? []) {
        if (isCancelled) return;
        await files.getFile(url).catch(() => {});
      }
    }
    void downloadFiles();
    return () => {
      isCancelled = true;
    };
  }, [files, isOnline, urls]);
}

/** Opens the share sheet for a record's file, which is named `title` plus its extension. */
export function useShareFile(): Operation<{ url: string; title: string }> {
  const { documents } = useAppContext().services;
  const { files } = useSession().workspace;
  return useOperation(async ({ url, title }) => {
    const file = await files.getFile(url);
    await documents.shareFile({ ...file, name: `${title}.${file.contentType.split('/')[1]}` });
  });
}

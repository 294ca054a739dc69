import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAppContext } from '@/hooks/useAppContext';
import { useMembership, useSession } from '@/hooks/useSession';
import { TRANSFER_TIMEOUT_MS } from '@/services/api/client';
import type { DeviceFile } from '@/services/device/types';
import type { Schemas } from '@/types/api';

export type ImportReport = Schemas['ImportReport'];

export interface ImportRequest {
  file: DeviceFile;
  encoding: Schemas['TextEncoding'];
  /** Set once the user has corrected the server's match. */
  columns?: Schemas['ImportField'][];
  omitMissingUnits: boolean;
}

export interface ImportProgress {
  stage: 'uploading' | 'checking' | 'saving' | 'syncing';
  fraction: number;
}

interface PeopleImport {
  preview: ImportReport | undefined;
  result: ImportReport | undefined;
  /** Null while no request is running. */
  progress: ImportProgress | null;
  error: unknown;
  confirmImport(): void;
  /** Fetches the preview again, which also shows whether an interrupted import took effect. */
  refreshPreview(): void;
}

// The server reports no progress, so each stage has a fixed share of the bar.
const UPLOADED_FRACTION = 0.5;
const SAVED_FRACTION = 0.85;

/** Previews `request` whenever it changes, and applies it on confirmation. */
export function usePeopleImport(request: ImportRequest | null): PeopleImport {
  const { fileStore } = useAppContext().services;
  const { api, sync } = useSession().workspace;
  const { orgId } = useMembership();
  const [progress, setProgress] = useState<ImportProgress>({ stage: 'uploading', fraction: 0 });

  async function sendFile({ file, columns, ...options }: ImportRequest, dryRun: boolean): Promise<ImportReport> {
    const serverStage = dryRun ? 'checking' : 'saving';
    setProgress({ stage: 'uploading', fraction: 0 });
    return api.request({
      method: 'POST',
      url: `/organizations/${orgId}/imports/people`,
      params: { ...options, dryRun, columns: columns?.join() },
      data: await fileStore.createFormData(file),
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress: sentFraction = 0 }) =>
        setProgress({
          stage: sentFraction < 1 ? 'uploading' : serverStage,
          fraction: sentFraction * UPLOADED_FRACTION,
        }),
    });
  }

  const preview = useQuery({
    queryKey: ['importPreview', request],
    queryFn: request ? () => sendFile(request, true) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const application = useMutation({
    async mutationFn(confirmedRequest: ImportRequest) {
      const report = await sendFile(confirmedRequest, false);
      setProgress({ stage: 'syncing', fraction: SAVED_FRACTION });
      await sync.requestPull(orgId);
      return report;
    },
  });

  return {
    preview: preview.error ? undefined : preview.data,
    result: application.data,
    progress: preview.isFetching || application.isPending ? progress : null,
    error: preview.error ?? (application.variables === request ? application.error : null),
    confirmImport: () => request && application.mutate(request),
    refreshPreview() {
      application.reset();
      void preview.refetch();
    },
  };
}

import { getLanguage } from '@/locales/i18n';
import { TRANSFER_TIMEOUT_MS } from '@/services/api/client';
import { useAppContext } from './useAppContext';
import { type Operation, useOperation } from './useOperation';
import { useMembership, useSession } from './useSession';

export const WORKBOOK_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface WorkbookRequest {
  /** Relative to /organizations/{orgId}. */
  path: string;
  /** The file name, without extension. */
  name: string;
  parameters?: object;
}

/** Downloads an .xlsx file in the app's language, and opens the share sheet. Online only. */
export function useWorkbookExport(): Operation<WorkbookRequest> {
  const { documents } = useAppContext().services;
  const { api } = useSession().workspace;
  const { orgId } = useMembership();

  return useOperation(async ({ path, name, parameters }) => {
    const content = await api.request<ArrayBuffer>({
      url: `/organizations/${orgId}${path}`,
      params: { ...parameters, language: getLanguage() },
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    await documents.shareBytes(new Uint8Array(content), `${name}.xlsx`, WORKBOOK_CONTENT_TYPE);
  });
}

import { getLetterhead } from '@/models/letterhead';
import { ConnectionError } from '@/services/api/errors';
import type { Replica } from '@/services/database/replica';
import type { DeviceFile } from '@/services/device/types';
import { renderDocument, type Report } from '@/services/reports/layout';
import { useAppContext } from './useAppContext';
import { useReplicaFactory } from './useReplicaQuery';
import { useSession } from './useSession';

export interface ReportContext {
  replica: Replica;
  /** Resolves to one data URI per URL, or null for an image that is unavailable offline. */
  loadImages(urls: string[]): Promise<(string | null)[]>;
}

type ReportBuilder = (context: ReportContext) => Promise<Report>;

interface Reports {
  /** Makes the PDF on the phone, on the organization's letterhead. */
  createPdf(buildReport: ReportBuilder): Promise<DeviceFile>;
  sharePdf(buildReport: ReportBuilder): Promise<void>;
}

export function useReports(): Reports {
  const { documents, fileStore } = useAppContext().services;
  const { files } = useSession().workspace;
  const createReplica = useReplicaFactory();

  async function loadImage(url: string): Promise<string | null> {
    try {
      return await fileStore.readDataUri(await files.getFile(url));
    } catch (error) {
      if (error instanceof ConnectionError) return null;
      throw error;
    }
  }

  async function createPdf(buildReport: ReportBuilder): Promise<DeviceFile> {
    const replica = createReplica();
    const report = await buildReport({ replica, loadImages: (urls) => Promise.all(urls.map(loadImage)) });
    const letterhead = await getLetterhead(replica);
    const html = renderDocument(report, letterhead, letterhead.logoUrl && (await loadImage(letterhead.logoUrl)));
    const uri = await documents.printToPdf(html, report.orientation ?? 'portrait');
    return { uri, name: `${report.title}.pdf`, contentType: 'application/pdf' };
  }

  return { createPdf, sharePdf: async (buildReport) => documents.shareFile(await createPdf(buildReport)) };
}

import { createStore } from 'zustand/vanilla';
import { type ApiClient, TRANSFER_TIMEOUT_MS } from '@/services/api/client';
import type { Database } from '@/services/database/database';
import {
  deleteFileRow,
  type FileRow,
  listFileRows,
  listUnreferencedFileRows,
  upsertFileRow,
} from '@/services/database/files';
import type { DeviceFile, FileStore } from '@/services/device/types';
import { createId } from '@/utils/ids';

// The server stores these three formats only, and their first bytes differ.
const JPEG_FORMAT = { firstByte: 0xff, contentType: 'image/jpeg', extension: 'jpg' };
const FILE_FORMATS = [
  JPEG_FORMAT,
  { firstByte: 0x89, contentType: 'image/png', extension: 'png' },
  { firstByte: 0x25, contentType: 'application/pdf', extension: 'pdf' },
];

/** One user's files. Records name a file by its server URL from the moment it is picked. */
export class FileService {
  /** The sent fraction of each running upload, by URL. */
  readonly uploadProgress = createStore<Record<string, number | undefined>>(() => ({}));
  // An open form may hold one of these before any draft or write refers to it.
  private readonly importedUrls = new Set<string>();

  constructor(
    private readonly userId: string,
    private readonly database: Database,
    private readonly api: ApiClient,
    private readonly fileStore: FileStore,
  ) {}

  /** Moves a picked file into durable storage, and resolves to the URL that it will have on the server. */
  async importFile(orgId: string, { uri, name, contentType }: DeviceFile): Promise<string> {
    const url = `/organizations/${orgId}/files/${createId()}`;
    const { extension } = FILE_FORMATS.find((format) => format.contentType === contentType) ?? JPEG_FORMAT;
    const path = `${this.userId}${url}.${extension}`;
    this.importedUrls.add(url);
    await this.fileStore.importFile(uri, path);
    await upsertFileRow(this.database, { url, path, name, contentType, isUploaded: 0 });
    return url;
  }

  /** Downloads the file unless the phone has it. It then stays readable offline. */
  async getFile(url: string): Promise<DeviceFile> {
    const [row] = await listFileRows(this.database, [url]);
    const file = (row && (await this.findStoredFile(row))) ?? (await this.findStoredFile(await this.downloadFile(url)));
    if (!file) throw new Error(`File ${url} is missing after its download.`);
    return file;
  }

  /** Uploads those of `urls` that the phone has and, unless `isForced`, has not uploaded before. */
  async uploadFiles(urls: string[], { isForced }: { isForced: boolean }): Promise<void> {
    for (const row of await listFileRows(this.database, urls)) {
      const file = isForced || !row.isUploaded ? await this.findStoredFile(row) : null;
      if (!file) continue;
      await this.uploadFile(row.url, file);
      await upsertFileRow(this.database, { ...row, isUploaded: 1 });
    }
  }

  /** Call once the server holds a record with `urls`: from then on they live and go with that record. */
  releaseFiles(urls: string[]): void {
    urls.forEach((url) => this.importedUrls.delete(url));
  }

  async deleteUnreferencedFiles(): Promise<void> {
    for (const row of await listUnreferencedFileRows(this.database)) {
      if (this.importedUrls.has(row.url)) continue;
      await this.fileStore.deleteFile(row.path);
      await deleteFileRow(this.database, row.url);
    }
  }

  private async findStoredFile({ path, name, contentType }: FileRow): Promise<DeviceFile | null> {
    const uri = await this.fileStore.findUri(path);
    return uri ? { uri, name, contentType } : null;
  }

  private async uploadFile(url: string, file: DeviceFile): Promise<void> {
    try {
      await this.api.request({
        method: 'PUT',
        url,
        data: await this.fileStore.createFormData(file),
        timeout: TRANSFER_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => this.uploadProgress.setState({ [url]: progress }),
      });
    } finally {
      this.uploadProgress.setState({ [url]: undefined });
    }
  }

  private async downloadFile(url: string): Promise<FileRow> {
    const bytes = new Uint8Array(
      await this.api.request<ArrayBuffer>({ url, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS }),
    );
    const { contentType, extension } = FILE_FORMATS.find((format) => format.firstByte === bytes[0]) ?? JPEG_FORMAT;
    const row = {
      url,
      path: `${this.userId}${url}.${extension}`,
      name: `file.${extension}`,
      contentType,
      isUploaded: 1,
    };
    await this.fileStore.writeBytes(row.path, bytes);
    await upsertFileRow(this.database, row);
    return row;
  }
}

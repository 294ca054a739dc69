import { getDocumentAsync } from 'expo-document-picker';
import type { DeviceFile, Documents } from '@/services/device/types';

// A browser cannot print to a file. The fake yields a blank PDF, which the server accepts as an upload, and sharing
// that PDF downloads the report's HTML instead.
const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

// The HTML travels in a PDF comment, so it also survives being stored with a record, as a certificate is.
const HTML_COMMENT_PREFIX = '\n%html:';

function createBlobUri(content: BlobPart, contentType: string): string {
  return URL.createObjectURL(new Blob([content], { type: contentType }));
}

function downloadUri(uri: string, name: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

async function downloadFile({ uri, name }: DeviceFile): Promise<void> {
  const [, encodedHtml] = (await (await fetch(uri)).text()).split(HTML_COMMENT_PREFIX);
  if (encodedHtml) downloadUri(createBlobUri(decodeURIComponent(encodedHtml), 'text/html'), `${name}.html`);
  else downloadUri(uri, name);
}

export const fakeDocuments: Documents = {
  // The phone's adapter moves the picked file with expo-file-system, which has no browser implementation.
  async pickDocument(contentTypes) {
    const asset = (await getDocumentAsync({ type: contentTypes })).assets?.[0];
    if (!asset?.file) return null;
    return { uri: asset.uri, name: asset.name, contentType: asset.file.type, byteCount: asset.file.size };
  },
  async printToPdf(html) {
    return createBlobUri(BLANK_PDF + HTML_COMMENT_PREFIX + encodeURIComponent(html), 'application/pdf');
  },
  previewPdf: downloadFile,
  shareFile: downloadFile,
  async shareBytes(bytes, name, contentType) {
    downloadUri(createBlobUri(bytes, contentType), name);
  },
  async deleteTemporaryFiles() {},
};

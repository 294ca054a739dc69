import type { Documents } from '@/services/device/types';

// A browser cannot print to a file. The fake yields a blank PDF, which the server accepts as an upload, and sharing
// that PDF downloads the report's HTML instead.
const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

const htmlByPdfUri = new Map<string, string>();

function createBlobUri(content: BlobPart, contentType: string): string {
  return URL.createObjectURL(new Blob([content], { type: contentType }));
}

function downloadUri(uri: string, name: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const fakeDocuments: Omit<Documents, 'pickDocument'> = {
  async printToPdf(html) {
    const uri = createBlobUri(BLANK_PDF, 'application/pdf');
    htmlByPdfUri.set(uri, html);
    return uri;
  },
  async previewPdf({ uri, name }) {
    downloadUri(uri, name);
  },
  async shareFile({ uri, name }) {
    const html = htmlByPdfUri.get(uri);
    if (html) downloadUri(createBlobUri(html, 'text/html'), `${name}.html`);
    else downloadUri(uri, name);
  },
  async shareBytes(bytes, name, contentType) {
    downloadUri(createBlobUri(bytes, contentType), name);
  },
};

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { documents } from '@/services/device/documents';
import { formatDate } from '@/utils/format';
import { fileStore } from '@/services/device/fileStore';
import { createId } from '@/utils/ids';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = '%PDF';
const contentType = 'application/pdf';

function createCachedFile(): string {
  const file = new File(Paths.cache, `${createId()}.pdf`);
  file.write(CONTENT);
  return file.uri;
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => ({ uri: createCachedFile(), numberOfPages: 1 }));
  jest.mocked(getDocumentAsync).mockImplementation(async () => ({
    canceled: false,
    assets: [{ uri: createCachedFile(), name: 'Plan.pdf', lastModified: 0 }],
  }));
});

it("prints on A4 whatever the phone's font size", async () => {
  await documents.printToPdf('<p>Report</p>', 'landscape');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 842, height: 595, textZoom: 100 }));
});

it('treats a preview that is closed without printing as success', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(documents.previewPdf({ uri: 'file:///1.pdf', name: '1.pdf', contentType })).resolves.toBeUndefined();
});

it('shares a copy whose name keeps Turkish letters and loses path separators', async () => {
  const uri = await documents.printToPdf('', 'portrait');

  await documents.shareFile({ uri, name: 'İş kazası 1/2.pdf', contentType });

  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['İş kazası 1-2.pdf', CONTENT]);
});

it("shares a copy whose name has a formatted date's spaces", async () => {
  const uri = await documents.printToPdf('', 'portrait');

  await documents.shareFile({ uri, name: `Visit ${formatDate('2027-01-09')}.pdf`, contentType });

  expect(new File(jest.mocked(shareAsync).mock.lastCall![0]).name).toBe('Visit 9 Jan 2027.pdf');
});

it('leaves no picked, printed or shared document in the cache', async () => {
  await documents.pickDocument([contentType]);
  await documents.printToPdf('', 'portrait');
  await documents.shareBytes(new Uint8Array([1]), 'People.pdf', contentType);

  await documents.deleteTemporaryFiles();

  expect(Paths.cache.list()).toEqual([]);
});

it('keeps an imported document when the temporary files are deleted', async () => {
  const { uri } = (await documents.pickDocument([contentType]))!;
  await fileStore.importFile(uri, 'user/files/1.pdf');

  await documents.deleteTemporaryFiles();

  expect(await new File((await fileStore.findUri('user/files/1.pdf'))!).text()).toBe(CONTENT);
});

import { printAsync, printToFileAsync } from 'expo-print';
import { documents } from '@/services/device/documents';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn(async () => ({ uri: '' })) }));

it("prints on A4 whatever the phone's font size", async () => {
  await documents.printToPdf('<p>Report</p>', 'landscape');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 842, height: 595, textZoom: 100 }));
});

it('treats a preview that is closed without printing as success', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  const preview = documents.previewPdf({ uri: 'file:///1.pdf', name: '1.pdf', contentType: 'application/pdf' });

  await expect(preview).resolves.toBeUndefined();
});

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { replaceNoBreakCharacters } from '@/utils/text';
import { hasNativeErrorCode } from './errors';
import type { Documents } from './types';

const A4_SIZES_PT = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };
// iOS ignores CSS page margins, and Android ignores this option.
const MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };
const MAX_NAME_LENGTH = 100;
// Latin letters take at most two bytes, so the name stays within the file system's 255.
const UNSAFE_NAME_CHARACTERS = /[^\wÀ-ž .()-]/g;

function getTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'temporary');
  directory.create({ idempotent: true });
  return directory;
}

/** Moves a file that a library left in the cache, and resolves to its new URI. */
async function moveToTemporaryDirectory(uri: string): Promise<string> {
  const file = new File(uri);
  await file.move(getTemporaryDirectory());
  return file.uri;
}

/** The share sheet shows a file's own name, so each share gets a named copy, which replaces the previous one. */
function prepareSharedFile(name: string): File {
  const directory = new Directory(getTemporaryDirectory(), 'outgoing');
  if (directory.exists) directory.delete();
  directory.create();
  const safeName = replaceNoBreakCharacters(name).replace(UNSAFE_NAME_CHARACTERS, '-');
  return new File(directory, safeName.slice(-MAX_NAME_LENGTH));
}

export const documents: Documents = {
  async pickDocument(contentTypes) {
    const { assets } = await getDocumentAsync({ type: contentTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: await moveToTemporaryDirectory(asset.uri),
      name: asset.name,
      contentType: asset.mimeType ?? 'application/octet-stream',
      byteCount: asset.size ?? 0,
    };
  },
  async printToPdf(html, orientation) {
    // Without textZoom, Android scales the report's text by the phone's font size setting.
    const { uri } = await printToFileAsync({ html, ...A4_SIZES_PT[orientation], margins: MARGINS_PT, textZoom: 100 });
    return moveToTemporaryDirectory(uri);
  },
  async previewPdf({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the user closes the preview without printing.
      if (!hasNativeErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
  async shareFile({ uri, name, contentType }) {
    const file = prepareSharedFile(name);
    await new File(uri).copy(file);
    await shareAsync(file.uri, { mimeType: contentType, dialogTitle: name });
  },
  async shareBytes(bytes, name, contentType) {
    const file = prepareSharedFile(name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: contentType, dialogTitle: name });
  },
  deleteTemporaryFiles: async () => getTemporaryDirectory().delete(),
};

import { File, Paths } from 'expo-file-system';
import type { FileStore } from './types';

declare global {
  interface FormData {
    /** React Native streams such a part from disk. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileStore: FileStore = {
  importFile: (sourceUri, path) => new File(sourceUri).move(prepareDestination(path)),
  async writeBytes(path, bytes) {
    prepareDestination(path).write(bytes);
  },
  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  readDataUri: async ({ uri, contentType }) => `data:${contentType};base64,${await new File(uri).base64()}`,
  async createFormData({ uri, name, contentType }) {
    const formData = new FormData();
    formData.append('file', { uri, name, type: contentType });
    return formData;
  },
};

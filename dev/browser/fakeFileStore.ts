import type { FileStore } from '@/services/device/types';

// Cache Storage keeps the bytes across reloads, which a blob: URI does not.
const CACHE_NAME = 'baret-files';

async function readBlob(uri: string, contentType = ''): Promise<Blob> {
  return new Blob([await (await fetch(uri)).blob()], { type: contentType });
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(`/${path}`, new Response(blob));
}

export const fakeFileStore: FileStore = {
  importFile: async (sourceUri, path) => writeBlob(path, await readBlob(sourceUri)),
  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
  async findUri(path) {
    const response = await (await caches.open(CACHE_NAME)).match(`/${path}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async deleteFile(path) {
    await (await caches.open(CACHE_NAME)).delete(`/${path}`);
  },
  async readDataUri({ uri, contentType }) {
    const reader = new FileReader();
    reader.readAsDataURL(await readBlob(uri, contentType));
    await new Promise((resolve) => (reader.onloadend = resolve));
    return String(reader.result);
  },
  async createFormData({ uri, name, contentType }) {
    const formData = new FormData();
    formData.append('file', await readBlob(uri, contentType), name);
    return formData;
  },
};

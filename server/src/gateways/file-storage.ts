import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

export interface FileStorage {
  /** Resolves once the bytes are on disk. A reader never sees a partial file. */
  writeFile(key: string, bytes: Uint8Array): Promise<void>;
  openReadStream(key: string): Promise<Readable>;
  deleteFile(key: string): Promise<void>;
}

export function createDirectoryFileStorage(rootDirectory: string): FileStorage {
  return {
    async writeFile(key, bytes) {
      const filePath = path.join(rootDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      try {
        await writeFile(temporaryPath, bytes, { flush: true, mode: 0o600 });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    async openReadStream(key) {
      return (await open(path.join(rootDirectory, key))).createReadStream();
    },
    deleteFile: (key) => rm(path.join(rootDirectory, key), { force: true }),
  };
}

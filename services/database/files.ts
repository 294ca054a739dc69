import sql from 'sql-template-tag';
import type { Database, Reader } from './database';
import { isOneOf } from './replica';

const FILE_URL_PATTERN = /\/organizations\/[0-9a-f-]{36}\/files\/[0-9a-f-]{36}/g;

/** A file in the phone's file store. */
export interface FileRow {
  url: string;
  path: string;
  name: string;
  contentType: string;
  isUploaded: number;
}

const SELECT_FILES = sql`SELECT url, path, name, content_type AS contentType, is_uploaded AS isUploaded FROM files`;

/** The file URLs anywhere in a record, request body or draft. */
export function listFileUrls(value: unknown): string[] {
  return [...new Set(JSON.stringify(value ?? null).match(FILE_URL_PATTERN))];
}

export function listFileRows(reader: Reader, urls: string[]): Promise<FileRow[]> {
  return reader.listRows(sql`${SELECT_FILES} WHERE ${isOneOf(sql`url`, urls)}`);
}

/** The files that no record, queued write or draft refers to. */
export async function listUnreferencedFileRows(reader: Reader): Promise<FileRow[]> {
  const files = await reader.listRows<FileRow>(SELECT_FILES);
  if (files.length === 0) return [];
  const referrers = await reader.listRows(sql`
    SELECT json(body) FROM records WHERE instr(body, CAST('/files/' AS BLOB)) > 0
    UNION ALL SELECT request FROM write_queue
    UNION ALL SELECT draft FROM drafts`);
  const referencedUrls = new Set(listFileUrls(referrers));
  return files.filter((file) => !referencedUrls.has(file.url));
}

export async function upsertFileRow(
  database: Database,
  { url, path, name, contentType, isUploaded }: FileRow,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.execute(sql`
      INSERT OR REPLACE INTO files (url, path, name, content_type, is_uploaded)
      VALUES (${url}, ${path}, ${name}, ${contentType}, ${isUploaded})`),
  );
}

export async function deleteFileRow(database: Database, url: string): Promise<void> {
  await database.runTransaction((transaction) => transaction.execute(sql`DELETE FROM files WHERE url = ${url}`));
}

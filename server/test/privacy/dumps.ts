import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sql, { raw } from 'sql-template-tag';
import { foldText } from '../../src/utils/text.js';
import type { TestClient } from '../support/client.js';
import { getRuntime, getTestServer } from '../support/test-server.js';

/** One line per row of every table in every schema, the job queue's included. */
export async function dumpDatabase(): Promise<string[]> {
  const { database } = getRuntime();
  const tables = await database.listRows<{ name: string }>(
    sql`SELECT relid::regclass::text AS name FROM pg_stat_user_tables`,
  );
  const lines: string[] = [];
  for (const { name } of tables) {
    const rows = await database.listRows<{ json: string }>(
      sql`SELECT to_json(dumped)::text AS json FROM ${raw(name)} AS dumped`,
    );
    lines.push(...rows.map(({ json }) => `${name} ${json}`));
  }
  return lines;
}

/** The end of each stored file, where the tests append their text. */
export async function dumpFileStore(orgId: string): Promise<string[]> {
  const directory = path.join(getTestServer().fileStorageDirectory, orgId);
  const names = await readdir(directory);
  return Promise.all(names.map(async (name) => (await readFile(path.join(directory, name))).subarray(-50).toString()));
}

/** The lines that contain one of `texts`, in any case and with or without diacritics. */
export function filterLines(lines: string[], texts: string[]): string[] {
  return lines.filter((line) => texts.some((text) => foldText(line).includes(foldText(text))));
}

/** Applies feed pages as a phone does. */
export class FeedReplica {
  private readonly records = new Map<string, object>();
  private cursor: string | undefined;

  constructor(private readonly client: TestClient) {}

  /** Resolves to one line per record. */
  async pullChanges(): Promise<string[]> {
    const page = await this.client.pullChanges(this.cursor);
    if (page.isReset) this.records.clear();
    for (const [type, records] of Object.entries(page.records)) {
      for (const record of records) this.records.set(`${type}:${record.id}`, record);
    }
    for (const [type, ids] of Object.entries(page.removedIds)) {
      for (const id of ids) this.records.delete(`${type}:${id}`);
    }
    this.cursor = page.cursor;
    return [...this.records].map((entry) => JSON.stringify(entry)).sort();
  }
}

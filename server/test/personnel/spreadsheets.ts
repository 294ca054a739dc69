import readExcelFile from 'read-excel-file/node';
import type { Test } from 'supertest';
import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';

export const HEADER = ['Full name', 'National ID', 'Job title', 'Unit', 'Hire date'];
export const ROWS = [
  ['Çağla Işıktaş', '31415926590', 'Kalite şefi', 'Kalite', '2018-07-09'],
  ['İlker Güneş', '27182818284', 'Operatör, gece vardiyası', 'Üretim', '2020-02-29'],
];

export function formatCsv(rows: string[][], delimiter = ',', lineEnd = '\n'): string {
  const quoteCell = (cell: string): string => (cell.includes(delimiter) ? `"${cell}"` : cell);
  return rows.map((cells) => cells.map(quoteCell).join(delimiter) + lineEnd).join('');
}

export function importFile(client: TestClient, content: string | Buffer, query: object = {}): Test {
  return client.send('post', '/imports/people').query(query).attach('file', Buffer.from(content), 'people');
}

export async function previewFile(
  client: TestClient,
  content: string | Buffer,
  query: object = {},
): Promise<Schemas['ImportReport']> {
  return (await importFile(client, content, { ...query, dryRun: true }).expect(200)).body;
}

/** The stored people in the shape of ROWS. */
export async function listStoredRows(client: TestClient): Promise<unknown[][]> {
  const { person = [], personIdentity = [], unit = [] } = (await client.pullChanges()).records;
  return person
    .map(({ id, fullName, jobTitle, unitId, hireDate }) => [
      fullName,
      personIdentity.find((identity) => identity.id === id)?.nationalId,
      jobTitle,
      unit.find((candidate) => candidate.id === unitId)?.name,
      hireDate,
    ])
    .sort();
}

export async function downloadWorkbook(client: TestClient, path: string, query: object = {}): Promise<Buffer> {
  return (await client.get(path).query(query).responseType('blob').expect(200)).body;
}

export async function listWorkbookRows(bytes: Buffer): Promise<unknown[][]> {
  return (await readExcelFile(bytes))[0]!.data;
}

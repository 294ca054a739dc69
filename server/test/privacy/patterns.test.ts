import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { buildSearchSource, createWholeWordPattern } from '../../src/modules/privacy/erasure/patterns.js';
import { redactValue } from '../../src/modules/privacy/erasure/redaction.js';
import { getRuntime } from '../support/test-server.js';

const SOURCE = buildSearchSource({
  names: ['Ali Rıza Işık', "Zoë O'Neil (Jr.)", 'Иван Петров', 'Open', '.*'],
  nationalIds: ['31415926590'],
  emails: ['ali.isik+hr@example.com', 'a.riza.isik@x.co'],
  phones: ['+90 532 987 65 43'],
});

function redactText(text: string): unknown {
  return redactValue(text, createWholeWordPattern(SOURCE), '#');
}

it.each([
  ['ALİ RIZA IŞIK düştü', '# düştü'],
  ['ali isik', '#'],
  ["Rıza Işık'ın eli", "#'ın eli"],
  ['IŞIK, Ali Rıza', '#'],
  ['Tanık: A. Işık', 'Tanık: #'],
  ['Ali Işık'.normalize('NFD'), '#'],
  ['zoe o’neil jr', '#'],
  ['ИВАН ПЕТРОВ', '#'],
  ['TC 314 159 265 90.', 'TC #.'],
  ['To Ali.Isik+HR@example.com.', 'To #.'],
  ['a.riza.isik@x.co', '#'],
  ['Tel 0 (532) 987-65-43', 'Tel #'],
  ['Tel (0532) 9876543', 'Tel #'],
  ['Tel +905329876543', 'Tel #'],
])('finds %j in PostgreSQL and redacts it to %j', async (text, expected) => {
  expect(await getRuntime().database.getRow(sql`SELECT ${text}::text ~ ${SOURCE} AS "isFound"`)).toEqual({
    isFound: true,
  });
  expect(redactText(text)).toBe(expected);
});

it.each(['Vali Işık', 'Ali Işıklı', 'Işık yetersiz', 'Ali geldi', '314159265901', 'open'])(
  'leaves %j unchanged',
  (text) => {
    expect(redactText(text)).toBe(text);
  },
);

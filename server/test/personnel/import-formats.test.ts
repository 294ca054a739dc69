import { randomBytes } from 'node:crypto';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile, { type SheetData } from 'write-excel-file/node';
import { parseDateCell } from '../../src/spreadsheets/dates.js';
import { JPEG_BYTES } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { formatCsv, HEADER, importFile, listStoredRows, previewFile, ROWS } from './spreadsheets.js';

const CSV = formatCsv([HEADER, ...ROWS]);
const TURKISH_HEADER = ['ADI SOYADI', 'T.C. KİMLİK NO', 'GÖREVİ', 'BÖLÜMÜ', 'İŞE GİRİŞ TARİHİ'];
const WINDOWS_1254_CHARACTERS = new TextDecoder('windows-1254').decode(Uint8Array.from(Array(256).keys()));

const ENCODED_FILES = {
  'utf-8': Buffer.from(CSV),
  'windows-1254': Buffer.from([...CSV].map((character) => WINDOWS_1254_CHARACTERS.indexOf(character))),
  'utf-16': Buffer.from(`\ufeff${CSV}`, 'utf16le'),
};

function buildWorkbook(...sheets: SheetData[]): Promise<Buffer> {
  return writeExcelFile(sheets.map((data, index) => ({ sheet: `Sayfa${index + 1}`, data }))).toBuffer();
}

describe('a CSV file', () => {
  it.each([
    ['commas', CSV],
    ['semicolons and CRLF', formatCsv([HEADER, ...ROWS], ';', '\r\n')],
    ['tabs', formatCsv([HEADER, ...ROWS], '\t')],
    ['vertical bars and CR', formatCsv([HEADER, ...ROWS], '|', '\r')],
    ['a byte order mark and Turkish capitals', `\ufeff${formatCsv([TURKISH_HEADER, ...ROWS], ';')}`],
    ['identifiers as titles', formatCsv([['ad_soyad', 'tckn', 'unvan', 'departman', 'ise_giris'], ...ROWS])],
    ['title and blank rows', `Personel listesi, Ocak 2027\n\n;;;;\n${formatCsv([HEADER, [], ...ROWS], ';')};;;;\n`],
    ['a separator hint', `sep=;\n${formatCsv([HEADER, ...ROWS], ';')}`],
    ['a repeated header and a total', formatCsv([HEADER, ROWS[0]!, HEADER, ROWS[1]!, ['Toplam', '2']])],
    ['reversed columns', formatCsv([HEADER, ...ROWS].map((cells) => cells.toReversed()))],
    ['a staff number column', formatCsv([['Personel No', ...HEADER], ...ROWS.map((cells) => ['7', ...cells])])],
    [
      'padded cells',
      formatCsv(
        [HEADER, ...ROWS].map((cells) => cells.map((cell) => ` ${cell}\u00a0`)),
        ';',
      ),
    ],
    ['decomposed letters', CSV.normalize('NFD')],
    ['formatted IDs', CSV.replace('31415926590', "'314 159 265 90").replace('27182818284', '27182818284.0')],
  ])('is read with %s', async (_form, content) => {
    const admin = await createAdminClient();

    await importFile(admin, content).expect(200);

    expect(await listStoredRows(admin)).toEqual(ROWS);
  });

  it('is read without a header once the columns are given', async () => {
    const admin = await createAdminClient();

    await importFile(admin, formatCsv(ROWS), { columns: 'fullName,nationalId,jobTitle,unit,hireDate' }).expect(200);

    expect(await listStoredRows(admin)).toEqual(ROWS);
  });

  it('has its blank lines counted in row numbers', async () => {
    const report = await previewFile(await createAdminClient(), `Liste\n\n${CSV}\n,,,,\nAda Ak,12`);

    expect(report.faulty.rows).toMatchObject([{ rowNumber: 8 }]);
  });
});

describe.each(Object.entries(ENCODED_FILES))('a file in %s', (fileEncoding, bytes) => {
  it('is read with that encoding', async () => {
    const admin = await createAdminClient();

    await importFile(admin, bytes, { encoding: fileEncoding }).expect(200);

    expect(await listStoredRows(admin)).toEqual(ROWS);
  });

  it.each(Object.keys(ENCODED_FILES).filter((other) => other !== fileEncoding))(
    'is refused as %s',
    async (encoding) => {
      const response = await importFile(await createAdminClient(), bytes, { encoding });

      expect(response.body).toMatchObject({
        code: 'wrong_encoding',
        detail: expect.stringContaining(`not ${encoding}`),
      });
    },
  );
});

describe('a workbook', () => {
  it('is read with a title row, separate name columns, numeric IDs and date cells', async () => {
    const admin = await createAdminClient();
    const rows = ROWS.map(([fullName = '', nationalId, jobTitle, unit, hireDate = '']) => [
      ...fullName.split(' '),
      Number(nationalId),
      jobTitle,
      unit,
      { value: new Date(hireDate), format: 'dd.mm.yyyy' },
    ]);

    await importFile(
      admin,
      await buildWorkbook([['Çalışanlar'], ['Adı', 'Soyadı', ...TURKISH_HEADER.slice(1)], ...rows]),
    );

    expect(await listStoredRows(admin)).toEqual(ROWS);
  });

  it('is read from the sheet that has the columns', async () => {
    const workbook = await buildWorkbook([['Açıklama', 'Liste ikinci sayfadadır']], [HEADER, ...ROWS]);

    const report = await previewFile(await createAdminClient(), workbook);

    expect(report).toMatchObject({ sheetName: 'Sayfa2', new: { count: 2 } });
  });

  it('has its blank rows counted in row numbers', async () => {
    const report = await previewFile(await createAdminClient(), await buildWorkbook([[], HEADER, [], ['Ada Ak', 12]]));

    expect(report.faulty.rows).toMatchObject([{ rowNumber: 4 }]);
  });
});

it.each<[string, () => string | Uint8Array, string]>([
  ['a photo', () => JPEG_BYTES, 'spreadsheet_unreadable'],
  ['prose', () => 'Sayın yetkili\nListe ektedir\n', 'spreadsheet_unreadable'],
  ['a ZIP archive', () => zipSync({ 'people.csv': Buffer.from(CSV) }), 'spreadsheet_unreadable'],
  ['a truncated archive', () => zipSync({ 'a.xml': Buffer.from(CSV) }).subarray(0, 60), 'spreadsheet_unreadable'],
  ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 'spreadsheet_legacy_format'],
  ['a file of over 10 MB', () => Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), 'spreadsheet_too_large'],
  ['over 50,000 rows', () => `Name,TCKN\n${'a,1\n'.repeat(50_001)}`, 'spreadsheet_too_many_rows'],
  ['a header without rows', () => formatCsv([HEADER]), 'spreadsheet_empty'],
  ['an unclosed quote', () => `${CSV}"Ada Ak,12345678901\n`, 'spreadsheet_unclosed_quote'],
])('refuses %s', async (_form, buildContent, code) => {
  const response = await importFile(await createAdminClient(), Buffer.from(buildContent()));

  expect(response.body.code).toBe(code);
});

it('refuses a workbook that declares over 100 MB unpacked', async () => {
  const archive = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(200_000) }));
  const unpackedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(101 * 1024 * 1024, unpackedSizeOffset);

  const response = await importFile(await createAdminClient(), archive);

  expect(response.body).toMatchObject({ status: 413, code: 'spreadsheet_too_large' });
});

describe('a date cell', () => {
  it.each([
    '09.07.2018',
    '9/7/2018',
    '09-07-18',
    '2018-07-09',
    '2018/7/9',
    '20180709',
    '09072018',
    '09.07.2018 00:00:00',
    '2018-07-09T08:30:00',
    '9 Temmuz 2018 Pazartesi',
    '09-TEM-2018',
    'July 9th, 2018',
    '43290',
  ])('reads %s as 9 July 2018', (text) => {
    expect(parseDateCell(text, 2027)).toBe('2018-07-09');
  });

  it('reads a two-digit year beyond next year as the last century', () => {
    expect(parseDateCell('17.05.68', 2027)).toBe('1968-05-17');
  });

  it.each(['29.02.2023', '31.04.2020', '12/25/2020', '00.01.2020', '01.01.0201', '2018', '9 Foo 2018', 'belirsiz'])(
    'refuses %s',
    (text) => {
      expect(parseDateCell(text, 2027)).toBeUndefined();
    },
  );
});

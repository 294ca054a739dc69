import type { Schemas } from '../../../api.js';
import type { SheetRow } from '../../../spreadsheets/sheet.js';
import { foldText } from '../../../utils/text.js';

type ImportField = Schemas['ImportField'];

const SEARCHED_ROW_COUNT = 50;
const MAX_TITLE_LENGTH = 100;

/** The titles of each field as `toTitleKey` gives them. Where a file has several, the earliest listed wins. */
const TITLE_KEYS: [ImportField, string][] = [
  [
    'nationalId',
    'tckimlik tckn tc tck kimlik tcyabancikimlik nationalid nationalidentity identity citizenid turkishid tcid',
  ],
  [
    'fullName',
    'adisoyadi adsoyad adsoyadi adisoyad adivesoyadi advesoyad isimsoyisim fullname namesurname nameandsurname',
  ],
  ['firstName', 'adi ad isim ismi firstname givenname forename name personel calisan employee'],
  ['lastName', 'soyadi soyad soyisim soyismi lastname surname familyname'],
  [
    'jobTitle',
    'gorevi gorev gorevunvani gorevadi unvani unvan pozisyonu pozisyon meslegi meslek meslekadi jobtitle position job role title',
  ],
  [
    'unit',
    'birim birimi birimadi departman departmani departmanadi bolum bolumu bolumadi calistigibirim calistigibolum unit department dept sube subesi branch',
  ],
  ['hireDate', 'isegiris giris isebaslama baslama baslangic hire hired start employmentstart employment joining'],
  ['birthDate', 'dogum birth birthday dob'],
  ['phone', 'ceptelefonu ceptel cep gsm telefon telefonu tel mobile mobilephone phone telephone'],
  ['email', 'eposta epostaadresi email emailaddress emailadresi mail mailadresi'],
];
const FIELD_TITLES = TITLE_KEYS.map(([field, keys]) => ({ field, keys: keys.split(' ') }));

/** "Personel T.C. Kimlik No (11 hane)" becomes `tckimlik`, and "Date of hire" `hire`. */
function toTitleKey(title: string): string {
  return foldText(title.slice(0, MAX_TITLE_LENGTH))
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/[^a-z]/g, '')
    .replace(/^(personelin|personel|calisanin|calisan|employee|dateof)(?=.)/, '')
    .replace(/(numarasi|number|no|tarihi|date)$/, '');
}

export function matchColumns(titles: string[]): ImportField[] {
  // "Personel No" is a staff number, although its key is that of the name column "Personel".
  const titleKeys = titles.map((title) =>
    /^(personel|calisan|employee)\W?n[ou]/.test(foldText(title)) ? '' : toTitleKey(title),
  );
  const fields = titles.map((): ImportField => 'ignored');
  for (const { field, keys } of FIELD_TITLES) {
    const key = keys.find((candidate) => titleKeys.includes(candidate));
    if (key) fields[titleKeys.indexOf(key)] = field;
  }

  if (fields.includes('fullName')) {
    return fields.map((field) => (field === 'firstName' || field === 'lastName' ? 'ignored' : field));
  }
  // "Name" without a surname column is the whole name.
  return fields.includes('lastName') ? fields : fields.map((field) => (field === 'firstName' ? 'fullName' : field));
}

function countMatches({ cells }: SheetRow): number {
  return matchColumns(cells).filter((field) => field !== 'ignored').length;
}

/** The most column titles that one of the first rows has. */
export function scoreHeader(rows: SheetRow[]): number {
  return Math.max(0, ...rows.slice(0, SEARCHED_ROW_COUNT).map(countMatches));
}

/** The row with the most known titles, else the one above the first national ID. It is -1 if the file has no header. */
export function findHeaderIndex(rows: SheetRow[]): number {
  const searchedRows = rows.slice(0, SEARCHED_ROW_COUNT);
  const bestScore = scoreHeader(searchedRows);
  const firstIdIndex = searchedRows.findIndex(({ cells }) => cells.some((cell) => /^\d{11}$/.test(cell.trim())));
  // A single match can be a value, such as the job title "Personel".
  if (bestScore < 2 && firstIdIndex >= 0) return firstIdIndex - 1;
  return searchedRows.findIndex((row) => countMatches(row) === bestScore);
}

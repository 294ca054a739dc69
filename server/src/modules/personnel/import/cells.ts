import type { ErrorCode, Schemas } from '../../../api.js';
import { API_SPECIFICATION } from '../../../http/specification.js';
import { parseDateCell } from '../../../spreadsheets/dates.js';
import { normalizeEmail } from '../../../utils/text.js';

type CellResult = { value: string } | { code: ErrorCode };

// An imported value must pass the same schemas when the person is later edited.
const { NationalId, NullableEmail, NullablePhone, ShortText } = API_SPECIFICATION.components.schemas;
const NATIONAL_ID_PATTERN = new RegExp(NationalId.pattern);
const EMAIL_PATTERN = new RegExp(NullableEmail.pattern);
const PHONE_PATTERN = new RegExp(NullablePhone.pattern);
const PLACEHOLDER_PATTERN = /^([-–—.?]+|#?n\/a|#?yok|null|none)$/i;
// How exports keep a spreadsheet from reading digits as a number: '0532 or ="0532".
const TEXT_MARKER_PATTERN = /^'(?<apostrophe>[\d+].*)$|^="(?<formula>.*)"$/;

/** Removes what a reader of the sheet does not see or mean. A placeholder such as `-` becomes empty. */
export function cleanCell(cell: string): string {
  const text = cell
    .normalize()
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(TEXT_MARKER_PATTERN, '$<apostrophe>$<formula>');
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

function parseNationalId(text: string): CellResult {
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(text)) return { code: 'import_national_id_scientific' };
  // A number format adds zero decimals and group separators.
  const value = text.replace(/(?<=\d{3})[.,]00?$/, '').replace(/[ .,'’-]/g, '');
  return NATIONAL_ID_PATTERN.test(value) ? { value } : { code: 'import_national_id_invalid' };
}

function parseDate(text: string, currentYear: number): CellResult {
  const value = parseDateCell(text, currentYear);
  if (value) return { value };
  // Named as its own cause, because the column's other dates would be misread without an error.
  const isMonthFirst = parseDateCell(text.replace(/^(\d\d?)(\D)(\d\d)/, '$3$2$1'), currentYear) !== undefined;
  return { code: isMonthFirst ? 'import_date_month_first' : 'import_date_invalid' };
}

/** `text` is cleaned and not empty. */
export function parseCell(field: Schemas['ImportField'], text: string, currentYear: number): CellResult {
  if (text.length > ShortText.maxLength) return { code: 'import_text_too_long' };
  switch (field) {
    case 'nationalId':
      return parseNationalId(text);
    case 'hireDate':
    case 'birthDate':
      return parseDate(text, currentYear);
    case 'phone':
      return PHONE_PATTERN.test(text) ? { value: text } : { code: 'import_phone_invalid' };
    case 'email':
      return EMAIL_PATTERN.test(text) ? { value: normalizeEmail(text) } : { code: 'import_email_invalid' };
    default:
      // Excel on a Western Windows writes ? for ı, ş and ğ when it saves a CSV file.
      return /\?\p{L}|\p{L}\?/u.test(text) ? { code: 'import_letters_lost' } : { value: text };
  }
}

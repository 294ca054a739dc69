import { addToCalendarDate } from '../utils/dates.js';
import { foldText } from '../utils/text.js';

const MONTH_NAMES = [
  'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik',
  'january february march april may june july august september october november december',
].flatMap((names) => names.split(' '));
const WEEKDAY_PATTERN =
  /\b(pazartesi|sali|carsamba|persembe|cumartesi|cuma|pazar|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)\b/;
const TIME_PATTERN = /[ t]\d{1,2}:\d\d.*$/;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)\b/;
// Matched against the parts of the date, joined by single spaces.
const DATE_PATTERNS = [
  /^(?<day>\d{1,2}) (?<month>\d{1,2}|[a-z]{3,}) (?<year>\d{4}|\d{2})$/,
  /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2})$/,
  /^(?<month>[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d{4})$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>(19|20)\d\d)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
];
const SERIAL_DATE_EPOCH = '1899-12-30';

/** 0 for an unknown name. */
function parseMonth(text: string): number {
  return Number(text) || (MONTH_NAMES.findIndex((name) => name.startsWith(text)) % 12) + 1;
}

/** A two-digit year is the latest such year up to next year. */
function parseYear(text: string, currentYear: number): number {
  if (text.length === 4) return Number(text);
  const year = 2000 + Number(text);
  return year > currentYear + 1 ? year - 100 : year;
}

/** Reads a day-first or ISO date, or a spreadsheet's serial number, as `YYYY-MM-DD`. Undefined if there is no such date. */
export function parseDateCell(text: string, currentYear: number): string | undefined {
  if (/^[1-6]\d{4}([.,]\d+)?$/.test(text)) return addToCalendarDate(SERIAL_DATE_EPOCH, parseInt(text, 10), 'day');

  const parts = foldText(text)
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .match(/\d+|[a-z]+/g);
  const match = DATE_PATTERNS.map((pattern) => pattern.exec(parts?.join(' ') ?? '')).find(Boolean);
  const { day, month, year } = match?.groups ?? {};
  if (!day || !month || !year) return undefined;

  const monthIndex = parseMonth(month) - 1;
  // Date.UTC carries an impossible day or month over into another month.
  const date = new Date(Date.UTC(parseYear(year, currentYear), monthIndex, Number(day)));
  const isValid = date.getUTCMonth() === monthIndex && /^(19|20)?\d\d$/.test(year);
  return isValid ? date.toISOString().slice(0, 10) : undefined;
}

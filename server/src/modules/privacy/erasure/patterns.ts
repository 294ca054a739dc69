import { foldText } from '../../../utils/text.js';

export interface Identifiers {
  names: string[];
  nationalIds: string[];
  emails: string[];
  phones: string[];
}

const MIN_NAME_LENGTH = 3;
const MIN_PHONE_DIGIT_COUNT = 7;
// A Turkish number without its 0 or +90 prefix.
const SIGNIFICANT_PHONE_DIGIT_COUNT = 10;
// `\\[nrt]` is white space in the text form of a JSON column.
const WORD_SEPARATOR = String.raw`(?:[\s\u00a0.,_'’-]|\\[nrt])+`;
const DIGIT_SEPARATOR = '[ ().-]{0,3}';
const PHONE_PREFIX = String.raw`(?:(?:\+|00)[0-9]{1,3}${DIGIT_SEPARATOR}|90${DIGIT_SEPARATOR})?\(?(?:0${DIGIT_SEPARATOR})?`;
const COMBINING_MARKS = String.raw`[\u0300-\u036f]*`;
const NEVER_MATCHING_SOURCE = '(?!x)x';
// The letters of the Unicode blocks from Basic Latin to Latin Extended-B.
const LATIN_LETTERS = Array.from({ length: 0x250 }, (_value, code) => String.fromCodePoint(code)).filter(isLetter);

function isLetter(character: string): boolean {
  return /\p{L}/u.test(character);
}

function escapeMetacharacters(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}

/** Matches `text` in any case, with or without diacritics. */
function buildTextSource(text: string): string {
  const sources = [...text].map((character) => {
    if (!isLetter(character)) return escapeMetacharacters(character);
    const folded = foldText(character);
    const variants = LATIN_LETTERS.filter((letter) => foldText(letter) === folded).join('');
    return `[${variants}${character.toLowerCase()}${character.toUpperCase()}]${COMBINING_MARKS}`;
  });
  return sources.join('');
}

function splitName(name: string): string[] {
  return name.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** The name in full, with the surname first, and the surname after each given name or its initial. */
function listNameSources(name: string): string[] {
  const tokens = splitName(name);
  if (tokens.join('').length < MIN_NAME_LENGTH) return [];
  const givenNames = tokens.slice(0, -1);
  const surname = tokens.slice(-1);
  const initials = givenNames.flatMap((givenName) => [...givenName].slice(0, 1));
  const forms = [
    tokens,
    [...surname, ...givenNames],
    ...[...givenNames, ...initials].map((token) => [token, ...surname]),
  ];
  return forms.map((form) => form.map(buildTextSource).join(WORD_SEPARATOR));
}

export function getSignificantDigits(phone: string): string {
  return phone.replace(/\D/g, '').slice(-SIGNIFICANT_PHONE_DIGIT_COUNT);
}

/** The longest first, so that an address or a full name is replaced whole, and not only a shorter form within it. */
function joinSources(sources: string[]): string {
  return [...new Set(sources)].sort((first, second) => second.length - first.length).join('|') || NEVER_MATCHING_SOURCE;
}

/** A regular expression without word boundaries, in the syntax that PostgreSQL and JavaScript share. */
export function buildSearchSource({
  names = [],
  nationalIds = [],
  emails = [],
  phones = [],
}: Partial<Identifiers>): string {
  const phoneNumbers = phones.map(getSignificantDigits).filter((digits) => digits.length >= MIN_PHONE_DIGIT_COUNT);
  const sources = [
    ...emails.map(buildTextSource),
    ...names.flatMap(listNameSources),
    ...nationalIds.map((digits) => [...digits].join(DIGIT_SEPARATOR)),
    ...phoneNumbers.map((digits) => PHONE_PREFIX + [...digits].join(DIGIT_SEPARATOR)),
  ];
  return joinSources(sources);
}

/** Matches each of `texts` as it is written. */
export function buildExactSource(texts: string[]): string {
  return joinSources(texts.map(escapeMetacharacters));
}

/** Matches each given name and surname alone, but only if capitalized, since many are also dictionary words. */
export function buildNamePartSource(names: string[]): string {
  const parts = names.flatMap(splitName).filter((part) => part.length >= MIN_NAME_LENGTH);
  return parts.map((part) => String.raw`(?=\p{Lu})${buildTextSource(part)}`).join('|') || NEVER_MATCHING_SOURCE;
}

export function createWholeWordPattern(...sources: string[]): RegExp {
  return new RegExp(String.raw`(?<![\p{L}\p{N}])(?:${sources.join('|')})(?![\p{L}\p{N}])`, 'gu');
}

export const NO_BREAK_SPACE = '\u00a0';
const NO_BREAK_HYPHEN = '\u2011';
const TURKISH_ALPHABET = 'abcçdefgğhıijklmnoöpqrsştuüvwxyz';
const PLAIN_LETTERS = new Map(
  Object.entries({ ç: 'c', ğ: 'g', ı: 'i', ö: 'o', ş: 's', ü: 'u', â: 'a', î: 'i', û: 'u' }),
);
const MAX_SORT_KEY_LENGTH = 40;

/** A letter with a circumflex sorts as its plain letter. */
function getSortCode(letter: string): number {
  const alphabetLetter = TURKISH_ALPHABET.includes(letter) ? letter : foldText(letter);
  return 'A'.charCodeAt(0) + TURKISH_ALPHABET.indexOf(alphabetLetter);
}

/** By the character code of a lower-case letter. */
const SORT_CODES: number[] = [];
for (const letter of `${TURKISH_ALPHABET}âîû`) SORT_CODES[letter.charCodeAt(0)] = getSortCode(letter);

/** Lower-cases by Turkish rules, whatever the device's locale. */
function toTurkishLowerCase(text: string): string {
  return text.normalize().replaceAll('İ', 'i').replaceAll('I', 'ı').toLowerCase();
}

/** Removes case and Turkish letters, so that `isik` matches IŞIK and Işık. */
export function foldText(text: string): string {
  // This and toSortKey run for every stored record. On Hermes, a replacer callback takes about three times as long.
  let foldedText = toTurkishLowerCase(text);
  PLAIN_LETTERS.forEach((plainLetter, letter) => (foldedText = foldedText.replaceAll(letter, plainLetter)));
  return foldedText;
}

/** Restores the space and hyphen that a keyboard types, for displayed text that is searched or leaves the app. */
export function replaceNoBreakCharacters(text: string): string {
  return text.replaceAll(NO_BREAK_SPACE, ' ').replaceAll(NO_BREAK_HYPHEN, '-');
}

export function splitSearchTerms(search: string): string[] {
  return foldText(search).split(/\s+/).filter(Boolean);
}

/** A key whose binary order is the Turkish alphabetical order of `text`. */
export function toSortKey(text: string): string {
  const lowerCaseText = toTurkishLowerCase(text.slice(0, MAX_SORT_KEY_LENGTH));
  const codes: number[] = [];
  for (let index = 0; index < lowerCaseText.length; index++) {
    const code = lowerCaseText.charCodeAt(index);
    codes[index] = SORT_CODES[code] ?? code;
  }
  return String.fromCharCode(...codes);
}

export function getInitials(name: string): string {
  // Skips titles such as "Dr.".
  const parts = name.split(/\s+/).filter((part) => part !== '' && !part.endsWith('.'));
  const outerParts = parts.length > 1 ? [parts[0], parts.at(-1)] : parts;
  return outerParts.map((part = '') => [...part][0]?.replace('i', 'İ').toUpperCase()).join('');
}

/** Joins the non-empty parts of a caption. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinLines(...lines: (string | null | undefined | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

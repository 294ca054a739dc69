const TURKISH_ALPHABET = 'abcçdefgğhıijklmnoöpqrsştuüvwxyz';
const PLAIN_LETTERS: Record<string, string> = {
  ç: 'c',
  ğ: 'g',
  ı: 'i',
  ö: 'o',
  ş: 's',
  ü: 'u',
  â: 'a',
  î: 'i',
  û: 'u',
};
const MAX_SORT_KEY_LENGTH = 40;

/** Lower-cases by Turkish rules, whatever the device's locale. */
function toTurkishLowerCase(text: string): string {
  return text.normalize().replaceAll('İ', 'i').replaceAll('I', 'ı').toLowerCase();
}

/** Removes case and Turkish letters, so that `isik` matches IŞIK and Işık. */
export function foldText(text: string): string {
  return toTurkishLowerCase(text).replace(/[çğıöşüâîû]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export function splitSearchTerms(search: string): string[] {
  return foldText(search).split(/\s+/).filter(Boolean);
}

/** A key whose binary order is the Turkish alphabetical order of `text`. */
export function toSortKey(text: string): string {
  return toTurkishLowerCase(text.slice(0, MAX_SORT_KEY_LENGTH)).replace(/[a-zçğıöşüâîû]/g, (letter) => {
    const index = TURKISH_ALPHABET.indexOf(TURKISH_ALPHABET.includes(letter) ? letter : foldText(letter));
    return String.fromCharCode('A'.charCodeAt(0) + index);
  });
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

export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

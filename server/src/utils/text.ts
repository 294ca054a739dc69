/** The API admits ASCII addresses only, so lower-casing is unambiguous. */
export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Collapses whitespace and cuts at a code point boundary. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  if (characters.length <= maxLength) return characters.join('');
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}

/** Removes case, diacritics and repeated whitespace, so that `isik` equals IŞIK and Işık. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replaceAll('ı', 'i').replace(/\s+/g, ' ').trim();
}

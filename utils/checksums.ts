/** The check digit of a tax number (VKN), from its first nine digits. */
function calculateTaxNoCheckDigit(digits: number[]): string {
  const sum = digits.reduce((total, digit, index) => {
    const shiftedDigit = (digit + 9 - index) % 10;
    return total + (shiftedDigit === 9 ? 9 : (shiftedDigit * 2 ** (9 - index)) % 9);
  }, 0);
  return String((10 - (sum % 10)) % 10);
}

/** The two check digits of a national ID (TCKN), from its first nine digits. */
function calculateNationalIdCheckDigits(digits: number[]): string {
  // The weight 9 is -1 modulo 10.
  const tenthDigit = digits.reduce((total, digit, index) => total + digit * (index % 2 === 0 ? 7 : 9), 0) % 10;
  const eleventhDigit = digits.reduce((total, digit) => total + digit, tenthDigit) % 10;
  return `${tenthDigit}${eleventhDigit}`;
}

/**
 * Whether a complete tax number (10 digits) or national ID (11 digits) fails its check digits.
 * The tests compare it with stdnum, which has no entry point per country and would add 0.5 MB to the bundle.
 */
export function hasChecksumError(text: string | null | undefined): boolean {
  if (!text || !/^\d{10,11}$/.test(text)) return false;
  const digits = [...text.slice(0, 9)].map(Number);
  if (text.length === 10) return !text.endsWith(calculateTaxNoCheckDigit(digits));
  return text.startsWith('0') || !text.endsWith(calculateNationalIdCheckDigits(digits));
}

import { stdnum } from 'stdnum';

/** Whether a complete tax number (10 digits) or national ID (11 digits) fails its check digits. */
export function hasChecksumError(digits: string | null | undefined): boolean {
  if (!digits || !/^\d{10,11}$/.test(digits)) return false;
  const validator = digits.length === 10 ? stdnum.TR?.vkn : stdnum.TR?.tckimlik;
  return validator?.validate(digits).isValid === false;
}

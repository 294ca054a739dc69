import { assert, constantFrom, property, string } from 'fast-check';
import { stdnum } from 'stdnum';
import { hasChecksumError } from '@/utils/checksums';

const NINE_DIGITS = string({ unit: constantFrom(...'0123456789'), minLength: 9, maxLength: 9 });

it.each([
  ['tax number', stdnum.TR!.vkn!, 1],
  ['national ID', stdnum.TR!.tckimlik!, 2],
])('accepts the same check digits of a %s as stdnum', (_name, validator, checkDigitCount) => {
  const suffixes = Array.from({ length: 10 ** checkDigitCount }, (_item, index) =>
    String(index).padStart(checkDigitCount, '0'),
  );

  assert(
    property(NINE_DIGITS, (prefix) => {
      const candidates = suffixes.map((suffix) => prefix + suffix);
      const expected = candidates.filter((candidate) => validator.validate(candidate).isValid);

      expect(candidates.filter((candidate) => !hasChecksumError(candidate))).toEqual(expected);
    }),
  );
});

it.each([null, '', '123456789', '12345678a0'])('reports no error for the incomplete number %p', (text) => {
  expect(hasChecksumError(text)).toBe(false);
});

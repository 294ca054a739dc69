import type { Language } from '@/types/api';
import { parseAmount, parseDecimal } from '@/utils/numbers';

it.each<[string, Language, number]>([
  ['85,5', 'tr', 85.5],
  ['85,5', 'en', 85.5],
  ['85.5', 'tr', 85.5],
  ['0.125', 'tr', 0.125],
  ['1,250', 'tr', 1.25],
  ['1.250', 'en', 1.25],
  [' 45 000 ', 'tr', 45000],
  ['45.000,50', 'tr', 45000.5],
  ['1,250,000', 'en', 1250000],
  ['-4', 'en', -4],
])('reads %j in %s as %d', (text, language, expected) => {
  expect(parseDecimal(text, language)).toBe(expected);
});

it.each<[string, Language]>([
  ['1.250', 'tr'],
  ['1,250', 'en'],
  ['1.2.3', 'en'],
  ['1e3', 'en'],
  ['', 'tr'],
])('refuses the ambiguous or malformed %j in %s', (text, language) => {
  expect(parseDecimal(text, language)).toBeNaN();
});

it.each<[string, Language, number]>([
  ['52.500', 'tr', 52500],
  ['52.500', 'en', 52500],
  ['52,500', 'tr', 52500],
  ['52,50', 'tr', 52.5],
  ['52.500,75', 'tr', 52500.75],
])('reads the amount %j in %s as %d', (text, language, expected) => {
  expect(parseAmount(text, language)).toBe(expected);
});
